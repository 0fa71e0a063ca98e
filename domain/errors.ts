import { z } from 'zod';

/** Each error code that the API answers, with its HTTP status. */
export const ERROR_STATUS = {
  invalid: 400,
  unauthenticated: 401,
  wrong_credentials: 401,
  forbidden: 403,
  consent_required: 403,
  not_found: 404,
  conflict: 409,
  duplicate_vin: 409,
  duplicate_stock_number: 409,
  edit_conflict: 409,
  too_large: 413,
  too_many: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.looseObject({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  /** A message per field, keyed by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
  /** The car that already holds a duplicate VIN or stock number. */
  vehicleId: z.string().optional(),
  /** In an edit conflict, the contested fields as they are saved now. */
  current: z.record(z.string(), z.unknown()).optional(),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;
export type ErrorDetails = Pick<ErrorBody, 'fields' | 'vehicleId' | 'current'>;

export const NO_PERMISSION = "You don't have permission";

/** A request that was turned down, for a reason that its sender may read. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }

  get status(): number {
    return ERROR_STATUS[this.code];
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export const invalidField = (field: string, message: string) =>
  new Refusal('invalid', message, { fields: { [field]: message } });

export const notFound = (thing: string) =>
  new Refusal('not_found', `${thing} not found`);

export const forbidden = () => new Refusal('forbidden', NO_PERMISSION);

/** Names each field that a schema turned down. */
export function refusalFromZod(error: z.ZodError): Refusal {
  const fields = new Map<string, string>();
  for (const { path, message } of error.issues.slice(0, 20)) {
    const field = path.join('.');
    fields.set(field, fields.get(field) ?? message);
  }
  const message = [...fields]
    .map(([field, problem]) => (field ? `${field}: ${problem}` : problem))
    .join('; ');
  fields.delete('');
  return new Refusal('invalid', message, {
    fields: Object.fromEntries(fields),
  });
}

export function parseOrRefuse<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw refusalFromZod(result.error);
  }
  return result.data;
}
