import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { LeadActivity, LeadStatus } from '@lotlight/domain/lead';

export interface LeadTables {
  leads: {
    id: Generated<string>;
    dealershipId: string;
    vehicleId: string | null;
    buyerName: string;
    buyerPhone: string | null;
    buyerEmail: string | null;
    searchText: Generated<string>;
    message: Generated<string>;
    source: Generated<string>;
    status: Generated<LeadStatus>;
    wantedVehicle: string | null;
    tradeIn: string | null;
    details: string | null;
    assigneeId: string | null;
    followUpOn: string | null;
    waitingSince: string | null;
    firstResponseAt: string | null;
    remindedOf: string | null;
    inquiredAt: Generated<string>;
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
  leadCounts: {
    dealershipId: string;
    assigneeId: string | null;
    status: LeadStatus;
    count: number;
  };
  leadMoves: { at: GeneratedAlways<string> };
  intakeKeys: { dealershipId: string; key: string };
  intakeReceipts: {
    dealershipId: string;
    fingerprint: Buffer;
    leadId: string;
    at: Generated<string>;
  };
}

export type LeadRow = Selectable<LeadTables['leads']>;
