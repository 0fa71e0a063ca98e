import type { CookieSerializeOptions } from '@fastify/cookie';
import type { Settings } from '../settings';

/** Lax, so that the cookies come along on the way back from Google or from a mail. */
export const cookieOptions = ({
  PUBLIC_URL,
}: Settings): CookieSerializeOptions => ({
  path: '/office',
  httpOnly: true,
  sameSite: 'lax',
  secure: PUBLIC_URL?.startsWith('https:') ? true : 'auto',
});
