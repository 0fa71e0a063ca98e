import type { Db } from '../db/connect';
import { getDealership } from '../dealerships/queries';
import { applyImport, openFor, previewImport } from './importStock';
import { dropPieces, loadPieces } from './pieces';
import { findActiveUpload, updateActiveUpload, type Turn } from './turn';

/** Previews or imports the upload of `turn`, by its status, and saves the outcome. */
export async function processUpload(
  db: Db,
  turn: Turn,
  onProgress: (fraction: number) => void,
) {
  const upload = await findActiveUpload(db, turn);
  if (!upload) {
    return;
  }
  const dealership = await getDealership(db, upload.dealershipId);
  const importer = { dealership, userId: upload.userId, onProgress };
  const file = await openFor(db, dealership, () => loadPieces(db, turn.id), {
    choices: upload.choices,
    // From the first preview on, the upload has all of its choices.
    recalls: !upload.outcome,
  });
  const { columns, obstacle, choices } = file;

  if (upload.status === 'reading') {
    const report = await previewImport(db, file, importer);
    await updateActiveUpload(db, turn, {
      status: 'ready',
      choices,
      outcome: { columns, obstacle, report },
    });
    return;
  }
  await applyImport(db, file, importer, async (trx, report) => {
    await updateActiveUpload(trx, turn, {
      status: 'done',
      outcome: { columns: [], obstacle, report },
    });
    await dropPieces(trx, turn.id);
  });
}
