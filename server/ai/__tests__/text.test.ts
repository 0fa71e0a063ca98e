import fc from 'fast-check';
import { listingText } from '../listingText';
import { withoutVins } from '../prompt';

test.each([
  ['Tow hitch 1C4RDJDG2KC812376', 'Tow hitch'],
  ['Red (vin1c4rdjdg2kc812376)', 'Red ()'],
  ['Mistyped 1C4RDJDG9KC81237', 'Mistyped'],
  ['Etched 1C4 RDJDG2 KC-812376 glass', 'Etched glass'],
  ['Silver VIN #812376', 'Silver'],
  ['1C4RDJDG2KC812376 and 5N1AL0MM9EC526377', 'and'],
  ['3.6L V6 24V VVT 295hp 260ft. lbs.', '3.6L V6 24V VVT 295hp 260ft. lbs.'],
  ['Chassis Cab', 'Chassis Cab'],
  [
    'Electrochromatic mirror, vinyl seats',
    'Electrochromatic mirror, vinyl seats',
  ],
])('%j is sent as %j', (typed, sent) => {
  expect(withoutVins(typed)).toBe(sent);
});

test.each([
  ['<think>Short?</think>\n**Roomy** SUV.', 'Roomy SUV.'],
  ['The user wants an ad.</think> Roomy SUV.', 'Roomy SUV.'],
  ['"Roomy SUV."', 'Roomy SUV.'],
  ['Roomy SUV. It has a 3.6L V6 and', 'Roomy SUV.'],
  ['A roomy SUV', 'A roomy SUV.'],
  ['One.\n\nTwo!', 'One.\n\nTwo!'],
  [' ... ', ''],
])('the answer %j reads %j', (answer, text) => {
  expect(listingText(answer)).toBe(text);
});

test('a long answer ends on its last whole sentence within 150 words', () => {
  const sentence = 'It holds 40 cu. ft. behind a 3.6L V6 engine easily. ';
  expect(listingText(sentence.repeat(30))).toBe(sentence.repeat(13).trim());
});

test('any answer gives at most 150 words that fit a description and end a sentence', () => {
  const word = fc.oneof(
    fc.lorem({ maxCount: 1 }),
    fc.string({ maxLength: 90, size: 'max' }),
    fc.constant('done.'),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 400, size: 'max' }), words => {
      const text = listingText(words.join(' '));
      expect(text.split(/\s+/).length).toBeLessThanOrEqual(150);
      expect(text.length).toBeLessThanOrEqual(4000);
      expect(text).toMatch(/^$|[.!?]["”’)]?$/);
    }),
  );
});
