import fc from 'fast-check';
import { addOfficeOwner } from '../../../test/support/office';
import { serverForTests } from '../../../test/support/testServer';

const server = serverForTests();

const oddValue = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.jsonValue(),
  fc.constantFrom(
    undefined,
    'a\0b',
    '\ud800',
    'Sam\r\nBcc: x@example.com',
    '😀'.repeat(60),
    'x'.repeat(5_000),
  ),
);

test('no form fails on one odd value among good ones', async () => {
  const { office, base, dealership } = await addOfficeOwner(server);
  const { user } = await server.addMember('sales', { dealership });
  const [name, password] = ['Sam', 'long enough to pass'];
  const formsFor = email => [
    ['/office/sign-in', { email, password }],
    ['/office/forgot-password', { email }],
    ['/office/reset-password', { email, code: '1', password }],
    ['/office/google/return?confirm=1', { confirmation: '1' }],
    ['/office/invitation/spent', { name, password }],
    [`${base}/staff`, { name, email, role: 'sales' }],
    [`${base}/staff/${user.id}`, { role: 'sales', workLeads: 'on' }],
    [
      `${base}/dealership`,
      { name, timeZone: 'UTC', distanceUnit: 'km', mileages: 'keep' },
    ],
  ];

  await fc.assert(
    fc.asyncProperty(fc.uuid(), fc.nat(), oddValue, async (id, pick, value) => {
      for (const [path, good] of formsFor(`${id}@example.com`)) {
        const fields = Object.keys(good);
        const body = {
          _csrf: office.csrfToken,
          ...good,
          [fields[pick % fields.length]]: value,
        };
        expect((await office.send('POST', path, body)).status).toBeLessThan(
          500,
        );
      }
    }),
    { numRuns: 40 },
  );
  expect(server.mailbox.messages.map(({ to }) => to)).not.toContain(
    'x@example.com',
  );
}, 180_000);
