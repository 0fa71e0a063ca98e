import type { Permissions, Role } from '@lotlight/domain/access';
import type { Context } from '../context';
import { digest } from '../secrets';

export interface Caller {
  sessionId: string;
  userId: string;
}

export interface Member extends Caller {
  dealershipId: string;
  timeZone: string;
  role: Role;
  permissions: Permissions;
}

type Row = Caller &
  Permissions &
  Pick<Member, 'timeZone'> & { role: Role | null; isFirstUse: boolean };

// Runs on every request, so that a change of access holds at once; hence prepared.
const IDENTIFY = `
  select s.id as "sessionId", s.user_id as "userId", m.role, d.time_zone as "timeZone",
    m.edit_vehicles as "editVehicles", m.manage_photos as "managePhotos",
    m.work_leads as "workLeads", m.view_dashboard as "viewDashboard",
    s.rotation_salt is not null as "isFirstUse"
  from sessions s
  left join memberships m on m.user_id = s.user_id and m.dealership_id = $2
  left join dealerships d on d.id = m.dealership_id
  where s.token_hash = $1 and s.token_expires_at > now()`;

// The phone has shown that it got its new tokens, so the old one is now a stolen one.
const SETTLE_ROTATION =
  'update sessions set rotation_salt = null where token_hash = $1';

/** Who holds a session token, and their standing at a dealership if they have one. */
export async function identify(
  { pool, read }: Context,
  sessionToken: string,
  dealershipId: string | null,
): Promise<{ caller?: Caller; member?: Member }> {
  const tokenHash = digest(sessionToken);
  const rows = await read<Row>({
    name: 'identify',
    text: IDENTIFY,
    values: [tokenHash, dealershipId],
  });
  if (!rows[0]) {
    return {};
  }
  const { sessionId, userId, role, timeZone, isFirstUse, ...permissions } =
    rows[0];
  if (isFirstUse) {
    await pool.query(SETTLE_ROTATION, [tokenHash]);
  }
  const caller = { sessionId, userId };
  return role && dealershipId
    ? {
        caller,
        member: {
          sessionId,
          userId,
          dealershipId,
          timeZone,
          role,
          permissions,
        },
      }
    : { caller };
}
