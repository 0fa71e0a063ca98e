import { Refusal } from '@lotlight/domain/errors';

// Lost connections, exhausted resources, shutdowns, and a primary turned standby.
const OUTAGE_CODE =
  /^(08|53|57|25006|25P03|ECONN|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)/;
// pg gives these no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout (exceeded|expired)|Query read timeout|Client .* not queryable)/;

/** Whether the same request may well succeed later. */
export const isOutage = ({ code, message }: NodeJS.ErrnoException) =>
  OUTAGE_CODE.test(String(code)) || OUTAGE_MESSAGE.test(message);

export function explainUnreachable(error: NodeJS.ErrnoException): never {
  throw new Refusal(
    'unavailable',
    `Can't reach PostgreSQL (${error.message || error.code}): start it, or set DATABASE_URL, like postgres://user:password@localhost:5432/lotlight`,
  );
}
