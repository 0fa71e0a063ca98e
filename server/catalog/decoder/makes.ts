const CAPITALISED = new Set(['MINI', 'INEOS']);

/** "RIVIAN" becomes "Rivian", while "BMW" and "McLaren" stay. */
export function makeName(registered: string): string {
  return registered
    .trim()
    .replace(/\b[A-Z]{4,}\b/g, word =>
      CAPITALISED.has(word) ? word : word[0] + word.slice(1).toLowerCase(),
    );
}

const FIRST_RAM_YEAR = 2011;

/** The name on the car, where vPIC files it under its parent's. */
export function badgeOf(make: string, model: string, year: number): string {
  if (model.startsWith('Scion ')) {
    return 'Scion';
  }
  const isTruck = /^(Ram\b|Dakota)/.test(model);
  return make === 'Dodge' && isTruck && year >= FIRST_RAM_YEAR ? 'Ram' : make;
}
