import type { Frame } from '../device';

/** A place in a frame and a direction through it, in radians. */
export interface Axis {
  x: number;
  y: number;
  angle: number;
}

interface Grid {
  columns: number;
  rows: number;
  /** Pixels from one column, and from one row, to the next. */
  columnStep: number;
  rowStep: number;
}

/**
 * Brightness on a grid that is centred on `axis` and turned with it, row by
 * row. Beyond the frame its edge repeats.
 */
export function sampleGrid(frame: Frame, axis: Axis, grid: Grid) {
  const { bytes, pixelStep, rowStep } = frame;
  const { columns, rows } = grid;
  const lastX = frame.width - 2;
  const lastY = frame.height - 2;
  const cos = Math.cos(axis.angle);
  const sin = Math.sin(axis.angle);
  const stepX = grid.columnStep * cos;
  const stepY = grid.columnStep * sin;
  const samples = new Uint8ClampedArray(columns * rows);

  for (let row = 0, to = 0; row < rows; row++) {
    const across = (row - (rows - 1) / 2) * grid.rowStep;
    let x = axis.x - (stepX * columns) / 2 - across * sin;
    let y = axis.y - (stepY * columns) / 2 + across * cos;
    // Hermes interprets, so this loop makes no calls.
    for (let column = 0; column < columns; column++, x += stepX, y += stepY) {
      const insideX = x < 0 ? 0 : x > lastX ? lastX : x;
      const insideY = y < 0 ? 0 : y > lastY ? lastY : y;
      const right = insideX % 1;
      const down = insideY % 1;
      const at = (insideY - down) * rowStep + (insideX - right) * pixelStep;
      const below = at + rowStep;
      const top = bytes[at]! * (1 - right) + bytes[at + pixelStep]! * right;
      const bottom =
        bytes[below]! * (1 - right) + bytes[below + pixelStep]! * right;
      samples[to++] = top * (1 - down) + bottom * down;
    }
  }
  return samples;
}
