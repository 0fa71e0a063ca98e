import { z } from 'zod';

export const ROLES = ['owner', 'manager', 'sales'] as const;
export const roleSchema = z.enum(
  ROLES,
  'Choose a role: owner, manager or sales',
);
export type Role = z.infer<typeof roleSchema>;

export const ROLE_NAMES: Record<Role, string> = {
  owner: 'Owner',
  manager: 'Manager',
  sales: 'Salesperson',
};

export const permissionsSchema = z.object({
  editVehicles: z.boolean(),
  managePhotos: z.boolean(),
  workLeads: z.boolean(),
  viewDashboard: z.boolean(),
});
export type Permissions = z.infer<typeof permissionsSchema>;
export type Permission = keyof Permissions;

export const PERMISSIONS = permissionsSchema.keyof().options;

export const PERMISSION_NAMES: Record<Permission, string> = {
  editVehicles: 'Edit vehicles',
  managePhotos: 'Manage photos',
  workLeads: 'Work leads',
  viewDashboard: 'View dashboard',
};

export const defaultPermissions = (role: Role): Permissions => ({
  editVehicles: role !== 'sales',
  managePhotos: role === 'owner',
  workLeads: true,
  viewDashboard: true,
});

/** An owner holds every permission, and nobody else may manage photos. */
export const permissionsFor = (role: Role, wanted: Permissions): Permissions =>
  role === 'owner'
    ? defaultPermissions(role)
    : { ...wanted, managePhotos: false };

/** What an action asks of a member of the dealership. */
export type Requirement = 'member' | 'owner' | Permission;

export function meets(
  member: { role: Role; permissions: Permissions },
  requirement: Requirement,
): boolean {
  if (requirement === 'member') {
    return true;
  }
  return requirement === 'owner'
    ? member.role === 'owner'
    : member.permissions[requirement];
}
