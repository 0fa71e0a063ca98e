import { findVin } from '@lotlight/domain/vin';
import { pause } from '../../utils/pause';
import type { Frame } from '../device';
import { readBars } from './bars';
import { readSquares } from './squares';
import { measureTexture } from './texture';

/**
 * The valid VIN in a frame's Code 39, Data Matrix or QR code, or null.
 * ZXing alone misses tilted and off-centre codes and is slow on a whole frame,
 * so likely places are found by their texture and handed to it straightened.
 */
export async function readVin(frame: Frame): Promise<string | null> {
  const texture = measureTexture(frame);
  for (const read of [readBars, readSquares]) {
    for (const text of read(frame, texture)) {
      const vin = findVin(text);
      if (vin) {
        return vin;
      }
      // Taps are answered on this thread too.
      await pause(0);
    }
  }
  return null;
}
