import { Command } from 'commander';
import { createBackupCommand, restoreBackupCommand } from '../backup/commands';
import { loadEpaCommand } from '../catalog/commands';
import { addDealershipCommand } from '../dealerships/commands';
import { exportCommand } from '../export/commands';
import { importCommand } from '../import/commands';
import { intakeKeyCommand } from '../intake/commands';
import {
  addUserCommand,
  eraseUserCommand,
  grantCommand,
  revokeCommand,
  setPasswordCommand,
} from '../staff/commands';

const GROUPS: [name: string, description: string, commands: Command[]][] = [
  [
    'dealership',
    'Add dealerships and show their lead keys',
    [addDealershipCommand, intakeKeyCommand],
  ],
  [
    'user',
    'Add and erase users, and set passwords',
    [addUserCommand, setPasswordCommand, eraseUserCommand],
  ],
  [
    'member',
    'Grant and revoke access to a dealership',
    [grantCommand, revokeCommand],
  ],
  ['vehicles', 'Import and export a lot', [importCommand, exportCommand]],
  ['catalog', 'Extend the VIN tables', [loadEpaCommand]],
  [
    'backup',
    'Back up and restore everything',
    [createBackupCommand, restoreBackupCommand],
  ],
];

export const program = new Command('admin')
  .description("Lotlight's commands for operators. They need DATABASE_URL.")
  .option('--json', 'print one JSON value and nothing else');

for (const [name, description, commands] of GROUPS) {
  const group = program.command(name).description(description);
  commands.forEach(command => group.addCommand(command));
}
