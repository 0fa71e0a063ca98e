import { notFound } from '@lotlight/domain/errors';
import { pageOf, pageQuerySchema } from '@lotlight/domain/fields';
import {
  newVehicleSchema,
  vehicleCountsSchema,
  vehicleEventSchema,
  vehiclePatchSchema,
  vehicleQuerySchema,
  vehicleSchema,
  vehicleSummarySchema,
} from '@lotlight/domain/vehicle';
import { retryHeaders, retryKeyOf } from '../http/idempotency';
import { idParams, type Routes } from '../http/routes';
import { sendJson } from '../http/sendJson';
import { addVehicle, editVehicle, markRemoved } from './edit';
import { readHistory } from './history';
import { listVehicles } from './list';
import { countsQuery, vehicleQuery } from './read';

export const vehicleRoutes: Routes = async (app, { db, read }) => {
  app.get(
    '/vehicles',
    {
      config: { access: 'member' },
      schema: {
        summary: 'List, search and sort the lot',
        querystring: vehicleQuerySchema,
        response: { 200: pageOf(vehicleSummarySchema) },
      },
    },
    async ({ member, query }, reply) =>
      sendJson(reply, await listVehicles(read, member, query)),
  );

  app.get(
    '/vehicles/counts',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Count the whole lot by status',
        response: { 200: vehicleCountsSchema },
      },
    },
    async ({ member }) => (await read(countsQuery(member)))[0],
  );

  app.get(
    '/vehicles/:id',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Read a vehicle, even a removed one',
        params: idParams,
        response: { 200: vehicleSchema },
      },
    },
    async ({ member: { dealershipId }, params: { id } }, reply) => {
      const [vehicle] = await read(vehicleQuery({ dealershipId, id }));
      if (!vehicle) {
        throw notFound('Vehicle');
      }
      return sendJson(reply, vehicle.json);
    },
  );

  app.get(
    '/vehicles/:id/history',
    {
      config: { access: 'member' },
      schema: {
        summary: "Read a vehicle's history, newest first",
        params: idParams,
        querystring: pageQuerySchema,
        response: { 200: pageOf(vehicleEventSchema) },
      },
    },
    async ({ member: { dealershipId }, params: { id }, query }, reply) =>
      sendJson(reply, await readHistory(read, { dealershipId, id }, query)),
  );

  app.post(
    '/vehicles',
    {
      config: { access: 'editVehicles' },
      schema: {
        summary: 'Add a vehicle',
        headers: retryHeaders,
        body: newVehicleSchema,
        response: { 201: vehicleSchema },
      },
    },
    async (request, reply) => {
      const { member, body } = request;
      const vehicle = await addVehicle(db, member, body, retryKeyOf(request));
      return reply.code(201).send(vehicle);
    },
  );

  app.patch(
    '/vehicles/:id',
    {
      config: { access: 'editVehicles' },
      schema: {
        summary: 'Change, sell or unsell a vehicle',
        params: idParams,
        body: vehiclePatchSchema,
        response: { 200: vehicleSchema },
      },
    },
    ({ member, params, body }) => editVehicle(db, member, params.id, body),
  );

  app.delete(
    '/vehicles/:id',
    {
      config: { access: 'editVehicles' },
      schema: {
        summary: 'Remove a vehicle that was added by mistake',
        params: idParams,
        response: { 200: vehicleSchema },
      },
    },
    ({ member, params }) => markRemoved(db, member, params.id, true),
  );

  app.post(
    '/vehicles/:id/restore',
    {
      config: { access: 'editVehicles' },
      schema: {
        summary: 'Restore a removed vehicle',
        params: idParams,
        response: { 200: vehicleSchema },
      },
    },
    ({ member, params }) => markRemoved(db, member, params.id, false),
  );
};
