// Draws every icon and launch picture from assets/icon.svg, on the theme's colours.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { colors } from '../src/constants/theme';

const ROOT = path.join(__dirname, '..');
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Lotlight/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_MARK_POINTS = 160;

async function write(file: string, content: string | Promise<Buffer>) {
  const target = path.join(ROOT, file);
  await mkdir(path.dirname(target), { recursive: true });
  await writeFile(target, await content);
}

const mark = (side: number) =>
  sharp(path.join(ROOT, 'assets/icon.svg')).resize(side).png();

/** With no alpha channel, which the App Store refuses. */
const tile = (side: number) =>
  mark(side).flatten({ background: colors.page }).toBuffer();

async function roundedTile(side: number) {
  const shape = `<svg width="${side}" height="${side}"><rect width="100%" height="100%" rx="22%"/></svg>`;
  return sharp(await tile(side))
    .composite([{ input: Buffer.from(shape), blend: 'dest-in' }])
    .toBuffer();
}

async function writeAndroid() {
  for (const [density, scale] of Object.entries(DENSITIES)) {
    const folder = `${ANDROID}/mipmap-${density}`;
    // An adaptive icon is 108 dp, of which a launcher may show only the middle 66.
    const edge = 22 * scale;
    const margin = { top: edge, right: edge, bottom: edge, left: edge };
    const foreground = mark(64 * scale).extend({
      ...margin,
      background: 'transparent',
    });
    await write(`${folder}/ic_launcher_foreground.png`, foreground.toBuffer());
    await write(`${folder}/ic_launcher.png`, roundedTile(48 * scale));
  }
  await write(
    `${ANDROID}/values/colors.xml`,
    `<!-- Written by \`npm run icons\`. -->
<resources>
    <color name="page">${colors.page}</color>
    <color name="accent">${colors.accent}</color>
</resources>
`,
  );
}

function describeAsset(name: string, contents: object) {
  const info = { author: 'xcode', version: 1 };
  return write(
    `${IOS}/${name}/Contents.json`,
    `${JSON.stringify({ ...contents, info }, null, 2)}\n`,
  );
}

async function writeIos() {
  const idiom = 'universal';
  await write(`${IOS}/AppIcon.appiconset/icon.png`, tile(1024));
  await describeAsset('AppIcon.appiconset', {
    images: [
      { filename: 'icon.png', idiom, platform: 'ios', size: '1024x1024' },
    ],
  });

  const images = [];
  for (const scale of [2, 3]) {
    const filename = `mark@${scale}x.png`;
    await write(
      `${IOS}/LaunchMark.imageset/${filename}`,
      mark(LAUNCH_MARK_POINTS * scale).toBuffer(),
    );
    images.push({ filename, idiom, scale: `${scale}x` });
  }
  await describeAsset('LaunchMark.imageset', { images });

  const [red, green, blue] = [1, 3, 5].map(
    at => `0x${colors.page.slice(at, at + 2)}`,
  );
  const components = { red, green, blue, alpha: '1.000' };
  await describeAsset('Page.colorset', {
    colors: [{ idiom, color: { 'color-space': 'srgb', components } }],
  });
}

void Promise.all([
  writeAndroid(),
  writeIos(),
  write('src/assets/icon.png', roundedTile(192)),
]);
