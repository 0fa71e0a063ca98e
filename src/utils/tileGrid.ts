import { sizes, space } from '../constants/theme';

export interface Point {
  x: number;
  y: number;
}

const GAP = space.row;

/** Square tiles, as near their ideal size as fills the width. */
export function tileGrid(width: number) {
  const columns = Math.max(
    2,
    Math.round((width + GAP) / (sizes.photoTile + GAP)),
  );
  const pitch = width > 0 ? (width + GAP) / columns : sizes.photoTile + GAP;
  const nearest = (offset: number) => Math.max(0, Math.round(offset / pitch));
  return {
    side: pitch - GAP,
    heightFor: (count: number) => Math.ceil(count / columns) * pitch - GAP,
    cornerOf: (index: number): Point => ({
      x: (index % columns) * pitch,
      y: Math.floor(index / columns) * pitch,
    }),
    /** The place, of `count`, that a tile with this corner is closest to. */
    indexAt: ({ x, y }: Point, count: number) =>
      Math.min(
        count - 1,
        nearest(y) * columns + Math.min(columns - 1, nearest(x)),
      ),
  };
}
