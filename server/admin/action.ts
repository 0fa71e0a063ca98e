import type { Command } from 'commander';
import { openContext, type Context } from '../context';
import { createLog } from '../log';
import { readSettings } from '../settings';

/** What a command prints with `--json`, and without. */
export interface Outcome {
  json: unknown;
  text: string;
}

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
      const { json, text } = await work(context, this);
      console.log(this.optsWithGlobals().json ? JSON.stringify(json) : text);
    } finally {
      await context.close();
    }
  };
