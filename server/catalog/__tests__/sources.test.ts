import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { zipSync } from 'fflate';
import { runAdmin } from '../../../test/support/processes';
import { serverForTests } from '../../../test/support/testServer';
import { prepareDatabase } from '../../db/prepare';
import { replaceBuilds } from '../queries';
import { readEpaFile } from '../readEpaFile';
import { EPA_CSV } from './epaFile';
import { DURANGO, SCION, vinOf } from './vins';

const server = serverForTests();
let owner;
beforeEach(async () => {
  owner = await server.addMember('owner');
  await replaceBuilds(server.db, readEpaFile(Buffer.from(EPA_CSV)));
});

const optionsOf = async (vin, member = owner) =>
  (await member.get(`/vin/${vin}/specs`)).body.options;

describe("the EPA's file", () => {
  async function loadEpa(content) {
    const file = path.join(server.environment.PHOTO_DIR, 'vehicles');
    await writeFile(file, content);
    return runAdmin(server.environment, [
      'catalog',
      'load-epa',
      file,
      '--json',
    ]);
  }

  it('loads zipped, and settles what the engine leaves one answer for', async () => {
    await replaceBuilds(server.db, []);
    const { stdout } = await loadEpa(
      zipSync({ 'vehicles.csv': new Uint8Array(Buffer.from(EPA_CSV)) }),
    );
    expect(JSON.parse(stdout)).toEqual({ loaded: 7 });
    const [{ specs }] = await optionsOf(DURANGO);
    expect(specs).toMatchObject({
      transmission: '8-Speed Automatic',
      drive: 'AWD',
    });
  });

  it('offers choices where several remain', async () => {
    const [scion] = await optionsOf(SCION);
    expect(scion.specs).toMatchObject({ transmission: null, drive: 'FWD' });
    expect(scion.choices).toEqual({
      transmission: ['4-Speed Automatic', '5-Speed Manual'],
    });
    const [infiniti] = await optionsOf('5N1AL0MM9EC526377');
    expect(infiniti.specs).toMatchObject({
      engine: '3.5L V6',
      transmission: 'CVT',
      drive: null,
    });
    expect(infiniti.choices).toEqual({ drive: ['FWD', 'AWD'] });
  });

  it('keeps the loaded data when given another file', async () => {
    const { code, stderr } = await loadEpa('vin,year\n1,2019\n');
    expect(code).not.toBe(0);
    expect(stderr).toMatch(/lacks the columns make, model/);
    expect((await optionsOf(DURANGO))[0].specs.drive).toBe('AWD');
  });
});

describe("a dealership's earlier cars", () => {
  const earlierDurango = (specs, serial = '100001') =>
    owner.addVehicle({
      vin: vinOf('1C4RDJDG', 'KC', serial),
      model: 'Durango',
      trim: 'GT Plus',
      specs,
    });

  it('add their trim and seats, overrule nothing, and stay private', async () => {
    await earlierDurango({ seats: 7, engine: 'V8' });
    const options = await optionsOf(DURANGO);
    expect(options.map(({ trim }) => trim)).toEqual(['GT Plus', 'GT']);
    expect(options[0].specs).toMatchObject({ seats: 7, engine: '3.6L V6' });
    expect(await optionsOf(DURANGO, await server.addMember())).toMatchObject([
      { trim: 'GT', specs: { seats: null } },
    ]);
  });

  it('become choices when they differ, and do not count once removed', async () => {
    const mistake = await earlierDurango({ seats: 6 });
    await earlierDurango({ seats: 7 }, '100002');
    const [{ specs, choices }] = await optionsOf(DURANGO);
    expect(specs.seats).toBeNull();
    expect(choices.seats.sort()).toEqual([6, 7]);

    await owner.delete(`/vehicles/${mistake.id}`);
    expect((await optionsOf(DURANGO))[0].specs.seats).toBe(7);
  });

  it('say nothing of another model year', async () => {
    await earlierDurango({ seats: 7 });
    expect(
      (await optionsOf(vinOf('1C4RDJDG', 'LC')))[0].specs.seats,
    ).toBeNull();
  });

  it('do not settle a gearbox that the VIN leaves open', async () => {
    const specs = { transmission: '5-Speed Manual' };
    await owner.addVehicle({
      vin: vinOf('JTKDE167', '80'),
      model: 'tC',
      specs,
    });
    expect((await optionsOf(SCION))[0].specs.transmission).toBeNull();
  });

  it('identify a car that the tables lack', async () => {
    await owner.addVehicle({
      vin: vinOf('AAAZZZAB', 'KU'),
      make: 'Audi',
      model: 'A1',
      specs: { doors: 2 },
    });
    const { body } = await owner.get(
      `/vin/${vinOf('AAAZZZAB', 'KU', '100002')}/specs`,
    );
    expect(body).toMatchObject({
      make: 'Audi',
      options: [{ model: 'A1', specs: { doors: 2 } }],
    });
  });
});

it('replaces older VIN tables once when two instances start together', async () => {
  const { pool } = server.context;
  const count = async () =>
    (await pool.query('select count(*) from vin_schema_spans')).rows[0].count;
  const complete = await count();
  await pool.query(
    "update vin_release set checksum = 'older'; delete from vin_schema_spans where wmi = '1C4'",
  );
  await Promise.all([
    prepareDatabase(server.context),
    prepareDatabase(server.context),
  ]);
  expect(await count()).toBe(complete);
});
