import { Command } from 'commander';
import { parseOrRefuse } from '@lotlight/domain/errors';
import { adminAction } from '../admin/action';
import { addDealership } from './queries';
import { newDealershipSchema } from './schemas';
import { readTimeZone } from './timeZones';

export const addDealershipCommand = new Command('add')
  .description('Add a dealership')
  .requiredOption('--name <name>', 'its name')
  .requiredOption('--currency <code>', 'an ISO 4217 code, like USD')
  .requiredOption('--time-zone <zone>', 'an IANA name, like America/Chicago')
  .option('--distance-unit <unit>', 'mi or km', 'mi')
  .action(
    adminAction(async ({ db }, command) => {
      const fields = parseOrRefuse(newDealershipSchema, command.opts());
      const timeZone = await readTimeZone(db, fields.timeZone);
      const { id, name } = await addDealership(db, { ...fields, timeZone });
      return { json: { id }, text: `Added ${name} with id ${id}` };
    }),
  );
