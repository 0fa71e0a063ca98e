import { z } from 'zod';
import { text } from './fields';
import { LIMITS } from './limits';
import { vehicleSchema } from './vehicle';

export const photoPath = (vehicleId: string, photoId: string) =>
  `/vehicles/${vehicleId}/photos/${photoId}`;

export const thumbnailPath = (path: string) => `${path}?size=thumb`;

export const photoOrderSchema = z.object({
  photoPaths: z.array(text()).max(LIMITS.photosPerVehicle),
});

/** An upload's answer. After a repeat, its photo need not be the last one. */
export const uploadedVehicleSchema = vehicleSchema.extend({
  addedPath: z.string(),
});
export type UploadedVehicle = z.infer<typeof uploadedVehicleSchema>;
