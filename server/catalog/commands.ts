import { readFile } from 'node:fs/promises';
import { Command } from 'commander';
import { groupDigits } from '@lotlight/domain/numbers';
import { adminAction } from '../admin/action';
import { replaceBuilds } from './queries';
import { readEpaFile } from './readEpaFile';

export const loadEpaCommand = new Command('load-epa')
  .description("Add transmissions and drives from the EPA's fuel economy data")
  .argument('<file>', "fueleconomy.gov's vehicles.csv, zipped or not")
  .action(
    adminAction(async ({ db }, { args: [file = ''] }) => {
      const builds = readEpaFile(await readFile(file));
      await replaceBuilds(db, builds);
      return {
        json: { loaded: builds.length },
        text: `Loaded ${groupDigits(builds.length)} vehicles.`,
      };
    }),
  );
