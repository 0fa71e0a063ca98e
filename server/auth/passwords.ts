import { hash, verify } from '@node-rs/argon2';

// OWASP's recommendation for argon2id, which is the library's default variant.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they encode an accent.
const normalized = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string) =>
  hash(normalized(password), COST);

/** Takes as long without a hash as with one, so timing names no account. */
export async function matchesHash(
  stored: string | null | undefined,
  password: string,
) {
  if (stored) {
    return verify(stored, normalized(password));
  }
  await hashPassword(password);
  return false;
}
