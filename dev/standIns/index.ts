import { startAi } from './ai';
import { startGoogle } from './google';
import { startMailbox } from './mailbox';

/** Local mail, Google and AI, and the settings that point a server at them. */
export async function startStandIns(googleAccounts?: { email: string }[]) {
  const mailbox = await startMailbox();
  const ai = await startAi();
  const google = await startGoogle(googleAccounts);
  return {
    ai,
    google,
    mailbox,
    settings: { ...mailbox.settings, ...ai.settings, ...google.settings },
    close: () => Promise.all([mailbox.close(), ai.close(), google.close()]),
  };
}
