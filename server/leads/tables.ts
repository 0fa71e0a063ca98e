import type { Generated } from 'kysely';
import type { LeadActivity, LeadStatus } from '@lotlight/domain/lead';

export interface LeadTables {
  leads: {
    id: Generated<string>;
    dealershipId: string;
    vehicleId: string | null;
    buyerName: string;
    buyerPhone: string | null;
    buyerEmail: string | null;
    message: Generated<string>;
    source: Generated<string>;
    status: Generated<LeadStatus>;
    wantedVehicle: string | null;
    tradeIn: string | null;
    assigneeId: string | null;
    followUpOn: string | null;
    waitingSince: string | null;
    firstResponseAt: string | null;
    erasedAt: string | null;
    createdAt: Generated<string>;
    updatedAt: Generated<string>;
  };
  leadActivities: {
    id: Generated<string>;
    dealershipId: string;
    leadId: string;
    type: LeadActivity['type'];
    text: Generated<string>;
    fromStatus: LeadStatus | null;
    toStatus: LeadStatus | null;
    userId: string | null;
    at: Generated<string>;
  };
}
