export function* splitIntoBatches<T>(items: T[], batchSize: number) {
  for (let start = 0; start < items.length; start += batchSize) {
    yield items.slice(start, start + batchSize);
  }
}
