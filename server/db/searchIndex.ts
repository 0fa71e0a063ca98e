const KEY_LENGTH = 3;

/** A word that starts like the term, or a number that holds all of its parts. */
function keysFor(lot: string, letters: string[]) {
  const key = (start: number, length = KEY_LENGTH) =>
    `'${lot}${letters.slice(start, start + length).join('')}'`;
  if (letters.length <= KEY_LENGTH) {
    return letters.length < KEY_LENGTH ? `${key(0)}:*` : key(0);
  }
  const parts = Array.from(
    { length: Math.ceil(letters.length / KEY_LENGTH) },
    (_, part) => key(Math.min(part * KEY_LENGTH, letters.length - KEY_LENGTH)),
  );
  return `(${key(0, KEY_LENGTH + 1)}|${parts.join('&')})`;
}

/**
 * A tsquery over the database's `search_keys` that every matching car satisfies,
 * and few others. Terms hold only letters and digits, so they need no escaping.
 */
export function indexQuery(dealershipId: string, terms: string[]): string {
  const lot = dealershipId.slice(0, 5);
  const spelled = terms.map(term => [...term]);
  // Nearly every VIN holds any one character, so looking it up only costs time.
  const telling = spelled.filter(letters => letters.length > 1);
  return (telling.length > 0 ? telling : spelled)
    .map(letters => keysFor(lot, letters))
    .join('&');
}
