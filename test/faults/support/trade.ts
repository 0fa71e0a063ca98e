import { hash } from 'node:crypto';
import { picture, upload } from '../../../server/photos/__tests__/pictures';
import { intakeOf } from '../../leads/intake';
import { adf } from '../../leads/messages';

/** A dealership that has stocked, photographed and sold cars and worked leads. Gives the `paths` that show it. */
export async function addTradingDealership(server) {
  const owner = await server.addMember();
  const sam = await server.addMember('sales', { dealership: owner.dealership });
  const car = await owner.addVehicle({
    vin: '1C4RDJDG2KC812376',
    year: 2019,
    make: 'Dodge',
    model: 'Durango',
    features: ['Sunroof'],
  });
  const { photoPaths } = (await upload(owner, car, await picture().toBuffer()))
    .body;
  const sold = await owner.addVehicle({
    description: 'Crème "de la" crème\n\\N',
  });
  await owner.patch(`/vehicles/${sold.id}`, {
    status: 'sold',
    soldPriceCents: 1_950_000,
  });
  const [leadId] = await (await intakeOf(server, owner)).send(adf());
  await sam.post(
    `/leads/${leadId}/activities`,
    { type: 'note', text: 'Comes on Friday' },
    { 'idempotency-key': 'note' },
  );
  await sam.patch(`/leads/${leadId}`, { status: 'qualified' });

  const paths = [
    ...[
      '/me/memberships',
      '/vehicles',
      '/vehicles?q=durango',
      '/leads',
      '/leads/counts',
    ],
    ...[car, sold].flatMap(({ id }) => [
      `/vehicles/${id}`,
      `/vehicles/${id}/history`,
    ]),
    ...[`/leads/${leadId}`, `/leads/${leadId}/activities`, ...photoPaths],
  ];
  return { owner, car: { ...car, photoPaths }, paths };
}

/** What a member is shown at each path. A photo is given by its hash. */
export async function answersAt(member, paths) {
  const answers = {};
  for (const path of paths) {
    const { body } = await member.get(path);
    answers[path] = Buffer.isBuffer(body) ? hash('sha256', body) : body;
  }
  return answers;
}
