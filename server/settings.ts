import { z } from 'zod';
import { Refusal, refusalFromZod } from '@lotlight/domain/errors';

const DATABASE_HINT =
  'Set it to your PostgreSQL database, like postgres://user:password@localhost:5432/lotlight';

const port = z.coerce.number().int().min(0).max(65_535);
const webAddress = z
  .url({ protocol: /^https?$/, error: 'Use an http:// or https:// address' })
  .transform(address => address.replace(/\/+$/, ''));

// In the notation of Fastify's `trustProxy`.
const PRIVATE_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

/** A comma-separated list, or a boolean: true trusts the private ranges. */
function parseProxyList(value: string) {
  const { data: isEnabled } = z.stringbool().safeParse(value);
  if (isEnabled === undefined) {
    return value.split(',').map(entry => entry.trim());
  }
  return isEnabled ? PRIVATE_RANGES : [];
}

const proxies = z
  .string()
  .transform(parseProxyList)
  .pipe(
    z.array(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(PRIVATE_RANGES)],
        "List your proxies' addresses or ranges, like 10.0.0.0/8",
      ),
    ),
  );

const settingsSchema = z.object({
  DATABASE_URL: z
    .string(DATABASE_HINT)
    .regex(/^postgres(ql)?:\/\//, DATABASE_HINT)
    // A socket's address has no host: postgres://user@/lotlight?host=/run/postgresql
    .refine(
      address => URL.canParse(address.replace('@/', '@socket/')),
      "Percent-encode the password's punctuation, like %23 for #",
    ),
  // Each of the two job runners holds one for LISTEN.
  DATABASE_CONNECTIONS: z.coerce.number().int().min(5).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(3000),
  PUBLIC_URL: webAddress.optional(),
  TRUST_PROXY: proxies.optional(),
  PHOTO_DIR: z.string().default('photos'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),

  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'Use an smtp:// or smtps:// address' })
    .optional(),
  MAIL_FROM: z.string().optional(),

  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  GOOGLE_ISSUER: webAddress.default('https://accounts.google.com'),

  AI_BASE_URL: webAddress.optional(),
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z.string().optional(),

  LEAD_SMTP_HOST: z.string().optional(),
  LEAD_SMTP_PORT: port.optional(),
  LEAD_MAIL_DOMAIN: z.string().toLowerCase().optional(),
  LEAD_TLS_CERT: z.string().optional(),
  LEAD_TLS_KEY: z.string().optional(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

const NEEDS: [keyof Settings, keyof Settings][] = [
  ['SMTP_URL', 'MAIL_FROM'],
  ['SMTP_URL', 'PUBLIC_URL'],
  ['GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET'],
  ['GOOGLE_CLIENT_SECRET', 'GOOGLE_CLIENT_ID'],
  ['GOOGLE_CLIENT_ID', 'PUBLIC_URL'],
  ['AI_BASE_URL', 'AI_MODEL'],
  ['LEAD_SMTP_PORT', 'LEAD_MAIL_DOMAIN'],
  ['LEAD_TLS_CERT', 'LEAD_TLS_KEY'],
  ['LEAD_TLS_KEY', 'LEAD_TLS_CERT'],
];

export function readSettings(environment: Environment): Settings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) {
    throw refusalFromZod(error);
  }
  const unmet = NEEDS.filter(
    ([name, needed]) => data[name] !== undefined && data[needed] === undefined,
  ).map(([name, needed]) => `${name} also needs ${needed}`);
  if (unmet.length > 0) {
    throw new Refusal('invalid', unmet.join('; '));
  }
  return data;
}
