import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runAdmin } from '../../../test/support/processes';
import { serverForTests } from '../../../test/support/testServer';
import { DURANGO } from './files';
import { addImporter } from './lot';

const server = serverForTests();
let owner, folder;

beforeEach(async () => {
  owner = await addImporter(server);
  folder = await mkdtemp(path.join(tmpdir(), 'lotlight-import-'));
});
afterEach(() => rm(folder, { recursive: true }));

const vehicles = (...args) =>
  runAdmin(server.environment, [
    'vehicles',
    ...args,
    '--dealership',
    owner.dealership.id,
  ]);

async function importText(text, ...options) {
  const file = path.join(folder, 'stock.csv');
  await writeFile(file, text);
  return vehicles('import', file, ...options);
}

test('an operator tries a file, imports it and exports the lot', async () => {
  const text = `VIN,Price,Stock Date\n${DURANGO},"$19,500",01/02/2024`;

  expect(JSON.parse((await importText(text, '--json')).stdout)).toMatchObject({
    added: 0,
    updated: 0,
    unchanged: 0,
    skipped: [{ row: 2, reason: expect.stringContaining('ambiguous') }],
  });
  const dryRun = await importText(
    text,
    '--date-order',
    'day-first',
    '--dry-run',
  );
  expect(dryRun.stdout).toContain('nothing saved: 1 added');
  expect(await owner.cars()).toEqual([]);

  await importText(text, '--date-order', 'day-first');
  expect((await vehicles('export')).stdout).toMatch(
    /Durango,,19500\.00,0,2024-02-01,.*\r\n$/,
  );
});

test('a file without a header fails with its cause', async () => {
  expect(await importText(`${DURANGO},19500`, '--json')).toEqual({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining('no header row'),
  });
});
