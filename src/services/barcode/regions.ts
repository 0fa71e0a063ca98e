import { CELL } from './texture';

/** A cell joins a region when it scores this share of the region's best. */
const JOINING_SHARE = 0.45;
/** A region this much weaker than the frame's best is not worth reading. */
const FAINTEST_SHARE = 0.1;

export interface Region {
  /** Its centre and its longer side, in pixels. */
  x: number;
  y: number;
  side: number;
  cells: number[];
}

function bestCell(scores: Float32Array) {
  let best = 0;
  for (let cell = 1; cell < scores.length; cell++) {
    if (scores[cell]! > scores[best]!) {
      best = cell;
    }
  }
  return best;
}

/** Collects the cells that hang together with `seed`, and zeroes their scores. */
function takeCells(scores: Float32Array, columns: number, seed: number) {
  const least = scores[seed]! * JOINING_SHARE;
  const cells = [seed];
  scores[seed] = 0;
  for (const cell of cells) {
    const column = cell % columns;
    const left = column > 0 ? cell - 1 : cell;
    const right = column < columns - 1 ? cell + 1 : cell;
    for (const next of [left, right, cell - columns, cell + columns]) {
      if ((scores[next] ?? 0) > least) {
        scores[next] = 0;
        cells.push(next);
      }
    }
  }
  return cells;
}

function spanOf(indexes: number[]) {
  const mean = indexes.reduce((sum, index) => sum + index) / indexes.length;
  return {
    centre: (mean + 0.5) * CELL,
    length: (Math.max(...indexes) - Math.min(...indexes) + 1) * CELL,
  };
}

/** Up to `count` patches of high-scoring cells, the strongest first. */
export function strongestRegions(
  cellScores: Float32Array,
  columns: number,
  count: number,
): Region[] {
  const scores = cellScores.slice();
  const regions: Region[] = [];
  let seed = bestCell(scores);
  const faintest = scores[seed]! * FAINTEST_SHARE;
  while (regions.length < count && scores[seed]! > faintest) {
    const cells = takeCells(scores, columns, seed);
    const across = spanOf(cells.map(cell => cell % columns));
    const down = spanOf(cells.map(cell => Math.floor(cell / columns)));
    regions.push({
      x: across.centre,
      y: down.centre,
      side: Math.max(across.length, down.length),
      cells,
    });
    seed = bestCell(scores);
  }
  return regions;
}
