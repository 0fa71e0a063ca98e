import { createTransport } from 'nodemailer';
import { LOOPBACK } from '../../dev/listen';
import { intakeAddresses, intakeKey } from '../../server/intake/keys';

/** Sends leads to a member's dealership as a listing site would. */
export async function intakeOf(server, member) {
  const { settings } = server.context;
  const key = await intakeKey(server.db, member.dealership.id);
  const post = (body, type = 'application/xml') =>
    server.anonymous.post(`/intake/${key}`, body, { 'content-type': type });
  const transport = createTransport({
    host: LOOPBACK,
    port: server.leadSmtpPort ?? settings.LEAD_SMTP_PORT,
  });

  return {
    key,
    post,
    send: async (body, type?) => (await post(body, type)).body.leadIds,
    mail: parts =>
      transport.sendMail({
        from: 'Wheels Market <leads@wheels.example>',
        to: intakeAddresses(settings, key).email,
        subject: 'Your listing',
        ...parts,
      }),
  };
}
