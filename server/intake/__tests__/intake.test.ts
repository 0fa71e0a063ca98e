import fc from 'fast-check';
import { LIMITS, RATES } from '@lotlight/domain/limits';
import { intakeOf } from '../../../test/leads/intake';
import { mangled } from '../../../test/leads/mangled';
import { adf, adfOf, LABELLED, prospect } from '../../../test/leads/messages';
import { runAdmin } from '../../../test/support/processes';
import { serverForTests } from '../../../test/support/testServer';
import { composeMail } from '../reader/__tests__/composeMail';
import { pruneIntakeReceipts } from '../receive';

const VIN = '1C4RDJDG2KC812376';
const server = serverForTests({ SMTP_URL: '' });
let owner;
let intake;

beforeEach(async () => {
  owner = await server.addMember();
  intake = await intakeOf(server, owner);
});

async function leadFrom(body, type?) {
  const [id] = await intake.send(body, type);
  return (await owner.get(`/leads/${id}`)).body;
}
const timeline = async id =>
  (await owner.get(`/leads/${id}/activities`)).body.items;

describe('lines with unknown labels', () => {
  const createInquiry = otherLines =>
    `Name: Omar Haddad\nPhone: 512 555 0111\n${otherLines}\nComments: Does it tow?`;

  test.each([
    ['Appointment: Saturday', 'Appointment: Saturday'],
    ['Appointment:\nSaturday', 'Appointment:\nSaturday'],
    ['ZIP: 78701\nLoan Amount:\nCash Down: Not specified', 'ZIP: 78701'],
    ['Loan Amount:', null],
  ])('%j give the details %j', async (otherLines, details) => {
    expect(
      await leadFrom(createInquiry(otherLines), 'text/plain'),
    ).toMatchObject({
      message: 'Does it tow?',
      details,
    });
  });

  test("are added to the timeline with the buyer's second inquiry", async () => {
    await leadFrom(createInquiry('Appointment: Saturday'), 'text/plain');
    const lead = await leadFrom(
      createInquiry('Appointment: Sunday'),
      'text/plain',
    );
    const [latestActivity] = await timeline(lead.id);
    expect(latestActivity.text).toBe('Does it tow?\n\nAppointment: Sunday');
  });

  test('are erased with the buyer', async () => {
    const { id } = await leadFrom(createInquiry('ZIP: 78701'), 'text/plain');
    await owner.post(`/leads/${id}/erase`);
    expect((await owner.get(`/leads/${id}`)).body.details).toBeNull();
  });
});

describe('the car', () => {
  test('is found by VIN before stock number', async () => {
    await owner.addVehicle({ stockNumber: '00731' });
    const car = await owner.addVehicle({ vin: VIN });
    expect(await leadFrom(adf())).toMatchObject({
      buyerName: 'Zoë Ibáñez',
      source: 'Wheels Market',
      status: 'new',
      vehicleId: car.id,
    });
  });

  test('is found by stock number, unless its VIN says it is another', async () => {
    const car = await owner.addVehicle({
      stockNumber: 'A17',
      vin: '5N1AL0MM9EC526377',
    });
    const about = vin =>
      adf({ vehicle: `<vin>${vin}</vin><stock>a17</stock>` });
    expect((await leadFrom(about('5N1AL0MM9'))).vehicleId).toBe(car.id);
    expect((await leadFrom(about(VIN))).vehicleId).toBeNull();
  });

  test('is the unsold one of those that share a stock number', async () => {
    const sold = await owner.addVehicle({ stockNumber: '00731' });
    await owner.patch(`/vehicles/${sold.id}`, { status: 'sold' });
    const car = await owner.addVehicle({ stockNumber: '00731' });
    expect((await leadFrom(adf())).vehicleId).toBe(car.id);
  });

  test('is kept by name, with the trade-in, when only another dealership has it', async () => {
    await (
      await server.addMember()
    ).addVehicle({ vin: VIN, stockNumber: '00731' });
    const before = '<vehicle interest="trade-in"><make>Kia</make></vehicle>';
    expect(await leadFrom(adf({ before }))).toMatchObject({
      vehicle: null,
      wantedVehicle: `2019 Dodge Durango, VIN ${VIN}`,
      tradeIn: 'Kia',
    });
  });
});

describe('a second message', () => {
  test('adds nothing as a redelivery, at once, later or wrapped otherwise', async () => {
    const [[id], ...twins] = await Promise.all(
      [1, 2, 3, 4].map(() => intake.send(adf())),
    );
    await owner.patch(`/leads/${id}`, { status: 'lost' });
    twins.push(
      await intake.send(await composeMail({ text: adf() }), 'message/rfc822'),
    );

    expect(twins.flat()).toEqual([id, id, id, id]);
    expect((await timeline(id)).map(a => a.type)).toEqual([
      'status',
      'created',
    ]);
  });

  test('counts as new once a redelivery is out of the question', async () => {
    const [id] = await intake.send(LABELLED);
    await owner.patch(`/leads/${id}`, { status: 'lost' });
    await server.db
      .updateTable('intakeReceipts')
      .set({ at: '2020-01-01' })
      .execute();
    await pruneIntakeReceipts(server.db);
    expect(await intake.send(LABELLED)).not.toContain(id);
  });

  test("brings the buyer's open lead about that car back to the top of New", async () => {
    await owner.addVehicle({ vin: VIN });
    const [id] = await intake.send(adf({ email: '' }));
    await owner.patch(`/leads/${id}`, { status: 'qualified' });
    await owner.addLead();
    const again = await leadFrom(
      adf({ comments: 'Any news?', phones: '<phone>+15125550147</phone>' }),
    );

    expect(again).toMatchObject({
      id,
      assigneeId: owner.user.id,
      buyerEmail: 'zoe@example.com',
      waitingSince: again.inquiredAt,
    });
    expect((await owner.get('/leads?status=new')).body.items[0].id).toBe(id);
    expect((await timeline(id))[0]).toMatchObject({
      type: 'inquiry',
      text: 'Any news?',
    });
  });

  test.each([
    [
      'from a partner who shares phone and e-mail',
      { name: '<name>Al Ibáñez</name>' },
    ],
    ['from a namesake', { email: 'other@example.com', phones: '' }],
    ['about another car', { vehicle: '<make>Kia</make>' }],
  ])('is its own lead when it is %s', async (_, parts) => {
    expect(await intake.send(adfOf(prospect(), prospect(parts)))).toHaveLength(
      2,
    );
  });

  test.each([
    { email: 'noemail@wheels.example', phones: '' },
    { email: '', phones: '<phone>999-999-9999</phone>' },
  ])(
    'is its own lead when it shares only the placeholder in %j',
    async contact => {
      const guest = { ...contact, name: '<name>Guest</name>' };
      const xml = adfOf(
        prospect(guest),
        prospect({ ...guest, comments: 'Price?' }),
      );
      expect(await intake.send(xml)).toHaveLength(2);
    },
  );

  test('joins the lead with the same VIN under another title', async () => {
    const vehicle = `<model>Durango GT</model><vin>${VIN}</vin>`;
    const xml = adfOf(prospect(), prospect({ vehicle }));
    expect(await intake.send(xml)).toHaveLength(1);
  });

  test('is its own lead when only its sender is the same', async () => {
    const relayed = async text =>
      intake.send(
        await composeMail({ from: 'Web <web@harbor.example>', text }),
        'message/rfc822',
      );
    expect(await relayed('Ann wants a van')).not.toEqual(
      await relayed('Bo wants a truck'),
    );
  });
});

test('a message that is not understood becomes a lead holding its text', async () => {
  expect(
    await leadFrom('¿Tienen camionetas?', 'application/json'),
  ).toMatchObject({
    buyerName: 'Unknown buyer',
    message: '¿Tienen camionetas?',
  });
});

test('every mangled message is stored as a lead that can be read', async () => {
  const originals = [adf(), LABELLED, await composeMail({ text: adf() })];
  await fc.assert(
    fc.asyncProperty(mangled(originals), async bytes => {
      expect(await leadFrom(bytes)).toMatchObject({ status: 'new' });
    }),
    { numRuns: 80 },
  );
});

test('refuses what is empty, too large or too frequent', async () => {
  const statusOf = async body => (await intake.post(body)).status;
  expect(await statusOf(' ')).toBe(400);
  expect(await statusOf('x'.repeat(LIMITS.intakeBytes + 1))).toBe(413);
  expect(
    await statusOf(adfOf(prospect().repeat(LIMITS.leadsPerMessage + 1))),
  ).toBe(413);
  await server.db
    .updateTable('rateWindows')
    .set({ count: RATES.messagesPerDealership.count })
    .execute();
  expect(await statusOf(adf())).toBe(429);
  expect((await owner.get('/leads')).body.items).toEqual([]);
});

test('an operator shows and replaces the key, which is never logged', async () => {
  const command = [
    'dealership',
    'intake-key',
    '--dealership',
    owner.dealership.id,
    '--json',
  ];
  const keyFrom = async args =>
    JSON.parse((await runAdmin(server.environment, args)).stdout).key;
  expect(await keyFrom(command)).toBe(intake.key);
  const key = await keyFrom([...command, '--rotate']);

  expect((await intake.post(adf())).status).toBe(404);
  expect((await server.anonymous.post(`/intake/${key}`, adf())).status).toBe(
    200,
  );
  expect(server.logLines.join()).not.toMatch(
    new RegExp(`${key}|${intake.key}|zoe@`),
  );
});
