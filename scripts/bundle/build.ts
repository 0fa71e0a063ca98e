import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import type { Bundle, Platform } from './checks';

export const ROOT = path.join(__dirname, '../..');

const HERMES_FOLDERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

/** The same compiler that Gradle uses. Its package has no `bin` entry. */
const HERMESC = path.join(
  ROOT,
  `node_modules/hermes-compiler/hermesc/${HERMES_FOLDERS[process.platform]}/hermesc`,
);

const reactNative = (...args: string[]) =>
  execFileSync('npx', ['react-native', ...args], {
    cwd: ROOT,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

/** The packages whose native code CocoaPods or Gradle would build. */
function autolinked(platform: Platform) {
  const { dependencies }: AutolinkingConfig = JSON.parse(reactNative('config'));
  return Object.keys(dependencies).filter(
    name => dependencies[name]?.platforms[platform],
  );
}

/** Makes a release bundle under build/ with Metro, and compiles it with Hermes. */
export function buildBundle(platform: Platform, metroArgs: string[]): Bundle {
  const folder = path.join(ROOT, 'build', platform);
  const script = path.join(folder, 'index.bundle');
  mkdirSync(folder, { recursive: true });

  reactNative(
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    `--platform=${platform}`,
    `--bundle-output=${script}`,
    `--sourcemap-output=${script}.map`,
    `--assets-dest=${folder}`,
    ...metroArgs,
  );
  execFileSync(
    HERMESC,
    ['-O', '-w', '-emit-binary', `-out=${script}.hbc`, script],
    { stdio: 'inherit' },
  );

  const map: { sources: string[] } = JSON.parse(
    readFileSync(`${script}.map`, 'utf8'),
  );
  return {
    scriptBytes: statSync(script).size,
    bytecodeBytes: statSync(`${script}.hbc`).size,
    sources: map.sources.map(source => path.relative(ROOT, source)),
    autolinked: autolinked(platform),
  };
}
