import * as oidc from 'openid-client';
import { z } from 'zod';
import { emailSchema, text } from '@lotlight/domain/fields';
import { LIMITS } from '@lotlight/domain/limits';
import type { Settings } from '../../settings';

export const CALLBACK_PATH = '/auth/google/callback';

/** The secrets that tie Google's answer to our request. */
export interface Checks {
  state: string;
  nonce: string;
  verifier: string;
}

const identitySchema = z
  .object({
    sub: text(255),
    email: emailSchema,
    email_verified: z.boolean().optional(),
    hd: z.string().optional(),
  })
  .transform(({ sub, email, email_verified, hd }) => ({
    sub,
    email,
    // Anywhere else, "verified" only says who held the mailbox when the account was made.
    isVouched:
      email_verified === true && (email.endsWith('@gmail.com') || Boolean(hd)),
  }));
export type GoogleIdentity = z.infer<typeof identitySchema>;

export type GoogleProvider = NonNullable<ReturnType<typeof googleProvider>>;

/** Nothing on a server that is not set up for Google. */
export function googleProvider(settings: Settings) {
  const { GOOGLE_CLIENT_ID: clientId, GOOGLE_CLIENT_SECRET: secret } = settings;
  if (!clientId) {
    return undefined;
  }
  const issuer = new URL(settings.GOOGLE_ISSUER);
  const callback = `${settings.PUBLIC_URL}${CALLBACK_PATH}`;
  const execute = [
    oidc.enableNonRepudiationChecks,
    ...(issuer.protocol === 'http:' ? [oidc.allowInsecureRequests] : []),
  ];

  // Found on first use, so that the server starts while Google is unreachable.
  let discovered: oidc.Configuration | undefined;
  const configuration = async () =>
    (discovered ??= await oidc.discovery(issuer, clientId, secret, undefined, {
      execute,
      timeout: LIMITS.googleRequestSeconds,
    }));

  return {
    async signInUrl({ state, nonce, verifier }: Checks) {
      return oidc.buildAuthorizationUrl(await configuration(), {
        redirect_uri: callback,
        scope: 'openid email',
        // Shop tablets are shared, so never assume the last account.
        prompt: 'select_account',
        state,
        nonce,
        code_challenge: await oidc.calculatePKCECodeChallenge(verifier),
        code_challenge_method: 'S256',
      }).href;
    },

    async identityFrom(
      answer: Record<string, string>,
      checks: Checks,
    ): Promise<GoogleIdentity> {
      const tokens = await oidc.authorizationCodeGrant(
        await configuration(),
        new URL(`${callback}?${new URLSearchParams(answer)}`),
        {
          expectedState: checks.state,
          expectedNonce: checks.nonce,
          pkceCodeVerifier: checks.verifier,
        },
      );
      return identitySchema.parse(tokens.claims());
    },
  };
}
