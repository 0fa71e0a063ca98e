import { z } from 'zod';
import { text } from './fields';
import { LIMITS } from './limits';

export const photoPath = (vehicleId: string, photoId: string) =>
  `/vehicles/${vehicleId}/photos/${photoId}`;

export const thumbnailPath = (path: string) => `${path}?size=thumb`;

export const photoOrderSchema = z.object({
  photoPaths: z.array(text()).max(LIMITS.photosPerVehicle),
});
