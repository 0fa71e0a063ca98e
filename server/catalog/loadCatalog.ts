import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import type { PoolClient } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import release from '../data/vpic.json';
import { serverPath } from '../paths';

const TABLES = ['vin_schemas', 'vin_schema_spans'];

/**
 * Replaces the VIN tables unless they hold this release's data. Other instances
 * keep reading the old rows until the commit. After a failure the caller must
 * close the connection, which rolls back.
 */
export async function loadCatalog(client: PoolClient) {
  const loaded = await client.query(
    'select from vin_release where checksum = $1',
    [release.checksum],
  );
  if (loaded.rowCount) {
    return;
  }
  await client.query('begin; delete from vin_release');
  for (const table of TABLES) {
    await client.query(`delete from ${table}`);
    await pipeline(
      createReadStream(serverPath('data', `${table}.csv.gz`)),
      createGunzip(),
      client.query(copyFrom(`copy ${table} from stdin (format csv, header)`)),
    );
    await client.query(`analyze ${table}`);
  }
  await client.query('insert into vin_release values ($1)', [release.checksum]);
  await client.query('commit');
}
