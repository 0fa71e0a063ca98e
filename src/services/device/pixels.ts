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
 * copies nothing. `layout` names a pixel's bytes, such as "BGRA".
 */
export function greyFrame(
  bytes: Frame['bytes'],
  { width, height }: Size,
  layout: string,
): Frame {
  const green = layout.indexOf('G');
  if (green < 0) {
    throw new Error(`Cannot read pixels laid out as "${layout}"`);
  }
  return {
    width,
    height,
    bytes: bytes.subarray(green),
    pixelStep: layout.length,
    // Rows may be padded at their end.
    rowStep: Math.floor(bytes.length / height),
  };
}
