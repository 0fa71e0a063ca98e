import { createTransport, type Transporter } from 'nodemailer';
import { Refusal } from '@lotlight/domain/errors';
import { LIMITS } from '@lotlight/domain/limits';
import type { Context } from '../context';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

async function withSmtp(
  { settings, log }: Context,
  operation: (transport: Transporter) => Promise<unknown>,
) {
  if (!settings.SMTP_URL) {
    throw new Refusal(
      'unavailable',
      "This server isn't set up to send email (SMTP_URL)",
    );
  }
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: LIMITS.smtpConnectSeconds * 1_000,
    greetingTimeout: LIMITS.smtpConnectSeconds * 1_000,
    socketTimeout: LIMITS.smtpIdleSeconds * 1_000,
  });
  try {
    await operation(transport);
  } catch (err) {
    log.error({ err }, 'mail not sent');
    throw new Refusal(
      'unavailable',
      "The email couldn't be sent. Try again in a moment",
    );
  }
}

export const sendMail = (context: Context, mail: Mail) =>
  withSmtp(context, transport =>
    transport.sendMail({ ...mail, from: context.settings.MAIL_FROM }),
  );

/** Fails as sending would if mail is down, and sends nothing. */
export const checkMail = (context: Context) =>
  withSmtp(context, transport => transport.verify());
