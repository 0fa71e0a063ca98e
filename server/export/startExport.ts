import type { Dealership } from '@lotlight/domain/account';
import type { Db } from '../db/connect';
import { logAccess } from '../dealerships/accessLog';
import { leadsCsv } from './leads';
import { salesCsv, vehiclesCsv } from './vehicles';

export const EXPORT_KINDS = ['vehicles', 'sales', 'leads'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

const SHEETS = { vehicles: vehiclesCsv, sales: salesCsv, leads: leadsCsv };

/** Records the export in the access log, then gives its text piece by piece. */
export async function startExport(
  db: Db,
  dealership: Dealership,
  userId: string | null,
  kind: ExportKind,
) {
  await logAccess(db, {
    dealershipId: dealership.id,
    userId,
    event: 'export',
    detail: `Exported ${kind}`,
  });
  return SHEETS[kind](db, dealership);
}
