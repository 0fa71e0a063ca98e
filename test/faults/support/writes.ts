import { picture, upload } from '../../../server/photos/__tests__/pictures';
import { adf } from '../../leads/messages';

const keyed = number => ({ 'idempotency-key': `write-${number}` });

/**
 * Each kind of write, marked with a number that no other write has. `send` gives the
 * server's answer, and `find` the rows that the write left: there must be one.
 */
export const WRITES = {
  car: {
    send: ({ client }, { number }) =>
      client.post(
        '/vehicles',
        {
          year: 2016,
          make: 'Honda',
          model: 'Fit',
          trim: `T${number}`,
          priceCents: 0,
          mileage: 0,
        },
        keyed(number),
      ),
    find: (db, { number }) =>
      db
        .selectFrom('vehicles')
        .innerJoin('vehicleEvents', 'vehicleId', 'vehicles.id')
        .where('trim', '=', `T${number}`)
        .where('type', '=', 'created'),
  },
  price: {
    send: ({ client }, { number, carId }) =>
      client.patch(`/vehicles/${carId}`, { priceCents: number }),
    find: (db, { number }) =>
      db
        .selectFrom('vehicleEvents')
        .where('type', '=', 'price')
        .where('toValue', '=', number),
  },
  photo: {
    send: async ({ client }, { number, carId }) =>
      upload(client, { id: carId }, await picture().toBuffer(), keyed(number)),
    // A twin would have an id of its own, so the run also counts all photos.
    find: (db, { answer }) =>
      db
        .selectFrom('vehicles')
        .where('photoIds', '@>', `{${answer.addedPath.split('/').at(-1)}}`),
  },
  lead: {
    send: ({ client }, { number }) =>
      client.post('/leads', { buyerName: `Buyer ${number}` }, keyed(number)),
    find: (db, { number }) =>
      db.selectFrom('leads').where('buyerName', '=', `Buyer ${number}`),
  },
  note: {
    send: ({ client }, { number, leadId }) =>
      client.post(
        `/leads/${leadId}/activities`,
        { type: 'note', text: `Note ${number}` },
        keyed(number),
      ),
    find: (db, { number }) =>
      db.selectFrom('leadActivities').where('text', '=', `Note ${number}`),
  },
  mail: {
    async send({ intake }, { number }) {
      await intake.mail({
        text: adf({ id: '', phones: '', email: `${number}@example.com` }),
      });
      return { status: 250, body: {} };
    },
    find: (db, { number }) =>
      db
        .selectFrom('leads')
        .innerJoin('leadActivities', 'leadId', 'leads.id')
        .where('buyerEmail', '=', `${number}@example.com`),
  },
};
