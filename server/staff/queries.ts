import { sql } from 'kysely';
import { ROLES, type Permissions, type Role } from '@lotlight/domain/access';
import type { Membership, User } from '@lotlight/domain/account';
import { notFound } from '@lotlight/domain/errors';
import { USER_COLUMNS } from '../auth/users';
import type { Db } from '../db/connect';
import { toDealership } from '../dealerships/queries';

export interface Standing {
  role: Role;
  permissions: Permissions;
}

export type StaffMember = User & Standing;

const permissions = sql<Permissions>`json_build_object(
  'editVehicles', edit_vehicles, 'managePhotos', manage_photos,
  'workLeads', work_leads, 'viewDashboard', view_dashboard)`.as('permissions');

export async function listMemberships(
  db: Db,
  userId: string,
): Promise<Membership[]> {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('dealerships', 'dealerships.id', 'dealershipId')
    .selectAll('dealerships')
    .select(['role', permissions])
    .where('userId', '=', userId)
    .orderBy(sql`lower(name)`)
    .orderBy('id')
    .execute();
  return rows.map(row => ({
    dealership: toDealership(row),
    role: row.role,
    permissions: row.permissions,
  }));
}

const staffOf = (db: Db, dealershipId: string) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .select([...USER_COLUMNS, 'role', permissions])
    .where('dealershipId', '=', dealershipId);

export const listStaff = (
  db: Db,
  dealershipId: string,
): Promise<StaffMember[]> =>
  staffOf(db, dealershipId)
    .orderBy(sql`array_position(${ROLES}::text[], role)`)
    .orderBy(sql`lower(display_name)`)
    .execute();

export const getStaffMember = (
  db: Db,
  dealershipId: string,
  userId: string,
): Promise<StaffMember> =>
  staffOf(db, dealershipId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => notFound('Staff member'));
