import { sql } from 'kysely';
import {
  PREVIEW_LENGTH,
  type Lead,
  type LeadActivity,
  type LeadSummary,
} from '@lotlight/domain/lead';
import { isoText, jsonObject } from '../db/json';
import { vehicleSummaryJson } from '../vehicles/json';

const nameOf = (userId: string) =>
  `(select display_name from users where id = ${userId})`;

const SAVED = {
  id: 'lead.id',
  buyerName: 'lead.buyer_name',
  buyerPhone: 'lead.buyer_phone',
  buyerEmail: 'lead.buyer_email',
  source: 'lead.source',
  vehicleId: 'car.id',
  status: 'lead.status',
  assigneeId: 'lead.assignee_id',
  assigneeName: nameOf('lead.assignee_id'),
  followUpOn: 'lead.follow_up_on',
  waitingSince: isoText('lead.waiting_since'),
  inquiredAt: isoText('lead.inquired_at'),
  erasedAt: isoText('lead.erased_at'),
  createdAt: isoText('lead.created_at'),
  updatedAt: isoText('lead.updated_at'),
};

/** Joins `car` to `lead`. While its car is removed, a lead reads as having none. */
export const WITH_CAR = sql`left join lateral (
  select v.id, v.year, v.make, v.model, v.status, ${vehicleSummaryJson('v')} as summary
  from vehicles v where v.id = lead.vehicle_id and (v.removed_at is null) is true limit 1
) car on true`;

export const LEAD = jsonObject<Lead>({
  ...SAVED,
  dealershipId: 'lead.dealership_id',
  message: 'lead.message',
  vehicle: 'car.summary',
  wantedVehicle: 'lead.wanted_vehicle',
  tradeIn: 'lead.trade_in',
  details: 'lead.details',
});

export const LEAD_SUMMARY = jsonObject<LeadSummary>({
  ...SAVED,
  message: `left(lead.message, ${PREVIEW_LENGTH})`,
  vehicleTitle: `coalesce(car.year || ' ' || car.make || ' ' || car.model, lead.wanted_vehicle)`,
  vehicleStatus: 'car.status',
});

export const ACTIVITY_FIELDS = {
  id: 'activity.id',
  leadId: 'activity.lead_id',
  type: 'activity.type',
  text: 'activity.text',
  fromStatus: 'activity.from_status',
  toStatus: 'activity.to_status',
  userId: 'activity.user_id',
  userName: nameOf('activity.user_id'),
  at: isoText('activity.at'),
};

export const ACTIVITY = jsonObject<LeadActivity>(ACTIVITY_FIELDS);
