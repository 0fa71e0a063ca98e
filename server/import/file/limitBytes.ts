import { tooLarge } from './table';

/** Yields `chunks`, and throws `tooLarge(limitDescription)` once they exceed `maxBytes`. */
export async function* limitBytes(
  chunks: AsyncIterable<Buffer>,
  maxBytes: number,
  limitDescription: string,
) {
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw tooLarge(limitDescription);
    }
    yield chunk;
  }
}
