import { eventually } from './eventually';

/** Does `act`, and gives the text of the mail that it makes the server send to `address`. */
export async function mailCausedBy(mailbox, address, act) {
  const seen = mailbox.messages.length;
  await act();
  return eventually(() => {
    const mail = mailbox.messages.slice(seen).find(({ to }) => to === address);
    if (!mail) {
      throw new Error(`No mail to ${address}`);
    }
    return mail.text;
  });
}

export const codeIn = text => /^\d+$/m.exec(text)[0];

export const linkIn = text => new URL(/^http\S+$/m.exec(text)[0]);
