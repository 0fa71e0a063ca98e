import { selectVehicles } from '../../vehicles/read';
import { applyImport, openFor, previewImport } from '../importStock';
import { csv, sourceOf } from './files';

/** An owner's client that can also import: rows by heading, or a file's text. */
export async function addImporter(server, dealershipFields?) {
  const { db } = server;
  const dealership = await server.addDealership(dealershipFields);
  const owner = await server.addMember('owner', { dealership });
  const importer = { dealership, userId: owner.user.id };
  const open = rows =>
    openFor(db, dealership, sourceOf(Array.isArray(rows) ? csv(rows) : rows));
  return {
    ...owner,
    preview: async rows => previewImport(db, await open(rows), importer),
    import: async (rows, onProgress?) =>
      applyImport(db, await open(rows), { ...importer, onProgress }),
    cars: () =>
      selectVehicles(db, dealership.id)
        .orderBy('stockNumber')
        .orderBy('year')
        .execute(),
  };
}

export const counts = ({ added, updated, unchanged, skipped }) => [
  added,
  updated,
  unchanged,
  skipped.length,
];
