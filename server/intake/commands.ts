import { Command } from 'commander';
import { z } from 'zod';
import { parseOrRefuse } from '@lotlight/domain/errors';
import { idSchema } from '@lotlight/domain/fields';
import { adminAction } from '../admin/action';
import { getDealership } from '../dealerships/queries';
import { intakeAddresses, intakeKey, replaceIntakeKey } from './keys';

const optionsSchema = z.object({
  dealership: idSchema,
  rotate: z.boolean().optional(),
});

export const intakeKeyCommand = new Command('intake-key')
  .description(
    'Show the key and addresses at which a dealership receives leads',
  )
  .requiredOption('--dealership <id>', "the dealership's id")
  .option('--rotate', 'replace the key; the old one stops working at once')
  .action(
    adminAction(async ({ db, settings }, command) => {
      const { dealership, rotate } = parseOrRefuse(
        optionsSchema,
        command.opts(),
      );
      const { id } = await getDealership(db, dealership);
      const key = await (rotate
        ? replaceIntakeKey(db, id, null)
        : intakeKey(db, id));
      const { email, url } = intakeAddresses(settings, key);
      return {
        json: { key },
        text: [key, email, url].filter(Boolean).join('\n'),
      };
    }),
  );
