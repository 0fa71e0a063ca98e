import fc from 'fast-check';
import { LEAD_STATUSES, summarizeLead } from '@lotlight/domain/lead';
import { intakeOf } from '../../../test/leads/intake';
import { adf } from '../../../test/leads/messages';
import { serverForTests } from '../../../test/support/testServer';

const server = serverForTests();

async function names(member, query) {
  const { body } = await member.get(`/leads?${new URLSearchParams(query)}`);
  return body.items.map(lead => lead.buyerName);
}

test("a row previews the lead and shows its car's status", async () => {
  const owner = await server.addMember();
  const car = await owner.addVehicle();
  await owner.patch(`/vehicles/${car.id}`, { status: 'pending' });
  const lead = await owner.addLead({
    vehicleId: car.id,
    message: '🚗'.repeat(900),
  });

  const { items } = (await owner.get('/leads')).body;
  expect(items).toEqual([summarizeLead(lead)]);
  expect(items[0]).toMatchObject({
    vehicleTitle: '2016 Honda CR-V',
    vehicleStatus: 'pending',
  });
});

test('filters narrow the list and its counts alike', async () => {
  const owner = await server.addMember();
  const { id: vehicleId } = await owner.addVehicle();
  await owner.addLead({ buyerName: 'Car', vehicleId });
  await owner.addLead({
    buyerName: 'Mine',
    status: 'qualified',
    followUpOn: '2150-01-01',
  });
  await owner.addLead({
    buyerName: 'Due',
    followUpOn: '2020-01-01',
    assigneeId: null,
  });

  for (const [filter, expected, counts] of [
    [
      { vehicleId: '' },
      ['Due', 'Mine', 'Car'],
      { new: 2, qualified: 1, won: 0 },
    ],
    [{ vehicleId }, ['Car'], { new: 1, qualified: 0 }],
    [{ mine: true }, ['Mine'], { new: 0, qualified: 1 }],
    [{ due: true }, ['Due'], { new: 1, qualified: 0 }],
    [{ due: true, mine: true }, [], { new: 0, qualified: 0 }],
  ]) {
    expect(await names(owner, filter)).toEqual(expected);
    const { body } = await owner.get(
      `/leads/counts?${new URLSearchParams(filter)}`,
    );
    expect(body).toMatchObject(counts);
  }
  expect(await names(owner, { status: 'qualified' })).toEqual(['Mine']);
});

test('search finds a buyer by name, e-mail or phone, at this dealership only', async () => {
  const [owner, rival] = [await server.addMember(), await server.addMember()];
  const zoe = {
    buyerName: 'Zoë Ibáñez',
    buyerPhone: '(512) 555-0147',
    buyerEmail: 'z_i@example.com',
  };
  await owner.addLead(zoe);
  await owner.addLead({ buyerName: 'Omar', buyerPhone: '512 555 0112' });
  await rival.addLead(zoe);

  for (const q of [
    'ibanez ZOE',
    'z',
    'Z_I@example.com',
    '+1 512.555.0147',
    '0147',
  ]) {
    expect(await names(owner, { q })).toEqual(['Zoë Ibáñez']);
  }
  expect(await names(owner, { q: 'o%r' })).toEqual([]);
});

test('paging neither skips nor repeats while leads arrive', async () => {
  const owner = await server.addMember();
  const expected = [];
  for (let n = 0; n < 7; n++) {
    expected.push((await owner.addLead()).id);
  }
  await server.db
    .updateTable('leads')
    .set({ inquiredAt: '2026-01-01T00:00:00Z' })
    .where('id', 'in', expected)
    .execute();

  const seen = [];
  for (let cursor = ''; cursor !== null; await owner.addLead()) {
    const { body } = await owner.get(`/leads?limit=3&cursor=${cursor}`);
    seen.push(...body.items.map(lead => lead.id));
    cursor = body.nextCursor;
  }
  expect(seen.sort()).toEqual(expected.sort());
  expect((await owner.get('/leads?cursor=nonsense')).status).toBe(400);
});

test.each(['', 'status=new', 'q=zoe', 'due=true'])(
  'paging with "%s" lists each lead once while its buyer writes again',
  async filter => {
    const owner = await server.addMember();
    const intake = await intakeOf(server, owner);
    const sendInquiries = async comments => {
      const leadIds = [];
      for (const index of [1, 2, 3, 4, 5]) {
        const email = `zoe${index}@example.com`;
        leadIds.push(...(await intake.send(adf({ email, comments }))));
      }
      return leadIds;
    };
    const leadIds = await sendInquiries('Is it available?');
    for (const id of leadIds) {
      await owner.patch(`/leads/${id}`, { followUpOn: '2020-01-01' });
    }

    const listedIds = [];
    let cursor = '';
    while (cursor !== null) {
      const { body } = await owner.get(
        `/leads?${filter}&limit=2&cursor=${cursor}`,
      );
      listedIds.push(...body.items.map(lead => lead.id));
      cursor = body.nextCursor;
      await sendInquiries(`Message ${listedIds.length}`);
    }

    expect(listedIds).toEqual(leadIds.toReversed());
  },
);

test('counts stay true under simultaneous moves and when staff leave', async () => {
  const owner = await server.addMember();
  const sam = await server.addMember('sales', { dealership: owner.dealership });
  const leads = await Promise.all(
    [1, 2, 3, 4, 5, 6].map(() => owner.addLead()),
  );
  const move = fc.tuple(
    fc.constantFrom(owner, sam),
    fc.constantFrom(...leads),
    fc.constantFrom(...LEAD_STATUSES),
  );
  const answers = await Promise.all(
    fc.sample(move, 60).map(([member, lead, status]) =>
      member.patch(`/leads/${lead.id}`, {
        status,
        assigneeId: member.user.id,
      }),
    ),
  );
  expect(answers.filter(answer => answer.status !== 200)).toEqual([]);
  await server.db
    .deleteFrom('memberships')
    .where('userId', '=', sam.user.id)
    .execute();

  for (const mine of [true, false]) {
    const counts = (await owner.get(`/leads/counts?mine=${mine}`)).body;
    for (const status of LEAD_STATUSES) {
      expect(await names(owner, { status, mine })).toHaveLength(counts[status]);
    }
  }
});
