import { z } from 'zod';
import { specsSchema } from './vehicle';

const names = z.array(z.string());
const counts = z.array(z.int());

export const vinOptionSchema = z.object({
  model: z.string(),
  trim: z.string(),
  specs: specsSchema,
  /** For a spec left null, the few values that the data still allows. */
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

export const vinSpecsSchema = z.object({
  year: z.int().nullable(),
  make: z.string().nullable(),
  options: z.array(vinOptionSchema),
});
export type VinSpecs = z.infer<typeof vinSpecsSchema>;
