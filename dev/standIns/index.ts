import { startAi } from './ai';
import { startMailbox } from './mailbox';

/** Local mail, Google and AI, and the settings that point a server at them. */
export async function startStandIns() {
  const mailbox = await startMailbox();
  const ai = await startAi();
  return {
    ai,
    mailbox,
    settings: { ...mailbox.settings, ...ai.settings },
    close: () => Promise.all([mailbox.close(), ai.close()]),
  };
}
