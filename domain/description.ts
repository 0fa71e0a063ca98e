import { z } from 'zod';
import { vehicleFieldsSchema } from './vehicle';

/** All that an AI provider may learn of a car. Parsing drops anything else. */
export const descriptionFactsSchema = vehicleFieldsSchema
  .pick({
    specs: true,
    features: true,
    mileage: true,
    exteriorColor: true,
    interiorColor: true,
  })
  .partial();
export type DescriptionFacts = z.infer<typeof descriptionFactsSchema>;

export const generatedDescriptionSchema = z.object({ text: z.string() });

export const aiConsentSchema = z.object({ accepted: z.boolean() });

export const GENERATION_FAILED = "Couldn't generate; write it yourself";
