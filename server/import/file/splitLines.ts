const NEWLINE = 0x0a;

/** Yields each line that ends in a newline. Only a line that spans chunks is copied. */
export function* splitLines(chunks: Buffer[]) {
  let fragments: Buffer[] = [];
  for (const chunk of chunks) {
    let start = 0;
    let end = chunk.indexOf(NEWLINE);
    while (end >= 0) {
      const fragment = chunk.subarray(start, end);
      yield fragments.length > 0
        ? Buffer.concat([...fragments, fragment])
        : fragment;
      fragments = [];
      start = end + 1;
      end = chunk.indexOf(NEWLINE, start);
    }
    fragments.push(chunk.subarray(start));
  }
}
