import type { Command } from 'commander';
import { openContext, type Context } from '../context';
import { createLog } from '../log';
import { readSettings } from '../settings';

/** What a command prints with `--json`, and without. */
export interface Outcome {
  json: unknown;
  text: string;
}

export const printOutcome = (command: Command, { json, text }: Outcome) =>
  console.log(command.optsWithGlobals().json ? JSON.stringify(json) : text);

/** Wraps a command's work for `.action()`; read its input from `command.opts()` and `command.args`. */
export const adminAction = (
  work: (context: Context, command: Command) => Promise<Outcome>,
) =>
  async function (this: Command) {
    const context = await openContext(
      readSettings(process.env),
      createLog('error', process.stderr),
    );
    try {
      printOutcome(this, await work(context, this));
    } finally {
      await context.close();
    }
  };
