import { sql } from 'kysely';
import { UNNAMED_BUYER } from '@lotlight/domain/leadBuyer';
import { intakeOf } from '../../../test/leads/intake';
import { adf } from '../../../test/leads/messages';
import { serverForTests } from '../../../test/support/testServer';

const server = serverForTests();

async function tablesHolding(pattern) {
  const tables = await server.db.introspection.getTables();
  const holders = [];
  for (const { schema, name } of tables.filter(
    table => !/^(vin|catalog)/.test(table.name),
  )) {
    const { rows } =
      await sql`select from ${sql.id(schema, name)} t where t::text ~* ${pattern}`.execute(
        server.db,
      );
    holders.push(...rows.map(() => name));
  }
  return holders;
}

test('erasure leaves nothing of a buyer in any table, and every count', async () => {
  const owner = await server.addMember('owner');
  const manager = await server.addMember('manager', {
    dealership: owner.dealership,
  });
  const intake = await intakeOf(server, owner);
  const [first] = await intake.send(adf());
  await intake.send(adf({ comments: 'Born 1981-02-03' }));
  const [second] = await intake.send(
    adf({ vehicle: '<make>Kia</make>', email: 'zoe@work.example' }),
  );
  await owner.post(`/leads/${first}/activities`, {
    type: 'note',
    text: 'Ask Zoë',
  });
  const partner = await owner.addLead({
    buyerName: 'Al Reyes',
    buyerPhone: '512-555-0147',
  });
  const personal = 'zo[eë]|ib[aá][nñ]ez|born 1981';
  const figures = async () => [
    (await owner.get('/leads/counts')).body,
    { ...(await owner.get('/dashboard?period=7d')).body, recentActivity: [] },
  ];
  const before = await figures();
  expect(await tablesHolding(personal)).not.toEqual([]);

  expect((await manager.post(`/leads/${first}/erase`)).status).toBe(403);
  const { body } = await owner.post(`/leads/${first}/erase`);

  expect(body.leadIds).toEqual([first, second]);
  expect(await tablesHolding(personal)).toEqual([]);
  expect(await tablesHolding('555.?0147')).toEqual(['leads']);
  expect((await owner.get(`/leads/${partner.id}`)).body).toEqual(partner);
  expect(await figures()).toEqual(before);
  expect(await tablesHolding('erasure.*2 leads')).toEqual(['access_log']);
  expect(
    (await owner.patch(`/leads/${first}`, { buyerName: 'Zoë' })).status,
  ).toBe(409);

  await intake.send(adf());
  expect(await tablesHolding(personal)).toEqual([]);
});

const PHONE = { buyerPhone: '512-555-0199' };
const EMAIL = { buyerEmail: 'dana@example.com' };

test("erasure follows a buyer's phone to the leads that have only their e-mail address", async () => {
  const owner = await server.addMember();
  const phoneOnly = await owner.addLead(PHONE);
  const both = await owner.addLead({ ...PHONE, ...EMAIL });
  const emailOnly = await owner.addLead(EMAIL);

  const { body } = await owner.post(`/leads/${phoneOnly.id}/erase`);

  expect(body.leadIds).toEqual([phoneOnly.id, both.id, emailOnly.id]);
});

test('erasure does not reach another person through an unnamed lead with their shared phone', async () => {
  const owner = await server.addMember();
  const buyer = await owner.addLead(PHONE);
  const unnamed = await owner.addLead({ ...PHONE, buyerName: UNNAMED_BUYER });
  await owner.addLead({ ...PHONE, buyerName: 'Al Reyes' });

  const { body } = await owner.post(`/leads/${buyer.id}/erase`);

  expect(body.leadIds).toEqual([buyer.id, unnamed.id]);
});

test("erasure clears a source that holds the buyer's name", async () => {
  const owner = await server.addMember();
  const name = 'Ottoline Quarrie';
  const lead = await owner.addLead({ buyerName: name, source: name });

  await owner.post(`/leads/${lead.id}/erase`);

  expect(await tablesHolding('quarrie')).toEqual([]);
});
