import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { freePort, LOOPBACK } from '../../dev/listen';
import { serverPath } from '../../server/paths';
import { eventually } from './eventually';

const SOURCES = { server: 'main.ts', admin: 'admin/main.ts' };

const runSource = (program, args, environment) =>
  spawn(
    process.execPath,
    ['--import', 'tsx', serverPath(SOURCES[program]), ...args],
    {
      env: { PATH: process.env.PATH, ...environment },
    },
  );

export async function runAdmin(
  environment,
  args,
  input = '',
  launch = runSource,
) {
  const child = launch('admin', args, environment);
  child.stdin.end(input);
  const [stdout, stderr, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr, code };
}

/** The server as its own process, once it is healthy. */
export async function spawnServer(environment, launch = runSource) {
  const port = environment.PORT ?? String(await freePort());
  const url = `http://${LOOPBACK}:${port}`;
  const child = launch('server', [], { ...environment, PORT: port });
  const exited = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (output += chunk));
  }
  await eventually(
    async () => child.exitCode ?? (await fetch(`${url}/health`)),
    90_000,
  );
  if (child.exitCode !== null) {
    throw new Error(`The server did not start: ${output}`);
  }
  return {
    url,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [code] = await exited;
      return code;
    },
  };
}
