import { vinCheckDigit } from '@lotlight/domain/vin';
import fc from 'fast-check';
import { shootLabel, SYMBOLOGIES } from '../../../../test/pictures/vinLabel';
import { greyFrame } from '../../device';
import { readVin } from '../readVin';

const VIN = '1C4RDJDG2KC812376';

async function read(text, shot = {}) {
  const { pixels, ...size } = await shootLabel(text, shot);
  return readVin(greyFrame(pixels, size, 'G'));
}

const between = (least, most) =>
  fc.nat(100).map(step => least + ((most - least) * step) / 100);

const anyVin = fc
  .stringMatching(/^[1-5J][A-HJ-NPR-Z0-9]{10}\d{6}$/)
  .map(vin => vin.slice(0, 8) + vinCheckDigit(vin) + vin.slice(9));

const carelessShot = fc.record({
  zoom: between(0.85, 1.1),
  degrees: between(0, 360),
  slant: between(-0.15, 0.15),
  blur: between(0.5, 1.4),
  sharpening: between(0, 1),
  right: between(-1, 1),
  down: between(-1, 1),
});

describe.each(SYMBOLOGIES)('%s', symbology => {
  it.each([0, 90, 180])('is read when turned by %d degrees', async degrees => {
    expect(await read(VIN, { symbology, degrees })).toBe(VIN);
  });

  it('is read from 9 in 10 tilted, blurred, off-centre frames, and never misread', async () => {
    const shots = fc.sample(fc.tuple(anyVin, carelessShot), {
      numRuns: 10,
      unbiased: true,
    });
    let misses = 0;
    for (const [vin, shot] of shots) {
      const found = await read(vin, { ...shot, symbology });
      expect([vin, null]).toContain(found);
      misses += found ? 0 : 1;
    }
    expect(misses).toBeLessThanOrEqual(1);
  });
});

it('drops the I that marks an imported car', async () => {
  expect(await read('IJHLRD77874C026456')).toBe('JHLRD77874C026456');
});

it('finds the VIN among a label’s other fields', async () => {
  expect(await read(`${VIN},2019,PXR,C5`, { symbology: 'qrcode' })).toBe(VIN);
});

it('reads a Data Matrix marked in white on black', async () => {
  const { pixels, ...size } = await shootLabel(VIN, {
    symbology: 'datamatrix',
    degrees: 20,
  });
  const negative = pixels.map(value => 255 - value);
  expect(await readVin(greyFrame(negative, size, 'G'))).toBe(VIN);
});

it.each(['RGBA', 'XBGR'])('reads %s pixels in padded rows', async layout => {
  const { pixels, width, height } = await shootLabel(VIN, { degrees: 10 });
  const rowBytes = width * 4 + 32;
  const bytes = new Uint8Array(rowBytes * height);
  const green = layout.indexOf('G');
  pixels.forEach((value, at) => {
    const x = at % width;
    bytes[((at - x) / width) * rowBytes + x * 4 + green] = value;
  });
  expect(await readVin(greyFrame(bytes, { width, height }, layout))).toBe(VIN);
});

it.each(['1C4RDJDG3KC812376', 'TIRE-235-65R18'])(
  'finds no VIN in %s',
  async text => {
    expect(await read(text)).toBeNull();
  },
);

it('finds nothing in noise, whatever its size', async () => {
  const side = fc.integer({ min: 1, max: 80 });
  await fc.assert(
    fc.asyncProperty(
      side,
      side,
      fc.uint8Array({ minLength: 1, maxLength: 300, size: 'max' }),
      async (width, height, noise) => {
        const bytes = new Uint8Array(width * height).map(
          (_, at) => noise[at % noise.length],
        );
        expect(
          await readVin(greyFrame(bytes, { width, height }, 'G')),
        ).toBeNull();
      },
    ),
    { numRuns: 20 },
  );
});
