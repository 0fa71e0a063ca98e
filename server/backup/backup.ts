import { execFile } from 'node:child_process';
import { access, mkdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { Refusal } from '@lotlight/domain/errors';
import type { Context } from '../context';
import { isMissing } from '../photos/files';
import type { Settings } from '../settings';
import { copyNewFiles } from './copyFiles';
import { whileBackingUp } from './lock';

// The server loads the VIN tables itself. Moves name transactions of this cluster alone.
const LEFT_EMPTY = [
  'vin_release',
  'vin_schemas',
  'vin_schema_spans',
  'vehicle_moves',
  'lead_moves',
];

// Not read with URL, which refuses a socket's address for having no host.
const PASSWORD = /(?<=^\w+:\/\/[^:/]*):([^/]*)(?=@)/;

const dumpIn = (folder: string) => path.resolve(folder, 'database.dump');
const photosIn = (folder: string) => path.resolve(folder, 'photos');

/** Runs one of PostgreSQL's programs, keeping the password out of the process list. */
async function runOnDatabase(
  { DATABASE_URL }: Settings,
  program: string,
  args: string[],
) {
  const password = PASSWORD.exec(DATABASE_URL)?.[1];
  const url = DATABASE_URL.replace(PASSWORD, '');
  const env = {
    ...process.env,
    ...(password && { PGPASSWORD: decodeURIComponent(password) }),
  };
  try {
    await promisify(execFile)(
      program,
      ['--no-password', `--dbname=${url}`, ...args],
      { env },
    );
  } catch (error) {
    throw isMissing(error)
      ? new Refusal(
          'unavailable',
          `Install PostgreSQL's ${program} and put it on the PATH`,
        )
      : error;
  }
}

/** Catches a PHOTO_DIR that is unset or unmounted, which would make a backup without photos. */
async function checkPhotoFolder({ db, settings }: Context) {
  const lots = await db
    .selectFrom('vehicles')
    .select('dealershipId')
    .distinct()
    .where(sql<boolean>`photo_ids <> '{}'`)
    .execute();
  for (const { dealershipId } of lots) {
    const folder = path.resolve(settings.PHOTO_DIR, dealershipId);
    await access(folder).catch(() => {
      throw new Refusal('not_found', `No photos at ${folder}: check PHOTO_DIR`);
    });
  }
}

/** Safe while servers run. An older backup in `folder` stays whole until the new one is. */
export async function createBackup(context: Context, folder: string) {
  const { settings, pool } = context;
  const unfinished = `${dumpIn(folder)}.unfinished`;
  await checkPhotoFolder(context);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await whileBackingUp(pool, async () => {
    await runOnDatabase(settings, 'pg_dump', [
      '--format=custom',
      `--file=${unfinished}`,
      ...LEFT_EMPTY.map(table => `--exclude-table-data=${table}`),
    ]);
    // After the dump, because a photo's files are written before its car points at them.
    await copyNewFiles(settings.PHOTO_DIR, photosIn(folder));
  });
  await rename(unfinished, dumpIn(folder));
}

/** Needs an empty database: in any other, it fails and changes no row. */
export async function restoreBackup(settings: Settings, folder: string) {
  await access(dumpIn(folder));
  await copyNewFiles(photosIn(folder), settings.PHOTO_DIR);
  await runOnDatabase(settings, 'pg_restore', [
    '--single-transaction',
    '--no-owner',
    '--no-privileges',
    dumpIn(folder),
  ]);
  await runOnDatabase(settings, 'psql', ['--no-psqlrc', '--command=analyze']);
}
