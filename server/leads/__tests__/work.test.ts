import { serverForTests } from '../../../test/support/testServer';

const server = serverForTests();

async function team() {
  const owner = await server.addMember('owner');
  const sam = await server.addMember('sales', {
    dealership: owner.dealership,
    user: await server.addUser({ displayName: 'Sam Ortiz' }),
  });
  return { owner, sam };
}

const read = async (member, lead) =>
  (await member.get(`/leads/${lead.id}`)).body;
const timeline = async (member, lead) =>
  (await member.get(`/leads/${lead.id}/activities`)).body.items;

test('a new lead carries its car and waits for an answer', async () => {
  const { owner } = await team();
  const car = await owner.addVehicle();
  const lead = await owner.addLead({
    buyerPhone: ' ',
    buyerEmail: ' Dana@Example.com ',
    source: 'Walk-in',
    vehicleId: car.id,
  });

  expect(lead).toMatchObject({
    status: 'new',
    buyerPhone: null,
    buyerEmail: 'dana@example.com',
    waitingSince: lead.createdAt,
    assigneeId: null,
  });
  expect([lead.vehicle]).toEqual((await owner.get('/vehicles')).body.items);
  expect(await timeline(owner, lead)).toMatchObject([
    { type: 'created', text: 'Walk-in', userId: owner.user.id },
  ]);
});

test('names each field that is wrong', async () => {
  const { owner } = await team();
  const { status, body } = await owner.post('/leads', {
    buyerName: ' ',
    buyerPhone: '555',
    buyerEmail: 'dana',
  });
  expect(status).toBe(400);
  expect(Object.keys(body.fields)).toEqual([
    'buyerName',
    'buyerPhone',
    'buyerEmail',
  ]);
});

test('a change of status is logged once, and its maker takes the lead', async () => {
  const { owner, sam } = await team();
  const lead = await owner.addLead({ buyerPhone: '512-555-0147' });
  await sam.patch(`/leads/${lead.id}`, { status: 'contacted' });
  const { body } = await owner.patch(`/leads/${lead.id}`, {
    status: 'contacted',
  });

  expect(body).toMatchObject({
    assigneeName: 'Sam Ortiz',
    waitingSince: null,
    buyerPhone: '512-555-0147',
  });
  expect(await timeline(owner, lead)).toMatchObject([
    {
      type: 'status',
      fromStatus: 'new',
      toStatus: 'contacted',
      userName: 'Sam Ortiz',
    },
    { type: 'created' },
  ]);
});

test('a note takes the lead, but only reaching out ends the wait', async () => {
  const { owner, sam } = await team();
  const lead = await owner.addLead();
  await sam.post(`/leads/${lead.id}/activities`, {
    type: 'note',
    text: 'Mine',
  });
  expect(await read(sam, lead)).toMatchObject({
    assigneeId: sam.user.id,
    waitingSince: lead.createdAt,
  });

  await owner.post(`/leads/${lead.id}/activities`, { type: 'text' });
  expect(await read(sam, lead)).toMatchObject({
    assigneeId: sam.user.id,
    waitingSince: null,
  });
});

test('a follow-up ends with a call once it is due, or with the lead', async () => {
  const { sam } = await team();
  const due = await sam.addLead({ followUpOn: '2020-01-01' });
  const later = await sam.addLead({ followUpOn: '2150-01-01' });
  for (const lead of [due, later]) {
    await sam.post(`/leads/${lead.id}/activities`, { type: 'call' });
  }
  expect((await read(sam, due)).followUpOn).toBeNull();
  expect((await read(sam, later)).followUpOn).toBe('2150-01-01');

  const lost = await sam.patch(`/leads/${later.id}`, { status: 'lost' });
  expect(lost.body.followUpOn).toBeNull();
});

test('a lead can be given to anyone who works leads here, or to nobody', async () => {
  const { owner, sam } = await team();
  const clerk = await server.addMember('sales', {
    dealership: owner.dealership,
    permissions: { workLeads: false },
  });
  const lead = await owner.addLead();
  const assign = assigneeId => owner.patch(`/leads/${lead.id}`, { assigneeId });

  expect((await assign(clerk.user.id)).status).toBe(400);
  expect((await assign(sam.user.id)).body.assigneeName).toBe('Sam Ortiz');
  expect((await assign(null)).body.assigneeId).toBeNull();
  expect((await timeline(owner, lead)).map(a => a.text)).toEqual([
    '',
    'Sam Ortiz',
    '',
  ]);
  expect((await sam.get('/leads/assignees')).body.items).toEqual([
    { id: owner.user.id, name: 'Robin Vega' },
    { id: sam.user.id, name: 'Sam Ortiz' },
  ]);
});

test("another dealership's leads and cars are out of reach", async () => {
  const { owner } = await team();
  const rival = await server.addMember('owner');
  const lead = await owner.addLead();
  const path = `/leads/${lead.id}`;
  const answers = await Promise.all([
    rival.get(path),
    rival.get(`${path}/activities`),
    rival.patch(path, { status: 'lost' }),
    rival.post(`${path}/activities`, { type: 'call' }),
    rival.post(`${path}/erase`),
  ]);
  expect(answers.map(answer => answer.status)).toEqual([
    404, 404, 404, 404, 404,
  ]);

  const vehicleId = (await rival.addVehicle()).id;
  expect((await owner.patch(path, { vehicleId })).body.fields).toHaveProperty(
    'vehicleId',
  );
});

test('simultaneous retries make one lead and one activity', async () => {
  const { sam } = await team();
  const fiveTimes = (path, body) =>
    Promise.all(
      [1, 2, 3, 4, 5].map(() =>
        sam.post(path, body, { 'idempotency-key': 'k' }),
      ),
    );
  const [{ body: lead }] = await fiveTimes('/leads', { buyerName: 'Dana' });
  await fiveTimes(`/leads/${lead.id}/activities`, { type: 'call' });

  expect((await sam.get('/leads')).body.items).toHaveLength(1);
  expect((await timeline(sam, lead)).map(a => a.type)).toEqual([
    'call',
    'created',
  ]);
});
