import { readFileSync } from 'node:fs';
import { LIMITS, RATES } from '@lotlight/domain/limits';

const MEGABYTE = 2 ** 20;

/** The Value column of docs/limits.md, without thousands separators, by the Name column. */
function readDocumentedValues() {
  const page = readFileSync(require.resolve('../../docs/limits.md'), 'utf8');
  const rows = [...page.matchAll(/\| ([^|]+)\| `(\w+)` *\|$/gm)];
  return Object.fromEntries(
    rows.map(([, value, name]) => [name, value.replaceAll(',', '')]),
  );
}

const formatLimit = (name, value) =>
  name.endsWith('Bytes') ? `${value / MEGABYTE} MB` : `${value}`;

const formatRate = ({ count, seconds }) =>
  seconds < 60
    ? `${count} in ${seconds} second`
    : `${count} in ${seconds / 60} minute`;

const matchValue = value => expect.stringMatching(`^${value}s? `);

test('docs/limits.md lists exactly the limits and rates in force', () => {
  const expected = {};
  for (const [name, value] of Object.entries(LIMITS)) {
    expected[name] = matchValue(formatLimit(name, value));
  }
  for (const [name, rate] of Object.entries(RATES)) {
    expected[name] = matchValue(formatRate(rate));
  }

  expect(readDocumentedValues()).toEqual(expected);
});
