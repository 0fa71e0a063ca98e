import { z } from 'zod';
import { distanceUnitSchema } from '@lotlight/domain/account';
import { requiredText, text } from '@lotlight/domain/fields';

/**
 * The zone's usual name. Abbreviations and offsets are turned down: they know no
 * daylight saving, and PostgreSQL reads an offset's sign the other way round.
 */
function zoneNamed(timeZone: string) {
  try {
    return /\/|^UTC$/i.test(timeZone)
      ? new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone
      : undefined;
  } catch {
    return undefined;
  }
}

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
  timeZone: text()
    .transform(zoneNamed)
    .pipe(z.string('Use a time zone name, like America/Chicago')),
  distanceUnit: text().toLowerCase().pipe(distanceUnitSchema),
});
