import type { Frame } from '../device';

/** Texture is measured in square cells of this many pixels. */
export const CELL = 16;
const SAMPLE_STEP = 4;
/** Far enough to cross a module of a square code, and to skip a letter's stroke. */
const STRIDE = 8;

/** Numbers for each cell of a frame, row by row. */
export interface Texture {
  columns: number;
  rows: number;
  /**
   * The mean gradient with its angle doubled, so that a bar's two edges add up
   * and edges at right angles cancel.
   */
  stripeCos: Float32Array;
  stripeSin: Float32Array;
  /** High where dark and light alternate both across and down. */
  checkering: Float32Array;
}

function smooth(cells: Float32Array, columns: number) {
  const spread = (from: Float32Array, step: number) =>
    from.map(
      (value, at) => value + (from[at - step] ?? 0) + (from[at + step] ?? 0),
    );
  return spread(spread(cells, 1), columns);
}

/** Reads a sparse lattice: a phone has no time to visit every pixel. */
export function measureTexture(frame: Frame): Texture {
  const { bytes, pixelStep, rowStep } = frame;
  const columns = Math.ceil(frame.width / CELL);
  const rows = Math.ceil(frame.height / CELL);
  const newCells = () => new Float32Array(columns * rows);
  const [cos, sin, across, down, rising, falling] = [
    newCells(),
    newCells(),
    newCells(),
    newCells(),
    newCells(),
    newCells(),
  ];
  const farRight = STRIDE * pixelStep;
  const farDown = STRIDE * rowStep;

  for (let y = 0; y < frame.height - STRIDE; y += SAMPLE_STEP) {
    const firstCell = Math.floor(y / CELL) * columns;
    // Staggered, so that evenly spaced bars cannot hide between the samples.
    const firstX = (y / SAMPLE_STEP) % SAMPLE_STEP;
    for (let x = firstX; x < frame.width - STRIDE; x += SAMPLE_STEP) {
      const cell = firstCell + (x - (x % CELL)) / CELL;
      const at = y * rowStep + x * pixelStep;
      const here = bytes[at]!;
      const fall = bytes[at + rowStep + pixelStep]! - here;
      const rise = bytes[at + pixelStep]! - bytes[at + rowStep]!;
      cos[cell]! += 2 * fall * rise;
      sin[cell]! += fall * fall - rise * rise;
      const right = bytes[at + farRight]! - here;
      const below = bytes[at + farDown]! - here;
      const corner = bytes[at + farDown + farRight]! - here;
      across[cell]! += right * right;
      down[cell]! += below * below;
      rising[cell]! += (right - below) * (right - below);
      falling[cell]! += corner * corner;
    }
  }

  const changes = [across, down, rising, falling].map(each =>
    smooth(each, columns),
  );
  const leastChange = changes.reduce((least, each) =>
    least.map((value, cell) => Math.min(value, each[cell]!)),
  );
  return {
    columns,
    rows,
    stripeCos: smooth(cos, columns),
    stripeSin: smooth(sin, columns),
    // Squared, so that a code stands out from the small print around it.
    checkering: leastChange.map(value => value ** 2),
  };
}
