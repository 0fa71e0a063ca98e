import { Command } from 'commander';
import { adminAction, printOutcome } from '../admin/action';
import { readSettings } from '../settings';
import { createBackup, restoreBackup } from './backup';

export const createBackupCommand = new Command('create')
  .description('Save the database and the photos; safe while servers run')
  .argument(
    '<folder>',
    'a new folder, or an earlier backup to bring up to date',
  )
  .action(
    adminAction(async (context, { args: [folder = ''] }) => {
      await createBackup(context, folder);
      return { json: { folder }, text: `Backed up to ${folder}.` };
    }),
  );

// Not an adminAction, which would migrate the empty database first.
export const restoreBackupCommand = new Command('restore')
  .description('Fill an empty database and the photo folder from a backup')
  .argument('<folder>', 'the backup')
  .action(async (folder: string, _options, command: Command) => {
    await restoreBackup(readSettings(process.env), folder);
    printOutcome(command, { json: { folder }, text: `Restored ${folder}.` });
  });
