import { isDeepStrictEqual } from 'node:util';
import {
  defaultPermissions,
  PERMISSION_NAMES,
  PERMISSIONS,
  permissionsFor,
  ROLE_NAMES,
  type Permissions,
  type Role,
} from '@lotlight/domain/access';
import type { NewUser, User } from '@lotlight/domain/account';
import { invalidField, notFound, Refusal } from '@lotlight/domain/errors';
import { findOrAddUser } from '../auth/users';
import type { Db } from '../db/connect';
import { logAccess, type Actor } from '../dealerships/accessLog';
import { announce } from '../live/announce';
import {
  getStaffMember,
  listStaff,
  type StaffMember,
  type Standing,
} from './queries';

export const isLastOwner = (staff: StaffMember[], userId: string) => {
  const owners = staff.filter(member => member.role === 'owner');
  return owners.length === 1 && owners[0]?.id === userId;
};

function keepAnOwner(staff: StaffMember[], user: User) {
  if (isLastOwner(staff, user.id)) {
    throw new Refusal(
      'conflict',
      `${user.displayName} is the last owner. Make someone else an owner first`,
    );
  }
}

/** Changes to one staff take turns, so two owners cannot remove each other at once. */
const editStaff = <T>(
  db: Db,
  { dealershipId }: Actor,
  edit: (trx: Db, staff: StaffMember[]) => Promise<T>,
) =>
  db.transaction().execute(async trx => {
    await trx
      .selectFrom('dealerships')
      .select('id')
      .where('id', '=', dealershipId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => notFound('Dealership'));
    // The database frees the open leads of someone who can no longer work them.
    await announce(trx, dealershipId, { topic: 'leads' });
    return edit(trx, await listStaff(trx, dealershipId));
  });

const nameOf = (user: User) => `${user.displayName} (${user.email})`;

function describe({ role, permissions }: Standing) {
  const held = PERMISSIONS.filter(name => permissions[name]).map(name =>
    PERMISSION_NAMES[name].toLowerCase(),
  );
  return role === 'owner'
    ? ROLE_NAMES.owner
    : `${ROLE_NAMES[role]}: ${held.join(', ') || 'read inventory only'}`;
}

const record = (trx: Db, actor: Actor, detail: string) =>
  logAccess(trx, { ...actor, event: 'permissions', detail });

async function insertMember(trx: Db, actor: Actor, user: User, role: Role) {
  const permissions = defaultPermissions(role);
  await trx
    .insertInto('memberships')
    .values({
      userId: user.id,
      dealershipId: actor.dealershipId,
      role,
      ...permissions,
    })
    .execute();
  await record(trx, actor, `Added ${nameOf(user)} as ${ROLE_NAMES[role]}`);
}

async function updateMember(
  trx: Db,
  actor: Actor,
  staff: StaffMember[],
  member: StaffMember,
  role: Role,
  wanted: Permissions,
) {
  const permissions = permissionsFor(role, wanted);
  if (
    role === member.role &&
    isDeepStrictEqual(permissions, member.permissions)
  ) {
    return;
  }
  if (role !== 'owner') {
    keepAnOwner(staff, member);
  }
  await trx
    .updateTable('memberships')
    .set({ role, ...permissions })
    .where('dealershipId', '=', actor.dealershipId)
    .where('userId', '=', member.id)
    .execute();
  await record(
    trx,
    actor,
    `Changed ${nameOf(member)} to ${describe({ role, permissions })}`,
  );
}

/** Gives a user a role, new to the staff or not. Granting the role they hold changes nothing. */
export const grantMembership = (db: Db, actor: Actor, user: User, role: Role) =>
  editStaff(db, actor, async (trx, staff) => {
    const member = staff.find(({ id }) => id === user.id);
    if (!member) {
      await insertMember(trx, actor, user, role);
    } else if (member.role !== role) {
      await updateMember(
        trx,
        actor,
        staff,
        member,
        role,
        defaultPermissions(role),
      );
    }
  });

/** Adds someone by their address, with an account of their own if they had none. */
export const addToStaff = (
  db: Db,
  actor: Actor,
  person: NewUser & { role: Role },
) =>
  editStaff(db, actor, async (trx, staff) => {
    if (staff.some(({ email }) => email === person.email)) {
      throw invalidField('email', 'This person is already on the staff');
    }
    const user = await findOrAddUser(trx, person);
    await insertMember(trx, actor, user, person.role);
    return user;
  });

export const changeMembership = (
  db: Db,
  actor: Actor,
  userId: string,
  { role, permissions }: Standing,
) =>
  editStaff(db, actor, async (trx, staff) => {
    const member = await getStaffMember(trx, actor.dealershipId, userId);
    await updateMember(trx, actor, staff, member, role, permissions);
    return member;
  });

export const revokeMembership = (db: Db, actor: Actor, userId: string) =>
  editStaff(db, actor, async (trx, staff) => {
    const { dealershipId } = actor;
    const member = await getStaffMember(trx, dealershipId, userId);
    keepAnOwner(staff, member);
    await trx
      .deleteFrom('memberships')
      .where('dealershipId', '=', dealershipId)
      .where('userId', '=', userId)
      .execute();
    await record(trx, actor, `Removed ${nameOf(member)}`);
    return member;
  });
