import { build } from 'esbuild';
import { exitWithCause } from '../server/exit';
import { dependencies } from '../server/package.json';
import { serverPath } from '../server/paths';
import { buildOfficeAssets } from './officeAssets';

async function buildServer() {
  await buildOfficeAssets();
  await build({
    entryPoints: {
      main: serverPath('main.ts'),
      admin: serverPath('admin/main.ts'),
      importThread: serverPath('import/importThread.ts'),
    },
    outdir: serverPath('dist'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    // domain/ is TypeScript, so it goes into the bundle; other packages stay installed.
    external: [
      '@lotlight/server',
      './importThread',
      ...Object.keys(dependencies).filter(name => name !== '@lotlight/domain'),
    ],
    logLevel: 'info',
  });
}

buildServer().catch(exitWithCause);
