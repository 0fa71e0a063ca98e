import fc from 'fast-check';
import { splitText } from '../splitText';

const longText = fc
  .array(fc.tuple(fc.constantFrom('a', ' ', '\n', '🚗', 'word '), fc.nat(1500)))
  .map(runs => runs.map(([unit, count]) => unit.repeat(count)).join(''));

test('the chunks concatenate to the input', () => {
  fc.assert(
    fc.property(longText, text => {
      expect(splitText(text).join('')).toBe(text);
    }),
  );
});

test('a line break is preferred to a later space', () => {
  const chunks = [`${'a'.repeat(600)}\n`, 'word '.repeat(150)];
  expect(splitText(chunks.join(''))).toEqual(chunks);
});

test('text without whitespace is split every 1,000 code points', () => {
  expect(splitText('🚗'.repeat(1001))).toEqual(['🚗'.repeat(1000), '🚗']);
});
