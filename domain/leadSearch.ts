import { dialable, phoneKey, type Buyer } from './leadBuyer';
import {
  matchesTerms,
  searchTerms,
  searchTextOf,
  searchWords,
  wordPieces,
} from './search';

const WHOLE_PHONE = 10;
const PHONE_IN_QUERY = /(?:^|\s)[+(]*\d[\d\s()./\u2010-\u2015-]*(?=\s|$)/g;

/** Laid out like a car's: a term starts a word, or is any part of the phone number. */
export function leadSearchText({ buyerName, buyerPhone, buyerEmail }: Buyer) {
  const names = `${buyerName} ${buyerEmail ?? ''}`;
  return searchTextOf(
    [...searchWords(names), ...wordPieces(names).flat()],
    [dialable(buyerPhone ?? '').replace('+', '')],
  );
}

function asOneNumber(typed: string) {
  const number = dialable(typed);
  const digits = number.replace(/^\+1/, '');
  return ` ${digits.length >= WHOLE_PHONE ? phoneKey(number) : digits}`;
}

/** A phone number is one term however it is spaced, with or without its country code. */
export const leadSearchTerms = (query: string) =>
  searchTerms(query.replace(PHONE_IN_QUERY, asOneNumber));

export const matchesLeadSearch = (buyer: Buyer, query: string) =>
  matchesTerms(leadSearchText(buyer), leadSearchTerms(query));
