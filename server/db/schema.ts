import type { AuthTables } from '../auth/tables';
import type { CatalogTables } from '../catalog/tables';
import type { DealershipTables } from '../dealerships/tables';
import type { HttpTables } from '../http/tables';
import type { ImportTables } from '../import/tables';
import type { LeadTables } from '../leads/tables';
import type { VehicleTables } from '../vehicles/tables';

export type Tables = AuthTables &
  CatalogTables &
  DealershipTables &
  HttpTables &
  ImportTables &
  LeadTables &
  VehicleTables;
