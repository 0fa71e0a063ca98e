import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { Database } from 'node-sqlite3-wasm';
import Papa from 'papaparse';
import { readVpic } from './readVpic';
import { wmiTable } from './wmiTable';

const inProject = (file: string) => path.join(__dirname, '../..', file);

const writeJson = (file: string, value: unknown) =>
  writeFileSync(inProject(file), `${JSON.stringify(value, null, 2)}\n`);

function derive(file: string) {
  const database = new Database(file, { readOnly: true });
  let vpic;
  try {
    vpic = readVpic(database);
  } finally {
    database.close();
  }

  const tables = {
    vin_schemas: [...vpic.schemas].map(([id, patterns]) => ({
      id,
      patterns: JSON.stringify(patterns),
    })),
    vin_schema_spans: vpic.spans,
  };
  const checksum = createHash('sha256');
  for (const [name, rows] of Object.entries(tables)) {
    const csv = Papa.unparse<object>(rows, { newline: '\n' });
    checksum.update(csv);
    writeFileSync(
      inProject(`server/data/${name}.csv.gz`),
      gzipSync(csv, { level: 9 }),
    );
  }
  writeJson('server/data/vpic.json', {
    source:
      'NHTSA Product Information Catalog and Vehicle Listing (vPIC), a work of the US government',
    lastEdited: vpic.lastEdited,
    checksum: checksum.digest('hex'),
  });
  writeJson('domain/wmiTable.json', wmiTable(vpic));
  console.log(`Derived ${vpic.schemas.size} schemas of ${vpic.lastEdited}.`);
}

const [sqliteFile] = process.argv.slice(2);
if (sqliteFile) {
  derive(sqliteFile);
} else {
  console.error('Usage: npm run vin:derive -- VPIC_SQLITE_FILE');
  process.exitCode = 1;
}
