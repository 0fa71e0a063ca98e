import { sql } from 'kysely';
import { vinEnding } from '../../../test/support/cars';
import { eventually } from '../../../test/support/eventually';
import { addOfficeOwner } from '../../../test/support/office';
import { serverForTests } from '../../../test/support/testServer';
import { picture } from '../../photos/__tests__/pictures';
import { importJob } from '../job';
import { pruneUploads } from '../uploads';
import { DURANGO } from './files';

const FILE = `VIN,Cost,Our number\n${DURANGO},15000,19500`;

const server = serverForTests();
let owner, office, base;

beforeEach(async () => {
  ({ owner, office, base } = await addOfficeOwner(server));
  await office.get(`${base}/import`);
});

function sendFile(
  path,
  name,
  content,
  headers = { 'csrf-token': office.csrfToken },
) {
  const form = new FormData();
  form.set('file', new Blob([content]), name);
  return office.send('POST', base + path, form, headers);
}

async function settled(path) {
  await eventually(async () =>
    expect((await office.get(`${path}/progress`)).body.isWorking).toBe(false),
  );
  return (await office.get(path)).body.replace(/\s+/g, ' ');
}

async function preview(content, name = 'stock.csv') {
  const { path } = (await sendFile('/import', name, content)).body;
  return { path, id: path.split('/').at(-1), page: await settled(path) };
}

const lot = async () => (await owner.get('/vehicles')).body.items;

const piecesOf = id =>
  server.db
    .selectFrom('importPieces')
    .select('start')
    .where('importId', '=', id)
    .execute();

test('a correction is previewed before anything is imported, and an old page starts nothing', async () => {
  const { path } = await preview(FILE);
  await office.post(path, { turn: 1, confirm: 'yes', column2: 'price' });
  expect(await settled(path)).toContain('$19,500');
  await office.post(path, { turn: 1, confirm: 'yes' });
  await settled(path);
  expect(await lot()).toEqual([]);

  await office.post(path, { turn: 2, confirm: 'yes' });
  expect(await settled(path)).toContain('Import finished');
  expect(await lot()).toMatchObject([{ priceCents: 1_950_000 }]);
});

test('a job that runs again leaves the report as it is, and the file is not kept', async () => {
  const { path, id } = await preview(FILE);
  await office.post(path, { turn: 1, confirm: 'yes' });
  await settled(path);
  await importJob.run(server.context, { id, turn: 2 });
  expect(await settled(path)).toContain('<dt>Added</dt> <dd>1</dd>');
  expect(await piecesOf(id)).toEqual([]);
});

test('a car that a colleague adds during the import fails it whole, and it can be tried again', async () => {
  const { path } = await preview(`${FILE}\n${vinEnding(1)},1,1`);
  const car = await owner.addVehicle();
  await server.db.transaction().execute(async trx => {
    await trx
      .updateTable('vehicles')
      .set({ vin: DURANGO })
      .where('id', '=', car.id)
      .execute();
    await office.post(path, { turn: 1, confirm: 'yes' });
    await eventually(async () => {
      const waiting =
        await sql`select from pg_stat_activity where datname = current_database() and wait_event = 'transactionid' and query like '%into "vehicles"%'`.execute(
          server.db,
        );
      expect(waiting.rows).toHaveLength(1);
    });
  });
  expect(await settled(path)).toContain('Try again');
  expect(await lot()).toHaveLength(1);
  expect(server.logLines.join()).toContain('vehicles_vin');
  expect(server.logLines.join()).not.toContain(DURANGO);

  await office.post(path, { turn: 2 });
  expect(await settled(path)).toContain('Import 1 car');
});

test("a file's text stays text on the page and in the report", async () => {
  const { path, page } = await preview(
    `VIN,<x-head>,Price\n${DURANGO},<x-cell>,<x-price>1`,
    '<x-name>.csv',
  );
  expect(page).not.toContain('<x-');
  expect(new Set(page.match(/(?<=&lt;x-)\w+/g))).toEqual(
    new Set(['name', 'head', 'cell', 'price']),
  );
  expect((await office.get(`${path}/report.csv`)).body).toContain(
    '2,Skipped,"Price: ""<x-price>1""',
  );
});

test("another dealership's owner can neither see nor confirm an upload", async () => {
  const { id, path } = await preview(FILE);
  const other = await addOfficeOwner(server);
  const theirs = `${other.base}/import/${id}`;
  for (const rest of ['', '/progress', '/report.csv']) {
    expect((await other.office.get(theirs + rest)).status).toBe(404);
  }
  await other.office.get(`${other.base}/import`);
  expect(
    (await other.office.post(theirs, { turn: 1, confirm: 'yes' })).status,
  ).toBe(404);
  expect(await settled(path)).toContain('Import 1 car');
});

test("an upload without the page's token is refused", async () => {
  expect(
    (await sendFile('/import', 'stock.csv', FILE, {})).body.path,
  ).toBeUndefined();
  expect((await office.get(`${base}/import`)).body).toContain('No imports yet');
});

test('a file that was never imported is deleted after a day', async () => {
  const [old, recent] = [await preview(FILE), await preview(FILE)];
  await sql`update imports set updated_at = now() - interval '25 hours' where id = ${old.id}`.execute(
    server.db,
  );
  await pruneUploads(server.db);
  expect([await piecesOf(old.id), await piecesOf(recent.id)]).toEqual([
    [],
    [{ start: 0 }],
  ]);
});

test('a picture goes to the longest stock number in its name, at this dealership only', async () => {
  const cars = [
    await owner.addVehicle({ stockNumber: '100' }),
    await owner.addVehicle({ stockNumber: '100-1' }),
  ];
  await (await server.addMember('owner')).addVehicle({ stockNumber: '200' });
  const drop = async name =>
    sendFile('/import/pictures', name, await picture().toBuffer());

  expect((await drop('200.jpg')).status).toBe(404);
  expect((await drop('1000.jpg')).status).toBe(404);
  await drop('100-1 (2).JPG');

  const photoCount = async ({ id }) =>
    (await owner.get(`/vehicles/${id}`)).body.photoPaths.length;
  expect(await Promise.all(cars.map(photoCount))).toEqual([0, 1]);
});
