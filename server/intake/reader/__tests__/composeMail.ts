import { createTransport } from 'nodemailer';

const composer = createTransport({ streamTransport: true, buffer: true });

export async function composeMail(parts) {
  const { message } = await composer.sendMail({
    from: 'Wheels Market <leads@wheels.example>',
    to: 'desk@harbor.example',
    subject: 'Your listing',
    messageId: '<1@wheels.example>',
    date: new Date(0),
    baseBoundary: 'part',
    ...parts,
  });
  return message;
}
