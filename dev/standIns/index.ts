import { startMailbox } from './mailbox';

/** Local mail, Google and AI, and the settings that point a server at them. */
export async function startStandIns() {
  const mailbox = await startMailbox();
  return {
    mailbox,
    settings: { ...mailbox.settings },
    close: () => Promise.all([mailbox.close()]),
  };
}
