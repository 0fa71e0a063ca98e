import multipart from '@fastify/multipart';
import { idSchema } from '@lotlight/domain/fields';
import { LIMITS } from '@lotlight/domain/limits';
import {
  photoOrderSchema,
  photoPath,
  uploadedVehicleSchema,
} from '@lotlight/domain/photo';
import { vehicleSchema } from '@lotlight/domain/vehicle';
import { z } from 'zod';
import type { Member } from '../auth/identify';
import { retryHeaders, retryKeyOf } from '../http/idempotency';
import { idParams, type Routes } from '../http/routes';
import { receiveFile } from '../http/upload';
import { getVehicle } from '../vehicles/read';
import { addPhoto, deletePhoto, reorderPhotos } from './album';
import { readPhoto, type CarKey } from './files';

const photoParams = idParams.extend({ photoId: idSchema });

const carOf = (request: {
  member: Member;
  params: { id: string };
}): CarKey => ({
  dealershipId: request.member.dealershipId,
  vehicleId: request.params.id,
});

export const photoRoutes: Routes = async (app, context) => {
  await app.register(multipart);

  const vehicleOf = ({ dealershipId, vehicleId }: CarKey) =>
    getVehicle(context.db, dealershipId, vehicleId);

  app.post(
    '/vehicles/:id/photos',
    {
      config: { access: 'managePhotos' },
      schema: {
        summary: 'Add a photo, sent as the multipart field "photo"',
        fileField: 'photo',
        headers: retryHeaders,
        params: idParams,
        response: { 201: uploadedVehicleSchema },
      },
    },
    async (request, reply) => {
      const car = carOf(request);
      const { bytes } = await receiveFile(request, 'photo', LIMITS.photoBytes);
      const photoId = await addPhoto(context, car, bytes, retryKeyOf(request));
      return reply.code(201).send({
        ...(await vehicleOf(car)),
        addedPath: photoPath(car.vehicleId, photoId),
      });
    },
  );

  app.put(
    '/vehicles/:id/photos',
    {
      config: { access: 'managePhotos' },
      schema: {
        summary: 'Reorder the photos',
        params: idParams,
        body: photoOrderSchema,
        response: { 200: vehicleSchema },
      },
    },
    async request => {
      await reorderPhotos(context.db, carOf(request), request.body.photoPaths);
      return vehicleOf(carOf(request));
    },
  );

  app.delete(
    '/vehicles/:id/photos/:photoId',
    {
      config: { access: 'managePhotos' },
      schema: {
        summary: 'Delete a photo',
        params: photoParams,
        response: { 200: vehicleSchema },
      },
    },
    async request => {
      await deletePhoto(context, carOf(request), request.params.photoId);
      return vehicleOf(carOf(request));
    },
  );

  app.get(
    '/vehicles/:id/photos/:photoId',
    {
      config: { access: 'member' },
      schema: {
        summary: 'A photo, or its thumbnail, as JPEG',
        answerType: 'image/jpeg',
        params: photoParams,
        querystring: z.object({
          size: z.enum(['full', 'thumb']).default('full'),
        }),
      },
    },
    async (request, reply) => {
      const { params, query } = request;
      // Files lie under their dealership's id, which scopes this without a query.
      const jpeg = await readPhoto(
        context,
        carOf(request),
        params.photoId,
        query.size,
      );
      return reply
        .type('image/jpeg')
        .header('cache-control', 'private, max-age=31536000, immutable')
        .header('vary', 'authorization, x-dealership-id')
        .send(jpeg);
    },
  );
};
