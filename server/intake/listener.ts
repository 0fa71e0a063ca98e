import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { SMTPServer, type SMTPServerDataStream } from 'smtp-server';
import { Refusal, type ErrorCode } from '@lotlight/domain/errors';
import { LIMITS } from '@lotlight/domain/limits';
import type { Context } from '../context';
import { dealershipWithKey } from './keys';
import { receiveMessage } from './receive';

// Anything else is temporary (451), so the sender keeps the mail and retries.
const FINAL_REPLIES: Partial<Record<ErrorCode, number>> = {
  not_found: 550,
  too_large: 552,
  invalid: 554,
};

async function collect(stream: SMTPServerDataStream) {
  const chunks: Buffer[] = [];
  for await (const chunk of stream) {
    if (!stream.sizeExceeded) {
      chunks.push(chunk);
    }
  }
  if (stream.sizeExceeded) {
    throw new Refusal('too_large', 'The message is too large');
  }
  return Buffer.concat(chunks);
}

/** Takes mail for <key>@LEAD_MAIL_DOMAIN, if LEAD_SMTP_PORT is set. It sends none on. */
export async function startLeadListener({ settings, db, log }: Context) {
  const { LEAD_SMTP_PORT, LEAD_MAIL_DOMAIN, LEAD_TLS_CERT, LEAD_TLS_KEY } =
    settings;
  if (LEAD_SMTP_PORT === undefined) {
    return undefined;
  }
  const tls =
    LEAD_TLS_CERT && LEAD_TLS_KEY
      ? {
          cert: await readFile(LEAD_TLS_CERT),
          key: await readFile(LEAD_TLS_KEY),
        }
      : undefined;

  async function dealershipAt(address: string) {
    const [key = '', domain] = address.toLowerCase().split('@');
    const id =
      domain === LEAD_MAIL_DOMAIN && (await dealershipWithKey(db, key));
    if (!id) {
      throw new Refusal('not_found', 'No such mailbox');
    }
    return id;
  }

  function toReply(err: unknown) {
    if (err instanceof Refusal) {
      const responseCode = FINAL_REPLIES[err.code] ?? 451;
      return Object.assign(new Error(err.message), { responseCode });
    }
    log.error({ err }, 'lead mail deferred');
    return Object.assign(new Error('Try again later'), { responseCode: 451 });
  }

  const answer = (
    done: (error?: Error) => void,
    work: () => Promise<unknown>,
  ) =>
    work().then(
      () => done(),
      error => done(toReply(error)),
    );

  const smtp = new SMTPServer({
    ...tls,
    name: LEAD_MAIL_DOMAIN,
    // Without a certificate the library would offer its own, whose key is public.
    disabledCommands: tls ? ['AUTH'] : ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    size: LIMITS.mailBytes,
    maxClients: LIMITS.mailConnections,
    closeTimeout: 3_000,
    onRcptTo: ({ address }, _, done) =>
      answer(done, () => dealershipAt(address)),
    onData: (stream, { envelope }, done) =>
      answer(done, async () => {
        const mail = await collect(stream);
        for (const { address } of envelope.rcptTo) {
          const dealershipId = await dealershipAt(address);
          const leadIds = await receiveMessage(
            db,
            dealershipId,
            mail,
            'message/rfc822',
          );
          log.info({ dealershipId, leadIds }, 'lead mail');
        }
      }),
  });
  // A sender who never finishes would hold one of the connections for good.
  smtp.server.on('connection', socket => {
    const deadline = setTimeout(
      () => socket.destroy(),
      LIMITS.requestSeconds * 1_000,
    );
    socket.once('close', () => clearTimeout(deadline));
    // STARTTLS removes the socket's listeners, and the timer must not delay exit.
    deadline.unref();
  });
  smtp.on('error', err => log.warn({ err }, 'lead mail connection failed'));
  await once(
    smtp.listen(LEAD_SMTP_PORT, settings.LEAD_SMTP_HOST ?? settings.HOST),
    'listening',
  );

  return { close: () => new Promise<void>(resolve => smtp.close(resolve)) };
}
