import type { Generated } from 'kysely';
import type { Choices } from './fields';
import type { Report } from './report';
import type { StockFile } from './stockFile';

export type ImportOutcome = Pick<StockFile, 'columns' | 'obstacle'> & {
  report: Report;
};

export interface ImportTables {
  imports: {
    id: Generated<string>;
    dealershipId: string;
    userId: string;
    fileName: string;
    status: 'reading' | 'ready' | 'importing' | 'done' | 'failed';
    turn: Generated<number>;
    choices: Generated<Choices>;
    progress: Generated<number>;
    outcome: ImportOutcome | null;
    failure: string | null;
    createdAt: Generated<string>;
    updatedAt: Generated<string>;
  };
  importPieces: { importId: string; start: number; bytes: Buffer };
  importLayouts: { dealershipId: string; signature: string; choices: Choices };
}
