import { Refusal } from '@lotlight/domain/errors';

export function explainUnreachable(error: NodeJS.ErrnoException): never {
  throw new Refusal(
    'unavailable',
    `Can't reach PostgreSQL (${error.message || error.code}): start it, or set DATABASE_URL, like postgres://user:password@localhost:5432/lotlight`,
  );
}
