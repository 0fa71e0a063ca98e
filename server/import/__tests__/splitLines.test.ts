import fc from 'fast-check';
import { splitIntoBatches } from '../../batches';
import { splitLines } from '../file/splitLines';

test('the lines are the same for any chunk size', () => {
  const anyLines = fc.array(fc.string({ unit: 'grapheme' }));
  const anyChunkSize = fc.integer({ min: 1, max: 40 });
  fc.assert(
    fc.property(anyLines, anyChunkSize, (lines, chunkSize) => {
      const bytes = Buffer.from(lines.map(line => `${line}\n`).join(''));
      const chunks = Array.from(
        splitIntoBatches([...bytes], chunkSize),
        chunk => Buffer.from(chunk),
      );
      expect([...splitLines(chunks)].map(String)).toEqual(lines);
    }),
  );
});
