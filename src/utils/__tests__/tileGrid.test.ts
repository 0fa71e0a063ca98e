import fc from 'fast-check';
import { tileGrid } from '../tileGrid';

const anyWidth = fc.integer({ min: 240, max: 1200 });
const anyCount = fc.integer({ min: 1, max: 30 });

it('fits three tiles across a phone', () => {
  const { cornerOf, side } = tileGrid(354);
  expect(cornerOf(2).x + side).toBeCloseTo(354);
  expect(cornerOf(3).x).toBe(0);
});

it('drops a tile on the place that it mostly covers', () => {
  const nudge = fc.integer({ min: -40, max: 40 });
  fc.assert(
    fc.property(
      anyWidth,
      fc.nat(29),
      nudge,
      nudge,
      (width, index, right, down) => {
        const { cornerOf, indexAt } = tileGrid(width);
        const { x, y } = cornerOf(index);
        expect(indexAt({ x: x + right, y: y + down }, 30)).toBe(index);
      },
    ),
  );
});

it('finds a real place for a tile dropped anywhere', () => {
  fc.assert(
    fc.property(
      anyWidth,
      anyCount,
      fc.integer(),
      fc.integer(),
      (width, count, x, y) => {
        const index = tileGrid(width).indexAt({ x, y }, count);
        expect([...Array(count).keys()]).toContain(index);
      },
    ),
  );
});
