import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PREVIEW_CONFIG_FILE } from '../../../dev/previewConfig';
import { buildOfficeAssets } from '../../../scripts/officeAssets';
import {
  createTemplateDatabase,
  dropTemplateDatabase,
} from '../../support/database';

/** Builds the app for the browser and migrates a database, once for all journeys. */
export default async function prepare() {
  const { build } = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'lotlight-preview-'));
  process.env.PREVIEW_BUILD = outDir;
  await build({
    configFile: PREVIEW_CONFIG_FILE,
    logLevel: 'error',
    build: { outDir },
  });
  await buildOfficeAssets();
  await createTemplateDatabase();
  return async () => {
    await dropTemplateDatabase();
    await rm(outDir, { recursive: true });
  };
}
