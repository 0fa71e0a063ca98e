// A font that a native project omits falls back to the system font without an error.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fonts } from '../../src/constants/theme';

const ROOT = path.join(__dirname, '../..');
const FONT_FILES = Object.values(fonts).map(family => `fonts/${family}.ttf`);

const readProjectFile = file => readFileSync(path.join(ROOT, file), 'utf8');

it.each(FONT_FILES)('includes %s in the Android assets', fontFile => {
  const [, assetDirectory] = /assets\.srcDir "(.+)"/.exec(
    readProjectFile('android/app/build.gradle'),
  );
  const fontPath = path.join(ROOT, 'android/app', assetDirectory, fontFile);
  expect(existsSync(fontPath)).toBe(true);
});

it.each(FONT_FILES)('registers %s in Info.plist', fontFile => {
  expect(readProjectFile('ios/Lotlight/Info.plist')).toContain(
    `<string>${fontFile}</string>`,
  );
});
