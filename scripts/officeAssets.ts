import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ASSET_DIR } from '../server/office/assets';
import { ICONS } from '../server/office/icons';
import { serverPath } from '../server/paths';
import * as theme from '../src/constants/theme';

const OFFICE_SOURCES = serverPath('office', 'assets');
const FONTS = serverPath('../src/assets/fonts');
const APP_ICON = serverPath('../assets/icon.svg');

const rem = (points: number) => `${points / 16}rem`;
const px = (points: number) => `${points}px`;
const family = (name: string) => `"${name}", system-ui`;

const variables = <T>(
  prefix: string,
  tokens: Record<string, T>,
  write: (value: T) => string,
) =>
  Object.entries(tokens).map(
    ([name, value]) =>
      `--${prefix}-${name.replace(/[A-Z]/g, '-$&').toLowerCase()}: ${write(value)};`,
  );

const themeRules = () => [
  ':root {',
  ...variables('color', theme.colors, String),
  ...variables('space', theme.space, px),
  ...variables('radius', theme.radii, px),
  ...variables('size', theme.sizes, px),
  ...variables('opacity', theme.opacities, String),
  ...variables('shadow', theme.shadows, String),
  ...variables('font', theme.fonts, family),
  ...variables('tracking', theme.typography, face => px(face.letterSpacing)),
  ...variables(
    'type',
    theme.typography,
    face =>
      `${rem(face.fontSize)}/${rem(face.lineHeight)} ${family(face.fontFamily)}`,
  ),
  '}',
  ...Object.values(theme.fonts).map(
    name =>
      `@font-face { font-family: "${name}"; src: url(${name}.ttf); font-display: swap; }`,
  ),
  ...Object.entries(theme.tones).map(
    ([name, { ink, tint }]) =>
      `.tone-${name} { --ink: ${ink}; --tint: ${tint}; }`,
  ),
];

async function iconRule(name: string) {
  const svg = await readFile(
    require.resolve(`lucide-static/icons/${name}.svg`),
    'base64',
  );
  return `.icon-${name} { --icon: url("data:image/svg+xml;base64,${svg}"); }`;
}

/** Writes what /office/assets serves: the app's theme as one style sheet, its fonts and its icon. */
export async function buildOfficeAssets() {
  const isSheet = (file: string) => file.endsWith('.css');
  await cp(FONTS, ASSET_DIR, { recursive: true });
  await cp(APP_ICON, path.join(ASSET_DIR, 'icon.svg'));
  await cp(OFFICE_SOURCES, ASSET_DIR, {
    recursive: true,
    filter: file => !isSheet(file),
  });

  const sheets = (await readdir(OFFICE_SOURCES)).filter(isSheet).sort();
  const rules = await Promise.all([
    ...themeRules(),
    ...ICONS.map(iconRule),
    ...sheets.map(file => readFile(path.join(OFFICE_SOURCES, file), 'utf8')),
  ]);
  await writeFile(path.join(ASSET_DIR, 'office.css'), rules.join('\n'));
}
