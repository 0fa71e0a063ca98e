import { z } from 'zod';
import { LIMITS } from './limits';
import { groupDigits } from './numbers';

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const ALL_UNSTORABLE = new RegExp(UNSTORABLE.source, `g${UNSTORABLE.flags}`);

export const isStorable = (value: string) => !UNSTORABLE.test(value);

/** For text from files and mail, which must be kept and cannot be sent back. */
export const toStorable = (value: string) => value.replace(ALL_UNSTORABLE, '');

export const text = (max: number = LIMITS.shortText, typeMessage?: string) =>
  z
    .string(typeMessage)
    .trim()
    .max(max, `Use at most ${groupDigits(max)} characters`)
    .refine(isStorable, 'Remove the unreadable character');

export const requiredText = (missing: string, max?: number) =>
  text(max, missing).min(1, missing);

export const idSchema = z.guid('Not an id').toLowerCase();

const isRealDate = (value: string) => value >= '1900' && value < '2200';

export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine(isRealDate, 'Enter a date between 1900 and 2199');

/** A calendar day, as YYYY-MM-DD, in the dealership's time zone. */
export const daySchema = z.iso
  .date('Write the date as YYYY-MM-DD')
  .refine(isRealDate, 'Enter a date between 1900 and 2199');

export const emailSchema = text(LIMITS.email)
  .toLowerCase()
  .regex(z.regexes.html5Email, 'Enter an email address, like sam@example.com');

/** A query parameter whose empty value, as in `?sort=`, counts as absent. */
export const queryParam = <T extends z.ZodType>(schema: T) =>
  z.preprocess(value => (value === '' ? undefined : value), schema);

/** An optional filter. An empty value or "all" turns it off. */
export const filterParam = <T extends z.ZodType>(schema: T) =>
  z.preprocess(
    value => (value === '' || value === 'all' ? undefined : value),
    schema.optional(),
  );

export const pageQuerySchema = z.object({
  cursor: text(LIMITS.cursor).optional(),
  limit: queryParam(
    z.coerce
      .number<number>()
      .int()
      .min(1)
      .max(LIMITS.largestPage)
      .default(LIMITS.pageSize),
  ),
});

export const pageOf = <T extends z.ZodType>(item: T) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}
