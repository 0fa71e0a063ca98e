import { hash, randomBytes } from 'node:crypto';

export const newSecret = () => randomBytes(32).toString('base64url');

/** How a random secret is stored. Passwords need argon2 instead. */
export const digest = (secret: string) => hash('sha256', secret, 'buffer');
