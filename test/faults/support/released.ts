import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { serverPath } from '../../../server/paths';
import { filesIn } from './contents';

/** A backup made by the first release, what its API answered, and the released migrations' checksums. */
export const RELEASED = path.join(__dirname, '../released');
export const ANSWERS = path.join(RELEASED, 'answers.json');
export const CHECKSUMS = path.join(RELEASED, 'migrations.json');

export const readJson = async file => JSON.parse(await readFile(file, 'utf8'));

export const migrationChecksums = async () =>
  Object.entries(await filesIn(serverPath('migrations'))).sort();
