import { LIMITS } from '@lotlight/domain/limits';
import type { PhotoFormat } from '../services/device';

export const PHOTO_FORMAT: PhotoFormat = {
  longEdge: LIMITS.photoEdge,
  quality: LIMITS.photoQuality,
};
