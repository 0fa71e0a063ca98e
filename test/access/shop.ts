import sharp from 'sharp';
import { addOfficeOwner } from '../support/office';

/** In all of a shop's own text, so that a leak shows in any answer. */
export const PRIVATE = 'Confidential';

const VIN = '1C4RDJDG2KC812376';

function upload(field, name, bytes) {
  const form = new FormData();
  form.set(field, new Blob([bytes]), name);
  return form;
}

/** A dealership with one of everything that a route can name. */
export async function openShop(server) {
  const dealership = await server.addDealership({ name: `${PRIVATE} Motors` });
  const { owner, office, base } = await addOfficeOwner(server, { dealership });
  const colleague = await server.addUser({ displayName: PRIVATE });
  await server.addMember('sales', { dealership, user: colleague });
  const vehicle = await owner.addVehicle({ vin: VIN, trim: PRIVATE });
  const lead = await owner.addLead({
    buyerName: PRIVATE,
    vehicleId: vehicle.id,
  });
  const jpeg = await sharp({
    create: { width: 64, height: 48, channels: 3, background: 'blue' },
  })
    .jpeg()
    .toBuffer();
  const photo = upload('photo', 'car.jpg', jpeg);
  const { photoPaths } = (
    await owner.post(`/vehicles/${vehicle.id}/photos`, photo)
  ).body;
  await owner.post(`/dealerships/${dealership.id}/ai-consent`, {
    accepted: true,
  });
  const stock = upload(
    'file',
    `${PRIVATE}.csv`,
    'Year,Make,Model\n2016,Honda,Fit',
  );
  const imported = await office.send('POST', `${base}/import`, stock, {
    'csrf-token': office.csrfToken,
  });

  return {
    owner,
    office,
    dealership,
    /** By the path segment that comes before a parameter. */
    ids: {
      dealerships: dealership.id,
      staff: colleague.id,
      vehicles: vehicle.id,
      photos: photoPaths[0].split('/').at(-1),
      leads: lead.id,
      import: imported.body.path.split('/').at(-1),
      vin: VIN,
    },
    bodies: {
      'POST /dealerships/:id/ai-consent': { accepted: true },
      'PATCH /vehicles/:id': { priceCents: 100 },
      'POST /vehicles/:id/photos': photo,
      'PUT /vehicles/:id/photos': { photoPaths },
      'PATCH /leads/:id': { status: 'contacted' },
      'POST /leads/:id/activities': { type: 'call' },
      'POST /office/:dealershipId/staff/:id': { role: 'manager' },
      'POST /office/:dealershipId/import/:id': { turn: '1' },
    },
  };
}

/** The route's path with this shop's ids, in the office of `dealership`. */
export const pathIn = (shop, { url }, dealership = shop.dealership) =>
  url
    .replace(':dealershipId', dealership.id)
    .replace(/(\w+)\/:\w+/g, (_, kind) => `${kind}/${shop.ids[kind]}`);
