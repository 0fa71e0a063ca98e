import closeWithGrace from 'close-with-grace';
import { LIMITS } from '@lotlight/domain/limits';
import { openContext } from './context';
import { exitWithCause } from './exit';
import { readSettings } from './settings';
import { startServer } from './start';

async function main() {
  const context = await openContext(readSettings(process.env));
  const server = await startServer(context);
  closeWithGrace(
    { delay: LIMITS.drainSeconds * 1_000, logger: false },
    async ({ err, signal }) => {
      context.log[err ? 'fatal' : 'info']({ err, signal }, 'stopping');
      await server.close();
    },
  );
}

main().catch(exitWithCause);
