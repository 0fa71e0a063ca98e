import type { LeadStatus } from '@lotlight/domain/lead';

/** Which leads a list holds. It says enough to place a changed lead without asking. */
export interface LeadSelection {
  status?: LeadStatus;
  q?: string;
  vehicleId?: string;
  /** The user's own id, for their leads only. */
  mine?: string;
  /** Today, for the leads to follow up by then. */
  dueBy?: string;
}
