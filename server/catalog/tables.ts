import type { JSONColumnType } from 'kysely';
import type { Build } from './decoder/builds';
import type { Pattern } from './decoder/patterns';

export interface CatalogTables {
  vinSchemas: { id: number; patterns: JSONColumnType<Pattern[]> };
  vinSchemaSpans: {
    wmi: string;
    schemaId: number;
    firstYear: number;
    lastYear: number | null;
  };
  epaBuilds: { make: string; year: number; builds: JSONColumnType<Build[]> };
}
