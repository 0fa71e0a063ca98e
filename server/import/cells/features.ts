import { LIMITS } from '@lotlight/domain/limits';
import { calmName } from './names';

const BY_STRENGTH = ['|', '\n', '~', '•', ';', ','];

/** Splits outside brackets and numbers: "Seats (heated, cooled)", "7,100 lbs". */
function splitList(text: string): string[] {
  const count = (mark: string) => text.split(mark).length - 1;
  const commas = count(',');
  const separator = BY_STRENGTH.find(mark => count(mark) * 4 > commas) ?? ',';
  const items: string[] = [];
  for (const piece of text.split(separator)) {
    const last = items.at(-1) ?? '';
    const continues =
      separator === ',' &&
      last.length < LIMITS.featureLength &&
      (last.lastIndexOf('(') > last.lastIndexOf(')') ||
        (/\d$/.test(last) && /^\d{3}\b/.test(piece)));
    items.push(continues ? `${items.pop()},${piece}` : piece);
  }
  return items;
}

/** Detects a sentence split at its commas: lower-case items and a full stop. */
function isProse(items: string[]) {
  const continuing = items.filter(item => /^[a-z]+\b/.test(item));
  return (
    continuing.length * 2 >= items.length &&
    items.some(item => /[a-z]{3}[.!]([ "]|$)/i.test(item))
  );
}

/** The items of a list, or nothing for text that isn't one. */
export function featureList(text: string): string[] {
  const items = splitList(text)
    .map(item =>
      item
        .replace(/^[\s*•[-]+|\]$/g, '')
        .trim()
        .replace(/^(["'])(.*)\1$/, '$2'),
    )
    .map(item => item.replaceAll('\n', ' ').trim())
    .filter(Boolean);
  const isRunTogether = items.length === 1 && text.split(' ').length > 12;
  if (isRunTogether || isProse(items)) {
    return [];
  }
  return /[a-z]/.test(text) ? items : items.map(calmName);
}
