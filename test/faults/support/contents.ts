import { hash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

/** Each file under a folder, by its relative path, with a hash of its bytes. */
export async function filesIn(folder) {
  const files = {};
  for (const entry of await readdir(folder, {
    recursive: true,
    withFileTypes: true,
  })) {
    if (entry.isFile()) {
      const file = path.join(entry.parentPath, entry.name);
      files[path.relative(folder, file)] = hash('sha256', await readFile(file));
    }
  }
  return files;
}

/** The files that the cars point at. */
export async function expectedPhotoFiles(db) {
  const cars = await db
    .selectFrom('vehicles')
    .select(['id', 'dealershipId', 'photoIds'])
    .execute();
  return cars
    .flatMap(car =>
      car.photoIds.map(id => path.join(car.dealershipId, car.id, id)),
    )
    .flatMap(stem => [`${stem}.full.jpg`, `${stem}.thumb.jpg`])
    .sort();
}

/** Every row and sequence of the product's own data, by table. */
export async function rowsIn({ pool }) {
  const { rows: tables } = await pool.query(
    `select relname as name from pg_class where relnamespace = 'public'::regnamespace and relkind = 'r'
     and relname !~ '^(vin_|vehicle_moves|lead_moves|job_workers)'`,
  );
  const contents = {
    sequences: (
      await pool.query(
        "select sequencename, last_value from pg_sequences where schemaname = 'public' order by 1",
      )
    ).rows,
  };
  for (const { name } of tables) {
    contents[name] = (
      await pool.query(`select t::text from ${name} t order by 1`)
    ).rows;
  }
  return contents;
}
