import type { Db } from '../db/connect';

/** Small enough for the driver to handle one without holding up other requests. */
const PIECE_BYTES = 256 * 1024;

export async function savePieces(trx: Db, importId: string, file: Buffer) {
  for (let start = 0; start < file.length; start += PIECE_BYTES) {
    const bytes = file.subarray(start, start + PIECE_BYTES);
    await trx
      .insertInto('importPieces')
      .values({ importId, start, bytes })
      .execute();
  }
}

export async function loadPieces(db: Db, importId: string) {
  const pieces: Buffer[] = [];
  for (;;) {
    const piece = await db
      .selectFrom('importPieces')
      .select('bytes')
      .where('importId', '=', importId)
      .where('start', '=', pieces.length * PIECE_BYTES)
      .executeTakeFirst();
    if (!piece) {
      return Buffer.concat(pieces);
    }
    pieces.push(piece.bytes);
  }
}

export async function dropPieces(trx: Db, importId: string) {
  await trx
    .deleteFrom('importPieces')
    .where('importId', '=', importId)
    .execute();
}
