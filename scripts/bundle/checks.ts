import { readdirSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export interface Bundle {
  scriptBytes: number;
  bytecodeBytes: number;
  /** From the source map, relative to the project. */
  sources: string[];
  autolinked: string[];
}

const LARGEST_SCRIPT_BYTES = 4_500_000;
const NOT_FOR_PHONES =
  /^(dev|test|server|bench|scripts)\/|^(?!node_modules\/).*__tests__\//;
const PACKAGE = /^.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

export const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

/** A bundled package with native code crashes at its first use unless it is linked. */
function unlinkedPackages({ sources, autolinked }: Bundle, root: string) {
  const folders = new Map<string, string>();
  for (const source of sources) {
    const [folder, name] = PACKAGE.exec(source) ?? [];
    if (
      folder &&
      name &&
      name !== 'react-native' &&
      !autolinked.includes(name)
    ) {
      folders.set(name, path.join(root, folder));
    }
  }
  return [...folders]
    .filter(([, folder]) =>
      readdirSync(folder).some(file => file.endsWith('.podspec')),
    )
    .map(([name]) => name);
}

/** Everything that makes a bundle unfit for release. */
export function faultsOf(bundle: Bundle, root: string): string[] {
  const { sources, scriptBytes } = bundle;
  return [
    ...(sources.includes('index.js')
      ? []
      : ['the source map does not list index.js']),
    ...sources
      .filter(source => NOT_FOR_PHONES.test(source))
      .map(source => `${source} must not ship`),
    ...unlinkedPackages(bundle, root).map(
      name => `autolinking does not find ${name}`,
    ),
    ...(scriptBytes < LARGEST_SCRIPT_BYTES
      ? []
      : [`its JavaScript must stay under ${megabytes(LARGEST_SCRIPT_BYTES)}`]),
  ];
}
