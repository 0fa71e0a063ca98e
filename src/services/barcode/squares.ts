import {
  BinaryBitmap,
  DataMatrixReader,
  GlobalHistogramBinarizer,
  QRCodeReader,
  RGBLuminanceSource,
} from '@zxing/library';
import type { Frame } from '../device';
import { textOf } from './attempt';
import { strongestRegions, type Region } from './regions';
import { sampleGrid, type Axis } from './sampling';
import type { Texture } from './texture';

const REGIONS = 3;
const PATCH = 240;
const CORE = 48;
/** A patch's side in region sides. A region may cover only part of its code. */
const MARGINS = [1.6, 2.6];

const qrReader = new QRCodeReader();
const dataMatrixReader = new DataMatrixReader();

function squareOf(frame: Frame, axis: Axis, side: number, samples: number) {
  const step = side / samples;
  return sampleGrid(frame, axis, {
    columns: samples,
    rows: samples,
    columnStep: step,
    rowStep: step,
  });
}

/** Edges a quarter turn apart agree once their angles are multiplied by four. */
function gridAngle(core: Uint8ClampedArray) {
  let cos = 0;
  let sin = 0;
  for (let at = 0; at < core.length - CORE; at++) {
    if (at % CORE < CORE - 1) {
      const fall = core[at + CORE + 1]! - core[at]!;
      const rise = core[at + 1]! - core[at + CORE]!;
      const doubledCos = 2 * fall * rise;
      const doubledSin = fall * fall - rise * rise;
      cos += doubledCos * doubledCos - doubledSin * doubledSin;
      sin += 2 * doubledCos * doubledSin;
    }
  }
  return Math.atan2(sin, cos) / 4;
}

function readPatch(patch: Uint8ClampedArray) {
  const source = new RGBLuminanceSource(patch, PATCH, PATCH);
  const printed = new BinaryBitmap(new GlobalHistogramBinarizer(source));
  // A laser marks black labels in white.
  const etched = new BinaryBitmap(
    new GlobalHistogramBinarizer(source.invert()),
  );
  return (
    textOf(() => dataMatrixReader.decode(printed)) ||
    textOf(() => qrReader.decode(printed)) ||
    textOf(() => dataMatrixReader.decode(etched))
  );
}

/** ZXing finds a Data Matrix only near upright, in the middle of its picture. */
function* readRegion(frame: Frame, { x, y, side }: Region) {
  const core = squareOf(frame, { x, y, angle: 0 }, side / 2, CORE);
  const axis = { x, y, angle: gridAngle(core) };
  // About half of a code's modules are dark.
  const middleGrey = core.reduce((sum, value) => sum + value) / core.length;
  for (const margin of MARGINS) {
    const patch = squareOf(frame, axis, side * margin, PATCH);
    for (let at = 0; at < patch.length; at++) {
      patch[at] = patch[at]! > middleGrey ? 255 : 0;
    }
    yield readPatch(patch);
  }
}

/** Tries Data Matrix and QR on each checkered patch, and yields what each try read. */
export function* readSquares(frame: Frame, { checkering, columns }: Texture) {
  for (const region of strongestRegions(checkering, columns, REGIONS)) {
    yield* readRegion(frame, region);
  }
}
