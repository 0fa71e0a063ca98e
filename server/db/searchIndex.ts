const KEY_LENGTH = 4;

/** Keys that a row has whether the term starts one of its words or lies within a number. */
function keysFor(lot: string, letters: string[]) {
  const key = (part: number) =>
    `'${lot}${letters.slice(part * KEY_LENGTH, (part + 1) * KEY_LENGTH).join('')}'`;
  const length = Math.floor(letters.length / KEY_LENGTH);
  return length === 0
    ? [`${key(0)}:*`]
    : Array.from({ length }, (_, part) => key(part));
}

/**
 * A tsquery over the database's `search_keys` that every matching row satisfies,
 * and few others. Terms hold only letters and digits, so they need no escaping.
 */
export function indexQuery(dealershipId: string, terms: string[]): string {
  const lot = dealershipId.slice(0, 5);
  const spelled = terms.map(term => [...term]);
  // Nearly every VIN holds any one character, so looking it up only costs time.
  const telling = spelled.filter(letters => letters.length > 1);
  return (telling.length > 0 ? telling : spelled)
    .flatMap(letters => keysFor(lot, letters))
    .join('&');
}
