import { setImmediate } from 'node:timers/promises';

const TURN_MS = 0.5;

/** `Array.map` for long work on the thread that also answers requests. */
export async function mapInTurns<T, R>(
  items: Iterable<T>,
  work: (item: T) => R,
): Promise<R[]> {
  const results: R[] = [];
  let turnEnds = performance.now() + TURN_MS;
  for (const item of items) {
    results.push(work(item));
    if (performance.now() > turnEnds) {
      await setImmediate();
      turnEnds = performance.now() + TURN_MS;
    }
  }
  return results;
}

export function* inBatches<T>(items: T[], size: number) {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size);
  }
}
