import type { Db } from '../db/connect';

/** Small enough for the driver to handle one without holding up other requests. */
const PIECE_BYTES = 96 * 1024;

export async function savePieces(trx: Db, importId: string, file: Buffer) {
  for (let start = 0; start < file.length; start += PIECE_BYTES) {
    const bytes = file.subarray(start, start + PIECE_BYTES);
    await trx
      .insertInto('importPieces')
      .values({ importId, start, bytes })
      .execute();
  }
}

export async function* loadPieces(db: Db, importId: string) {
  const pieces = db.selectFrom('importPieces').where('importId', '=', importId);
  for (const { start } of await pieces
    .select('start')
    .orderBy('start')
    .execute()) {
    const { bytes } = await pieces
      .select('bytes')
      .where('start', '=', start)
      .executeTakeFirstOrThrow();
    yield bytes;
  }
}

export async function dropPieces(trx: Db, importId: string) {
  await trx
    .deleteFrom('importPieces')
    .where('importId', '=', importId)
    .execute();
}
