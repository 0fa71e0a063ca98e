import { randomUUID } from 'node:crypto';
import {
  descriptionFactsSchema,
  GENERATION_FAILED,
} from '@lotlight/domain/description';
import { notFound, parseOrRefuse, Refusal } from '@lotlight/domain/errors';
import { pageQuerySchema } from '@lotlight/domain/fields';
import { photoOrderSchema, photoPath } from '@lotlight/domain/photo';
import {
  newVehicleSchema,
  VEHICLE_STATUSES,
  vehiclePatchSchema,
  vehicleQuerySchema,
} from '@lotlight/domain/vehicle';
import {
  createVehicle,
  patchVehicle,
  setRemoved,
} from '@lotlight/domain/vehicleChange';
import {
  duplicateStockNumber,
  duplicateVin,
} from '@lotlight/domain/vehicleDuplicates';
import {
  compareVehicles,
  summaryOf,
  vehicleFilter,
} from '@lotlight/domain/vehicleList';
import { modelYear, vinSchema } from '@lotlight/domain/vin';
import { countBy, pageFrom, route } from './routing';

const READ = { access: 'member' };
const EDIT = { access: 'editVehicles' };
const PHOTOS = { access: 'managePhotos' };

export const carsMatching = ({ lot, today }, query) =>
  [...lot.vehicles.values()].filter(vehicleFilter(query, today));

function carOf({ lot, params }) {
  if (!lot.vehicles.has(params.id)) {
    throw notFound('Vehicle');
  }
  return lot.vehicles.get(params.id);
}

function refuseDuplicates(call, vehicle) {
  const others = carsMatching(call, {}).filter(({ id }) => id !== vehicle.id);
  const sameVin = others.find(({ vin }) => vin && vin === vehicle.vin);
  if (sameVin) {
    throw duplicateVin(sameVin.id);
  }
  const sameNumber = others.find(
    car =>
      car.status !== 'sold' &&
      car.stockNumber.toUpperCase() === vehicle.stockNumber.toUpperCase(),
  );
  if (sameNumber && vehicle.status !== 'sold') {
    throw duplicateStockNumber(sameNumber);
  }
}

function save(call, { vehicle, events }) {
  const { lot, user, clock } = call;
  refuseDuplicates(call, vehicle);
  lot.vehicles.set(vehicle.id, vehicle);
  const by = {
    userId: user.id,
    userName: user.displayName,
    at: clock.now,
    imported: false,
  };
  for (const event of events) {
    lot.events.unshift({
      ...event,
      ...by,
      id: randomUUID(),
      vehicleId: vehicle.id,
    });
  }
  return vehicle;
}

function changePhotos(call, change) {
  const car = carOf(call);
  return Object.assign(car, {
    photoPaths: [...new Set(change(car.photoPaths))],
  });
}

export const vehicleRoutes = [
  route(
    'GET /vehicles',
    { ...READ, input: vehicleQuerySchema },
    (call, query) =>
      pageFrom(
        carsMatching(call, query)
          .sort(compareVehicles(query.sort))
          .map(summaryOf),
        query,
      ),
  ),

  route('GET /vehicles/counts', READ, call =>
    countBy(
      [...VEHICLE_STATUSES, 'removed'],
      status => carsMatching(call, { status }).length,
    ),
  ),

  route('GET /vehicles/:id', READ, carOf),

  route(
    'GET /vehicles/:id/history',
    { ...READ, input: pageQuerySchema },
    (call, query) => {
      const { id } = carOf(call);
      return pageFrom(
        call.lot.events.filter(({ vehicleId }) => vehicleId === id),
        query,
      );
    },
  ),

  route(
    'POST /vehicles',
    { ...EDIT, input: newVehicleSchema, creates: true },
    (call, fields) => {
      const identity = {
        id: randomUUID(),
        dealershipId: call.dealership.id,
        createdBy: call.user.id,
        stockNumber: String(1001 + call.lot.vehicles.size),
      };
      return save(call, createVehicle(fields, identity, call.clock));
    },
  ),

  route(
    'PATCH /vehicles/:id',
    { ...EDIT, input: vehiclePatchSchema },
    (call, patch) => save(call, patchVehicle(carOf(call), patch, call.clock)),
  ),

  route('DELETE /vehicles/:id', EDIT, call =>
    save(call, setRemoved(carOf(call), true, call.clock)),
  ),

  route('POST /vehicles/:id/restore', EDIT, call =>
    save(call, setRemoved(carOf(call), false, call.clock)),
  ),

  route('POST /vehicles/:id/photos', { ...PHOTOS, creates: true }, call =>
    changePhotos(call, paths => [
      ...paths,
      photoPath(call.params.id, randomUUID()),
    ]),
  ),

  route(
    'PUT /vehicles/:id/photos',
    { ...PHOTOS, input: photoOrderSchema },
    (call, { photoPaths }) =>
      changePhotos(call, paths => [
        ...photoPaths.filter(path => paths.includes(path)),
        ...paths,
      ]),
  ),

  route('DELETE /vehicles/:id/photos/:photoId', PHOTOS, call =>
    changePhotos(call, paths =>
      paths.filter(path => !path.endsWith(call.params.photoId)),
    ),
  ),

  route('GET /vin/:vin/specs', READ, ({ fake, params }) => {
    const vin = parseOrRefuse(vinSchema, params.vin);
    return (
      fake.vinSpecs[vin] ?? { year: modelYear(vin), make: null, options: [] }
    );
  }),

  route(
    'POST /ai/description',
    { ...EDIT, input: descriptionFactsSchema },
    ({ fake, dealership }) => {
      if (!dealership.aiConsent) {
        throw new Refusal('consent_required', 'Consent is needed first');
      }
      if (!fake.description) {
        throw new Refusal('unavailable', GENERATION_FAILED);
      }
      return { text: fake.description };
    },
  ),
];
