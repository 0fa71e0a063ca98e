import type { Frame } from './photos';

interface Size {
  width: number;
  height: number;
}

/** The same shape with its longer side at most `longEdge`. */
export function fitWithin({ width, height }: Size, longEdge: number): Size {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/**
 * Takes green as the brightness, which is close enough for black print and
 * costs one read a pixel. `layout` names a pixel's bytes, such as "BGRA".
 */
export function greyFrame(
  bytes: Uint8Array | Uint8ClampedArray,
  { width, height }: Size,
  layout: string,
): Frame {
  const green = layout.indexOf('G');
  if (green < 0) {
    throw new Error(`Cannot read pixels laid out as "${layout}"`);
  }
  const pixelBytes = layout.length;
  // Rows may be padded at their end.
  const rowBytes = Math.floor(bytes.length / height);
  const pixels = new Uint8ClampedArray(width * height);
  for (let y = 0, to = 0; y < height; y++) {
    const end = to + width;
    for (let from = y * rowBytes + green; to < end; from += pixelBytes) {
      pixels[to++] = bytes[from]!;
    }
  }
  return { width, height, pixels };
}
