import { addOfficeOwner } from '../../../test/support/office';
import { serverForTests } from '../../../test/support/testServer';
import { revokeMembership } from '../../staff/memberships';
import { listStaff } from '../../staff/queries';

const server = serverForTests();

async function withSalesperson() {
  const { owner, office, base, dealership } = await addOfficeOwner(server);
  const user = await server.addUser({ displayName: 'Sam Ortiz' });
  const sam = await server.addMember('sales', { dealership, user });
  return { owner, office, base, sam, page: `${base}/staff/${user.id}` };
}

const standingOf = async member =>
  (await member.get('/me/memberships')).body.items[0];
const assigneeOf = async (member, lead) =>
  (await member.get(`/leads/${lead.id}`)).body.assigneeName;

test('a single permission holds from the very next request, and is logged', async () => {
  const { office, base, sam, page } = await withSalesperson();
  expect((await sam.get('/dashboard?period=today')).status).toBe(200);

  await office.post(page, {
    role: 'sales',
    editVehicles: 'on',
    workLeads: 'on',
  });

  expect((await sam.get('/dashboard?period=today')).status).toBe(403);
  await expect(sam.addVehicle()).resolves.toMatchObject({ make: 'Honda' });
  expect((await office.get(`${base}/log`)).body).toContain(
    `Changed Sam Ortiz (${sam.user.email}) to Salesperson: edit vehicles, work leads`,
  );
});

test('an owner holds every permission, and nobody else manages photos', async () => {
  const { office, sam, page } = await withSalesperson();
  await office.post(page, { role: 'owner' });
  expect(Object.values((await standingOf(sam)).permissions)).toEqual([
    true,
    true,
    true,
    true,
  ]);

  await office.post(page, { role: 'manager', managePhotos: 'on' });
  expect(await standingOf(sam)).toMatchObject({
    role: 'manager',
    permissions: { managePhotos: false },
  });
  await expect(
    server.db
      .updateTable('memberships')
      .set({ managePhotos: true })
      .where('userId', '=', sam.user.id)
      .execute(),
  ).rejects.toThrow('only_owners_manage_photos');
});

test.each([
  ['removal', '/remove', {}],
  ['losing the permission', '', { role: 'sales' }],
])('%s frees open leads and keeps the history', async (_, path, fields) => {
  const { owner, office, sam, page } = await withSalesperson();
  const elsewhere = await server.addMember('sales', { user: sam.user });
  const mine = { assigneeId: sam.user.id };
  const [open, won, theirs] = [
    await sam.addLead(mine),
    await sam.addLead(mine),
    await elsewhere.addLead(mine),
  ];
  await sam.post(`/leads/${open.id}/activities`, {
    type: 'note',
    text: 'Coming Friday',
  });
  await sam.patch(`/leads/${won.id}`, { status: 'won' });

  await office.post(page + path, fields);

  expect((await sam.get('/leads')).status).toBe(403);
  expect(await assigneeOf(owner, open)).toBeNull();
  expect(await assigneeOf(owner, won)).toBe('Sam Ortiz');
  expect(await assigneeOf(elsewhere, theirs)).toBe('Sam Ortiz');
  expect(
    (await owner.get(`/leads/${open.id}/activities`)).body.items,
  ).toContainEqual(
    expect.objectContaining({ text: 'Coming Friday', userId: sam.user.id }),
  );

  await owner.patch(`/leads/${won.id}`, { status: 'qualified' });
  expect(await assigneeOf(owner, won)).not.toBe('Sam Ortiz');
});

describe('the last owner', () => {
  test('can neither step down nor leave', async () => {
    const { owner, office, base } = await addOfficeOwner(server);
    const page = `${base}/staff/${owner.user.id}`;
    expect((await office.post(page, { role: 'manager' })).status).toBe(409);
    expect(await office.post(`${page}/remove`)).toMatchObject({
      status: 409,
      body: expect.stringContaining('is the last owner'),
    });
    expect((await standingOf(owner)).role).toBe('owner');
  });

  test('stays when all the owners are removed at once', async () => {
    const dealership = await server.addDealership();
    const owners = await Promise.all(
      [1, 2, 3, 4].map(() => server.addMember('owner', { dealership })),
    );
    const operator = { dealershipId: dealership.id, userId: null };
    await Promise.allSettled(
      owners.map(({ user }) => revokeMembership(server.db, operator, user.id)),
    );
    expect(await listStaff(server.db, dealership.id)).toHaveLength(1);
  });

  test('may step down once there is another, and loses the office at once', async () => {
    const { owner, office, base, page } = await withSalesperson();
    await office.post(page, { role: 'owner' });
    await office.post(`${base}/staff/${owner.user.id}`, { role: 'manager' });
    expect((await standingOf(owner)).role).toBe('manager');
    expect((await office.get(`${base}/staff`)).location).toBe(
      '/office/sign-in',
    );
  });
});
