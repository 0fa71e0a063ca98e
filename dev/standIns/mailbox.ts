import { createServer } from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../server/mail/sendMail';
import { listen, LOOPBACK } from '../listen';

const asPage = (messages: Mail[]) =>
  messages
    .toReversed()
    .map(({ to, subject, text }) => `To: ${to}\nSubject: ${subject}\n\n${text}`)
    .join(`\n${'─'.repeat(72)}\n`) || 'No mail yet. Reload to check again.';

/** Takes the server's mail over SMTP and shows it at `url` (as JSON at /messages). */
export async function startMailbox(smtpPort = 0) {
  const messages: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        messages.push(
          ...envelope.rcptTo.map(({ address }) => ({
            to: address,
            subject,
            text,
          })),
        );
        done();
      }, done);
    },
  });
  // A sender that is stopped halfway resets its connection.
  smtp.on('error', () => {});
  const viewer = createServer((request, response) => {
    response.setHeader('content-type', 'text/plain; charset=utf-8');
    response.end(
      request.url === '/messages' ? JSON.stringify(messages) : asPage(messages),
    );
  });

  return {
    messages,
    url: `http://${LOOPBACK}:${await listen(viewer)}`,
    settings: {
      SMTP_URL: `smtp://${LOOPBACK}:${await listen(smtp.server, smtpPort)}`,
      MAIL_FROM: 'Lotlight <lotlight@lotlight.test>',
    },
    async close() {
      viewer.close().closeAllConnections();
      await new Promise<void>(resolve => smtp.close(resolve));
    },
  };
}
