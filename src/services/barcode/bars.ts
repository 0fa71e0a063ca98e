import { BitArray, Code39Reader } from '@zxing/library';
import type { Frame } from '../device';
import { textOf } from './attempt';
import { strongestRegions } from './regions';
import { sampleGrid, type Axis } from './sampling';
import type { Texture } from './texture';

const REGIONS = 3;
const DEGREE = Math.PI / 180;
/** Seen from one side, a code does not run at right angles to its bars. */
const TURNS = [0, 3, -3, 7, -7].map(degrees => degrees * DEGREE);
const LINES_AVERAGED = 5;
/** ZXing counts whole bits, so a pixel gets several. */
const BITS_PER_PIXEL = 4;
/** A rise or fall under this share of the line's contrast is noise. */
const NOISE_SHARE = 0.05;

/** A bar is darker than this share of the way from black to white nearby. */
const PALEST_BAR = 0.62;

const reader = new Code39Reader();

function brightnessAlong(frame: Frame, axis: Axis, columns: number) {
  const lines = sampleGrid(frame, axis, {
    columns,
    rows: LINES_AVERAGED,
    columnStep: 1,
    rowStep: 2,
  });
  const sums = new Array<number>(columns).fill(0);
  for (let at = 0; at < lines.length; at++) {
    sums[at % columns]! += lines[at]!;
  }
  return sums;
}

/** Where the line is lightest and darkest by turns, starting with light. */
function turningPoints(line: number[]) {
  const noise = (Math.max(...line) - Math.min(...line)) * NOISE_SHARE;
  const points: number[] = [];
  let extreme = 0;
  let direction = 1;
  for (let at = 1; at < line.length; at++) {
    const gain = (line[at]! - line[extreme]!) * direction;
    if (gain >= 0) {
      extreme = at;
    } else if (gain < -noise) {
      points.push(extreme);
      extreme = at;
      direction = -direction;
    }
  }
  return [...points, extreme];
}

/**
 * Halfway in brightness between two turning points. Blur fades a thin bar
 * until no common threshold would see it, but it still makes a dip.
 */
function edgeBetween(line: number[], from: number, to: number) {
  const half = (line[from]! + line[to]!) / 2;
  const direction = Math.sign(line[to]! - line[from]!);
  let at = from;
  while ((half - line[at + 1]!) * direction > 0) {
    at++;
  }
  const edge = at + (half - line[at]!) / (line[at + 1]! - line[at]!);
  return Math.round(edge * BITS_PER_PIXEL);
}

/** Cameras sharpen edges into halos, between which a blank margin is a dip too. */
function isBar(levels: number[], dark: number) {
  const nearby = levels.slice(Math.max(0, dark - 6), dark + 7);
  const black = Math.min(...nearby);
  return levels[dark]! - black < (Math.max(...nearby) - black) * PALEST_BAR;
}

function readLine(line: number[]) {
  const points = turningPoints(line);
  const levels = points.map(at => line[at]!);
  const bits = new BitArray(line.length * BITS_PER_PIXEL);
  for (let dark = 1; dark < points.length - 1; dark += 2) {
    if (isBar(levels, dark)) {
      bits.setRange(
        edgeBetween(line, points[dark - 1]!, points[dark]!),
        edgeBetween(line, points[dark]!, points[dark + 1]!),
      );
    }
  }
  return textOf(() => reader.decodeRow(0, bits));
}

/** Tries Code 39 across each striped patch, and yields what each try read. */
export function* readBars(frame: Frame, texture: Texture) {
  const { stripeCos, stripeSin, columns } = texture;
  const striping = stripeCos.map((cos, cell) =>
    Math.hypot(cos, stripeSin[cell]!),
  );
  const length = Math.max(frame.width, frame.height);
  for (const { x, y, cells } of strongestRegions(striping, columns, REGIONS)) {
    const sum = (values: Float32Array) =>
      cells.reduce((total, cell) => total + values[cell]!, 0);
    const angle = Math.atan2(sum(stripeSin), sum(stripeCos)) / 2;
    for (const turn of TURNS) {
      const axis = { x, y, angle: angle + turn };
      const line = brightnessAlong(frame, axis, length);
      yield readLine(line) || readLine(line.reverse());
    }
  }
}
