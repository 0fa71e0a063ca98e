import { rm, writeFile } from 'node:fs/promises';
import { createBackup } from '../../server/backup/backup';
import { exitWithCause } from '../../server/exit';
import { startTestServer } from '../support/testServer';
import {
  ANSWERS,
  CHECKSUMS,
  migrationChecksums,
  readJson,
  RELEASED,
} from './support/released';
import { addTradingDealership, answersAt } from './support/trade';

const writeJson = (file, value) =>
  writeFile(file, `${JSON.stringify(value, null, 2)}\n`);

async function storeFirstRelease() {
  const server = await startTestServer();
  try {
    const { owner, paths } = await addTradingDealership(server);
    await rm(RELEASED, { recursive: true, force: true });
    await createBackup(server.context, RELEASED);
    await writeJson(CHECKSUMS, {});
    await writeJson(ANSWERS, {
      userId: owner.user.id,
      dealershipId: owner.dealership.id,
      answers: await answersAt(owner, paths),
    });
  } finally {
    await server.close();
  }
}

/** Marks new migrations as released. With --first-release, starts the record afresh. */
async function freezeMigrations() {
  if (process.argv.includes('--first-release')) {
    await storeFirstRelease();
  }
  const checksums = await migrationChecksums();
  await writeJson(CHECKSUMS, {
    ...Object.fromEntries(checksums),
    ...(await readJson(CHECKSUMS)),
  });
  console.log(`${checksums.length} migrations are frozen.`);
}

freezeMigrations().catch(exitWithCause);
