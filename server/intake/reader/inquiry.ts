import { isPhone } from '@lotlight/domain/leadBuyer';
import { LIMITS } from '@lotlight/domain/limits';
import { normalizeVin } from '@lotlight/domain/vin';

/** One buyer's request, as read from a message. */
export interface Inquiry {
  buyerName: string | null;
  buyerPhone: string | null;
  buyerEmail: string | null;
  /** The contact details were inferred from prose or headers, not stated. */
  buyerInferred: boolean;
  message: string | null;
  source: string | null;
  /** The car asked about, such as "2016 Ram 2500 Laramie". */
  wanted: string | null;
  vin: string | null;
  stock: string | null;
  tradeIn: string | null;
  /** Lines of plain text that fit no other field. */
  details?: string;
  /** The sender's id and date, which tell a second request from a redelivery. */
  reference: string | null;
}

const NO_VALUE =
  /^(n\/a|none|null|undefined|unknown|not (specified|provided|available)|[-.\s]*)$/i;
const EMAIL =
  /[\p{L}\p{N}_][\p{L}\p{N}._%+'=-]{0,63}@[\p{L}\p{N}.-]{1,180}\.\p{L}{2,24}/u;

type Written = string | null | undefined;

/** A value on one line, or null for a sender's ways of saying "nothing". */
export function oneLine(text: Written): string | null {
  const line = text?.replace(/\s+/g, ' ').trim() ?? '';
  return NO_VALUE.test(line) ? null : line;
}

export function joined(parts: Written[], separator = ' '): string | null {
  return parts.map(oneLine).filter(Boolean).join(separator) || null;
}

/** Keeps line breaks, without indentation or runs of empty lines. */
export function paragraphs(text: Written): string | null {
  const lines = (text ?? '').split('\n').map(line => line.trim());
  return (
    lines
      .join('\n')
      .replace(/\n{3,}/g, '\n\n')
      .trim() || null
  );
}

export function emailIn(text: Written): string | null {
  return (
    oneLine(text)
      ?.slice(0, 2 * LIMITS.email)
      .match(EMAIL)?.[0] ?? null
  );
}

/** The number as written, without the link that mail clients append to it. */
export function parsePhone(text: Written): string | null {
  const phone = oneLine(text?.replace(/<(tel:|[+(\d])[^<>]*>/gi, ''));
  return phone && isPhone(phone) ? phone : null;
}

export function asVin(text: Written): string | null {
  return normalizeVin(oneLine(text) ?? '') || null;
}
