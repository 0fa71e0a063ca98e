import type { ContactWay, Lead } from '@lotlight/domain/lead';
import { dialable } from '@lotlight/domain/leadBuyer';
import { vehicleTitle } from '@lotlight/domain/vehicle';
import { leadText } from '../constants/text/leads';

/** The link that opens the dialer, messages or mail; null without that detail. */
export function contactLink(
  { buyerPhone, buyerEmail, vehicle }: Lead,
  way: ContactWay,
) {
  if (way !== 'email') {
    return (
      buyerPhone && `${way === 'call' ? 'tel' : 'sms'}:${dialable(buyerPhone)}`
    );
  }
  const address =
    buyerEmail && encodeURIComponent(buyerEmail).replace('%40', '@');
  const subject = vehicle && leadText.mailSubject(vehicleTitle(vehicle));
  return (
    address &&
    `mailto:${address}${subject ? `?subject=${encodeURIComponent(subject)}` : ''}`
  );
}
