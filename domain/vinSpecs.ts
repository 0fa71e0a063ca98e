import { z } from 'zod';
import { SPEC_KEYS, specsSchema, UNKNOWN_SPECS, type Specs } from './vehicle';

const names = z.array(z.string());
const counts = z.array(z.int());

export const vinOptionSchema = z.object({
  model: z.string(),
  trim: z.string(),
  specs: specsSchema,
  /** Where the data allows a few values for a spec, those values. */
  choices: z
    .object({
      body: names,
      engine: names,
      fuel: names,
      transmission: names,
      drive: names,
      doors: counts,
      seats: counts,
    })
    .partial(),
});
export type VinOption = z.infer<typeof vinOptionSchema>;
export type SpecChoices = VinOption['choices'];

export const vinSpecsSchema = z.object({
  year: z.int().nullable(),
  make: z.string().nullable(),
  options: z.array(vinOptionSchema),
});
export type VinSpecs = z.infer<typeof vinSpecsSchema>;

function optionsFor({ options }: VinSpecs, trim: string) {
  const named = options.filter(
    option => option.trim.toLowerCase() === trim.toLowerCase(),
  );
  return named.length > 0 ? named : options;
}

/** The specs that hold whichever option is right, given the trim if known. */
export function settledSpecs(decoded: VinSpecs, trim = ''): Specs {
  const [first, ...others] = optionsFor(decoded, trim);
  const specs = { ...(first?.specs ?? UNKNOWN_SPECS) };
  for (const key of SPEC_KEYS) {
    if (others.some(option => option.specs[key] !== specs[key])) {
      specs[key] = null;
    }
  }
  return specs;
}

/** For each spec that those options leave open, the values they allow. */
export function openChoices(decoded: VinSpecs, trim = ''): SpecChoices {
  const options = optionsFor(decoded, trim);
  const allowed = SPEC_KEYS.map(key => {
    const values = options.flatMap<string | number>(
      ({ specs, choices }) => choices[key] ?? specs[key] ?? [],
    );
    return [key, [...new Set(values)]] as const;
  });
  return Object.fromEntries(allowed.filter(([, values]) => values.length > 1));
}
