import { z } from 'zod';
import { vinSchema } from '@lotlight/domain/vin';
import { vinSpecsSchema } from '@lotlight/domain/vinSpecs';
import type { Routes } from '../http/routes';
import { decodeVin } from './decodeVins';

export const catalogRoutes: Routes = async (app, { db }) => {
  app.get(
    '/vin/:vin/specs',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Decode a VIN into the models, trims and specs that it allows',
        params: z.object({ vin: vinSchema }),
        response: { 200: vinSpecsSchema },
      },
    },
    ({ member, params }) => decodeVin(db, member.dealershipId, params.vin),
  );
};
