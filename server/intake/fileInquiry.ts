import { sql } from 'kysely';
import { toStorable } from '@lotlight/domain/fields';
import { isOpen } from '@lotlight/domain/lead';
import {
  isSameBuyer,
  phoneKey,
  UNNAMED_BUYER,
  type Buyer,
} from '@lotlight/domain/leadBuyer';
import { LIMITS } from '@lotlight/domain/limits';
import { findVin, isValidVin } from '@lotlight/domain/vin';
import { queueAlerts } from '../alerts/jobs';
import type { Db } from '../db/connect';
import {
  addActivity,
  insertLead,
  lockLeadsSharingContact,
  NOW,
  updateLead,
} from '../leads/rows';
import type { LeadRow } from '../leads/tables';
import { joined, type Inquiry } from './reader/inquiry';

/** A sender cannot be asked to shorten anything, so it is cut, visibly. */
function fitted(text: string | null, max: number = LIMITS.shortText) {
  const kept = text && text.length > max ? `${text.slice(0, max - 1)}…` : text;
  return toStorable(kept ?? '') || null;
}

/** By VIN, then by stock number, which dealers reuse: a VIN that differs rules a car out. */
async function findVehicleId(trx: Db, dealershipId: string, inquiry: Inquiry) {
  const vin = fitted(inquiry.vin);
  const stock = fitted(inquiry.stock);
  const lot = trx
    .selectFrom('vehicles')
    .select(['id', 'vin'])
    .where('dealershipId', '=', dealershipId)
    .where('removedAt', 'is', null);

  const byVin = vin && (await lot.where('vin', '=', vin).executeTakeFirst());
  if (byVin || !stock) {
    return byVin ? byVin.id : null;
  }
  const byStock = await lot
    .where(sql`upper(stock_number)`, '=', sql`upper(${stock})`)
    .orderBy('soldAt', order => order.desc().nullsFirst())
    .executeTakeFirst();
  const isAnotherCar = byStock?.vin && vin && isValidVin(vin);
  return byStock && !isAnotherCar ? byStock.id : null;
}

async function leadFieldsOf(trx: Db, dealershipId: string, inquiry: Inquiry) {
  const { wanted, vin, stock } = inquiry;
  const identifier = vin ? `VIN ${vin}` : stock && `stock ${stock}`;
  return {
    dealershipId,
    buyerName: fitted(inquiry.buyerName) ?? UNNAMED_BUYER,
    buyerPhone: fitted(inquiry.buyerPhone),
    buyerEmail: inquiry.buyerEmail?.toLowerCase() ?? null,
    message: fitted(inquiry.message, LIMITS.leadMessage) ?? '',
    source: fitted(inquiry.source) ?? '',
    vehicleId: await findVehicleId(trx, dealershipId, inquiry),
    wantedVehicle: joined([fitted(wanted), fitted(identifier)], ', '),
    tradeIn: fitted(inquiry.tradeIn, LIMITS.note),
    details: fitted(inquiry.details ?? null, LIMITS.note),
  };
}
type LeadFields = Awaited<ReturnType<typeof leadFieldsOf>>;

function isSameVehicle(lead: LeadRow, fields: LeadFields) {
  if (lead.vehicleId && fields.vehicleId) {
    return lead.vehicleId === fields.vehicleId;
  }
  if (!lead.wantedVehicle || !fields.wantedVehicle) {
    return !lead.vehicleId && lead.wantedVehicle === fields.wantedVehicle;
  }
  // Listing sites title the same vehicle differently, so its VIN takes precedence.
  const getVehicleKey = (title: string) =>
    findVin(title) ?? title.toLowerCase();
  return (
    getVehicleKey(lead.wantedVehicle) === getVehicleKey(fields.wantedVehicle)
  );
}

/** Values that senders put in a required field. Unrelated buyers share them. */
const PLACEHOLDER_EMAIL =
  /^(no[._-]?(e?mail|reply)|do[._-]?not[._-]?reply|not[._-]?provided|none|unknown|na)@/;
const PLACEHOLDER_PHONE_KEY = /^(\d)\1+$/;

function omitPlaceholders({ buyerName, buyerPhone, buyerEmail }: Buyer): Buyer {
  return {
    buyerName,
    buyerPhone: PLACEHOLDER_PHONE_KEY.test(phoneKey(buyerPhone ?? ''))
      ? null
      : buyerPhone,
    buyerEmail: PLACEHOLDER_EMAIL.test(buyerEmail ?? '') ? null : buyerEmail,
  };
}

async function findOpenLead(trx: Db, fields: LeadFields) {
  const buyer = omitPlaceholders(fields);
  const leads = await lockLeadsSharingContact(trx, fields.dealershipId, buyer);
  return leads.find(
    lead =>
      isOpen(lead.status) &&
      isSameVehicle(lead, fields) &&
      isSameBuyer(omitPlaceholders(lead), buyer),
  );
}

/** Back to the top of New, with the same assignee and any details that it lacked. */
async function reopen(trx: Db, lead: LeadRow, fields: LeadFields) {
  const reopened = await updateLead(
    trx,
    lead,
    {
      buyerName:
        lead.buyerName === UNNAMED_BUYER ? fields.buyerName : lead.buyerName,
      buyerPhone: lead.buyerPhone ?? fields.buyerPhone,
      buyerEmail: lead.buyerEmail ?? fields.buyerEmail,
      vehicleId: lead.vehicleId ?? fields.vehicleId,
      tradeIn: fields.tradeIn ?? lead.tradeIn,
      status: 'new',
      waitingSince: lead.waitingSince ?? NOW,
      inquiredAt: NOW,
    },
    null,
  );
  const text = [fields.message, fields.details].filter(Boolean).join('\n\n');
  await addActivity(trx, lead, { type: 'inquiry', text });
  return reopened;
}

/** Makes the inquiry a lead, or adds it to the buyer's open lead about that car. */
export async function fileInquiry(
  trx: Db,
  dealershipId: string,
  inquiry: Inquiry,
) {
  const fields = await leadFieldsOf(trx, dealershipId, inquiry);
  const open = !inquiry.buyerInferred && (await findOpenLead(trx, fields));
  const lead = open
    ? await reopen(trx, open, fields)
    : await insertLead(trx, fields, null);
  await queueAlerts(trx, lead, open ? 'again' : 'new');
  return lead.id;
}
