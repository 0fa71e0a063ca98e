import { Readable } from 'node:stream';
import { parseOrRefuse } from '@lotlight/domain/errors';
import { idSchema } from '@lotlight/domain/fields';
import { Command } from 'commander';
import { z } from 'zod';
import { adminAction } from '../admin/action';
import { getDealership } from '../dealerships/queries';
import { startExport } from './startExport';

export const exportCommand = new Command('export')
  .description("Print a dealership's vehicles as CSV")
  .requiredOption('--dealership <id>', "the dealership's id")
  .action(
    adminAction(async ({ db }, command) => {
      const options = parseOrRefuse(
        z.object({ dealership: idSchema }),
        command.opts(),
      );
      const dealership = await getDealership(db, options.dealership);
      const pieces = await startExport(db, dealership, null, 'vehicles');
      const csv = (await Readable.from(pieces).toArray()).join('');
      // Printing adds the last line feed back.
      return { json: { csv }, text: csv.slice(0, -1) };
    }),
  );
