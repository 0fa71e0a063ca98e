import { createTransport } from 'nodemailer';
import { Refusal } from '@lotlight/domain/errors';
import type { Context } from '../context';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export async function sendMail({ settings, log }: Context, mail: Mail) {
  if (!settings.SMTP_URL) {
    throw new Refusal(
      'unavailable',
      "This server isn't set up to send email (SMTP_URL)",
    );
  }
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: 5_000,
    greetingTimeout: 5_000,
    socketTimeout: 15_000,
  });
  try {
    await transport.sendMail({ ...mail, from: settings.MAIL_FROM });
  } catch (err) {
    log.error({ err }, 'mail not sent');
    throw new Refusal(
      'unavailable',
      "The email couldn't be sent. Try again in a moment",
    );
  }
}
