import { z } from 'zod';
import { permissionsSchema, roleSchema } from './access';
import {
  emailSchema,
  idSchema,
  isStorable,
  requiredText,
  text,
  timestampSchema,
} from './fields';
import { LIMITS } from './limits';

export const APP_SCHEME = 'com.lotlight.app';

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  providers: z.array(z.enum(['password', 'google'])),
  /** Whether new leads are announced to this user by mail. */
  leadAlerts: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const newUserSchema = z.object({
  email: emailSchema,
  name: requiredText('Enter a name'),
});
export type NewUser = z.infer<typeof newUserSchema>;

export const userChangesSchema = userSchema.pick({ leadAlerts: true });

export const distanceUnitSchema = z.enum(['mi', 'km'], 'Choose mi or km');
export type DistanceUnit = z.infer<typeof distanceUnitSchema>;

export const dealershipSchema = z.object({
  id: idSchema,
  name: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  distanceUnit: distanceUnitSchema,
  aiConsent: z
    .object({ acceptedBy: idSchema, acceptedAt: timestampSchema })
    .nullable(),
});
export type Dealership = z.infer<typeof dealershipSchema>;

export const membershipSchema = z.object({
  dealership: dealershipSchema,
  role: roleSchema,
  permissions: permissionsSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

const typedPasswordSchema = z
  .string('Enter your password')
  .max(
    LIMITS.longestPassword,
    `Use at most ${LIMITS.longestPassword} characters`,
  )
  .refine(isStorable, 'Remove the unreadable character');

export const newPasswordSchema = typedPasswordSchema.min(
  LIMITS.shortestPassword,
  `Use at least ${LIMITS.shortestPassword} characters`,
);

export const loginSchema = z.object({
  email: emailSchema,
  password: typedPasswordSchema.min(1, 'Enter your password'),
});

export const sessionSchema = z.object({
  sessionToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const refreshSchema = z.object({ refreshToken: text() });

const mailedCodeSchema = requiredText('Enter the code from the email');

export const forgotPasswordSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z.object({
  email: emailSchema,
  code: mailedCodeSchema,
  password: newPasswordSchema,
});

export const changePasswordSchema = z.object({
  currentPassword: typedPasswordSchema.min(1, 'Enter your current password'),
  password: newPasswordSchema,
});

export const googleStartSchema = z.object({
  /** base64url(SHA-256(verifier)) */
  challenge: z.base64url().length(43),
  returnTo: text(500),
});

/** The `error` that the browser carries back to the app in place of a `code`. */
export const GOOGLE_FAILURES = [
  'cancelled',
  'unknown_account',
  'unavailable',
  'failed',
] as const;
export type GoogleFailure = (typeof GOOGLE_FAILURES)[number];

export const googleExchangeSchema = z.object({
  code: text(),
  verifier: text(128),
  /** The mailed code, when the browser came back with `confirm=1`. */
  confirmation: mailedCodeSchema.optional(),
});
