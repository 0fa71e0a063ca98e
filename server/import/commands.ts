import { createReadStream } from 'node:fs';
import { parseOrRefuse, Refusal } from '@lotlight/domain/errors';
import { idSchema } from '@lotlight/domain/fields';
import { Command } from 'commander';
import { z } from 'zod';
import { adminAction } from '../admin/action';
import { getDealership } from '../dealerships/queries';
import { choicesSchema } from './fields';
import { applyImport, openFor, previewImport } from './importStock';
import { byMessage, type Report } from './report';

const optionsSchema = choicesSchema.extend({
  dealership: idSchema,
  dryRun: z.boolean().default(false),
});

function describe(report: Report, dryRun: boolean) {
  const { added, updated, unchanged, skipped, notes, warnings } = report;
  return [
    `${dryRun ? 'Dry run, nothing saved: ' : ''}${added} added, ${updated} updated, ${unchanged} unchanged, ${skipped.length} skipped`,
    ...warnings,
    ...byMessage(skipped).map(
      ({ rows, message }) => `Skipped row ${rows}: ${message}`,
    ),
    ...byMessage(notes).map(({ rows, message }) => `Row ${rows}: ${message}`),
  ].join('\n');
}

export const importCommand = new Command('import')
  .description('Import a stock list: CSV, TSV or .xlsx')
  .argument('<file>')
  .requiredOption('--dealership <id>', "the dealership's id")
  .option('--dry-run', 'report what would happen, and save nothing')
  .option(
    '--date-order <order>',
    'month-first or day-first, for dates like 01/02/2026',
  )
  .option(
    '--distance-unit <unit>',
    "mi or km: the file's unit, converted to the dealership's",
  )
  .option(
    '--encoding <name>',
    "windows-1252, for a text file that isn't Unicode",
  )
  .action(
    adminAction(async ({ db }, command) => {
      const {
        dealership: id,
        dryRun,
        ...choices
      } = parseOrRefuse(optionsSchema, command.opts());
      const dealership = await getDealership(db, id);
      const source = () => createReadStream(command.args.join());
      const file = await openFor(db, dealership, source, { choices });
      if (file.obstacle) {
        throw new Refusal(
          'invalid',
          `${file.obstacle} Add the column names, or choose the columns once in the office, which remembers them.`,
        );
      }
      const importer = { dealership, userId: null };
      const report = dryRun
        ? await previewImport(db, file, importer)
        : await applyImport(db, file, importer);
      return {
        json: { ...report, shown: undefined },
        text: describe(report, dryRun),
      };
    }),
  );
