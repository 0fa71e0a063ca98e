import type { Db } from '../db/connect';
import { getDealership } from '../dealerships/queries';
import { applyImport, openFor, previewImport } from './importStock';
import { dropPieces, loadPieces } from './pieces';
import { findActiveUpload, updateActiveUpload, type Attempt } from './attempt';

/** Previews or imports the upload of `attempt`, by its status, and saves the outcome. */
export async function processUpload(
  db: Db,
  attempt: Attempt,
  onProgress: (fraction: number) => void,
) {
  const upload = await findActiveUpload(db, attempt);
  if (!upload) {
    return;
  }
  const dealership = await getDealership(db, upload.dealershipId);
  const importer = { dealership, userId: upload.userId, onProgress };
  const file = await openFor(db, dealership, () => loadPieces(db, attempt.id), {
    choices: upload.choices,
    // From the first preview on, the upload has all of its choices.
    recalls: !upload.outcome,
  });
  const { columns, obstacle, choices } = file;

  if (upload.status === 'reading') {
    const report = await previewImport(db, file, importer);
    await updateActiveUpload(db, attempt, {
      status: 'ready',
      choices,
      outcome: { columns, obstacle, report },
    });
    return;
  }
  await applyImport(db, file, importer, async (trx, report) => {
    await updateActiveUpload(trx, attempt, {
      status: 'done',
      outcome: { columns: [], obstacle, report },
    });
    await dropPieces(trx, attempt.id);
  });
}
