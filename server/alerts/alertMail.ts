import type { Lead } from '@lotlight/domain/lead';
import { REMINDER_MINUTES } from '@lotlight/domain/leadProgress';
import { vehicleTitle } from '@lotlight/domain/vehicle';

export const ALERT_KINDS = ['new', 'again', 'reminder'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

const HEADLINES: Record<AlertKind, string> = {
  new: 'New lead',
  again: 'A buyer wrote again',
  reminder: `Waiting ${REMINDER_MINUTES} minutes`,
};

export const isAlert = (text: string) =>
  /\/open\/leads\/[\da-f-]{36}\?dealership=/.test(text);

/**
 * Names the buyer and the car and nothing more: a message can hold an income or
 * a birth date, and what sits in mailboxes can never be erased.
 */
export function alertMail(
  kind: AlertKind,
  lead: Lead,
  dealershipName: string,
  publicUrl: string,
) {
  const car = lead.vehicle ? vehicleTitle(lead.vehicle) : lead.wantedVehicle;
  const facts = Object.entries({
    Buyer: lead.buyerName,
    Car: car,
    From: lead.source,
  })
    .filter(([, value]) => value)
    .map(fact => fact.join(': '));

  return {
    subject: `${HEADLINES[kind]}: ${lead.buyerName}${car ? `, ${car}` : ''}`,
    text: [
      `${HEADLINES[kind]} at ${dealershipName}`,
      facts.join('\n'),
      `Open it in Lotlight:\n${publicUrl}/open/leads/${lead.id}?dealership=${lead.dealershipId}`,
      'You can turn these alerts off in Settings.',
    ].join('\n\n'),
  };
}
