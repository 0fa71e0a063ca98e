import type { VinSpecs } from '@lotlight/domain/vinSpecs';
import type { Api } from './http/api';

export const getVinSpecs = (api: Api, vin: string) =>
  api.get<VinSpecs>(`/vin/${vin}/specs`);
