import { z } from 'zod';
import { distanceUnitSchema } from '@lotlight/domain/account';
import { requiredText, text } from '@lotlight/domain/fields';

export const newDealershipSchema = z.object({
  name: requiredText("Enter the dealership's name"),
  currency: text()
    .toUpperCase()
    .pipe(
      z.enum(
        Intl.supportedValuesOf('currency'),
        'Use an ISO 4217 currency code, like USD',
      ),
    ),
  timeZone: text(),
  distanceUnit: text().toLowerCase().pipe(distanceUnitSchema),
});
