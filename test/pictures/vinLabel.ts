import bwipjs from 'bwip-js/node';
import sharp from 'sharp';

export const SYMBOLOGIES = ['code39', 'datamatrix', 'qrcode'] as const;

const FRAME = { width: 1080, height: 1920 };
/** Labels are drawn at this many pixels a module, then shrunk. */
const DRAWN_MODULE = { code39: 4, datamatrix: 12, qrcode: 12 };

const STRAIGHT_ON = {
  symbology: 'code39' as (typeof SYMBOLOGIES)[number],
  /** At 1 a thin bar is 2.6 pixels wide, and a square module 7.8. */
  zoom: 1,
  degrees: 0,
  /** Shear, as from looking at the label from one side. */
  slant: 0,
  /** The Gaussian's sigma, in pixels. */
  blur: 0.5,
  /** How much the camera then sharpens, which puts halos round edges. */
  sharpening: 0,
  /** Off-centre, from -1 to 1 of the room that the frame leaves. */
  right: 0,
  down: 0,
  /** The most that sensor noise changes a pixel by. */
  noise: 6,
};

export type Shot = Partial<typeof STRAIGHT_ON>;

const SMALL_PRINT =
  'GVWR 6500 LB GAWR FRONT 3200 LB REAR 3900 LB THIS VEHICLE CONFORMS TO ALL ' +
  'APPLICABLE FEDERAL MOTOR VEHICLE SAFETY STANDARDS IN EFFECT ON THE DATE OF ' +
  'MANUFACTURE SHOWN ABOVE';

/** A door-jamb sticker: the code between lines of small print. */
async function drawLabel(text: string, { symbology }: typeof STRAIGHT_ON) {
  const module = DRAWN_MODULE[symbology];
  const code = await bwipjs.toBuffer({
    bcid: symbology,
    text,
    ...(symbology === 'code39'
      ? { scale: module, height: 10 }
      : { scale: module / 2 }),
  });
  const size = await sharp(code).metadata();
  const width = Math.max(size.width + 100, 800);
  const height = size.height + 330;
  const lines = [50, 90, 130, height - 108, height - 68, height - 28].map(
    (y, index) =>
      `<text x="30" y="${y}">${SMALL_PRINT.slice(index * 17)}</text>`,
  );
  const paper = `<svg width="${width}" height="${height}" font-size="30" font-family="sans-serif" font-weight="bold">
    <rect width="100%" height="100%" fill="#ccc"/>${lines.join('')}</svg>`;
  return sharp(Buffer.from(paper))
    .composite([{ input: code }])
    .png()
    .toBuffer();
}

/** Dims the picture towards its bottom and adds repeatable noise. */
function addLightAndNoise(pixels: Buffer, noise: number) {
  const lit = new Uint8ClampedArray(pixels.length);
  let seed = 1;
  for (let at = 0; at < pixels.length; at++) {
    seed = (seed * 48271) % 2147483647;
    const light = 0.9 - (0.3 * at) / pixels.length;
    lit[at] = 30 + pixels[at]! * light + (seed / 1073741824 - 1) * noise;
  }
  return lit;
}

/** What a phone held upright sees of a label: grey pixels, one byte each. */
export async function shootLabel(text: string, given: Shot = {}) {
  const shot = { ...STRAIGHT_ON, ...given };
  const background = '#444';
  const scale = 0.65 * shot.zoom;
  const cos = Math.cos((shot.degrees * Math.PI) / 180) * scale;
  const sin = Math.sin((shot.degrees * Math.PI) / 180) * scale;
  const { data: input, info } = await sharp(await drawLabel(text, shot))
    .affine([cos, cos * shot.slant - sin, sin, sin * shot.slant + cos], {
      background,
    })
    .png({ compressionLevel: 0 })
    .toBuffer({ resolveWithObject: true });
  const left = Math.round(((FRAME.width - info.width) * (1 + shot.right)) / 2);
  const top = Math.round(((FRAME.height - info.height) * (1 + shot.down)) / 2);
  const scene = await sharp({ create: { ...FRAME, channels: 3, background } })
    .composite([{ input, left, top }])
    .extractChannel('green')
    .raw()
    .toBuffer();
  const raw = { ...FRAME, channels: 1 } as const;
  const pixels = await sharp(scene, { raw })
    .blur({ sigma: shot.blur, precision: 'float', minAmplitude: 0.02 })
    .sharpen({ sigma: 2, m1: shot.sharpening, m2: shot.sharpening, y2: 30 })
    .extractChannel(0)
    .raw()
    .toBuffer();
  return { pixels: addLightAndNoise(pixels, shot.noise), ...raw };
}

/** The same, as a PNG. */
export async function labelPicture(text: string, shot: Shot = {}) {
  const { pixels, ...raw } = await shootLabel(text, shot);
  return sharp(pixels, { raw }).png().toBuffer();
}
