import fc from 'fast-check';

// Values are made as JSON text, which can say things that JSON.stringify cannot.
const json = value => JSON.stringify(value);

const ODD_TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    'a\udfffb',
    '\r\nx: y',
    '\u202e\ufeff',
    '😀',
    'İßﬃ',
    '\u0301',
  ],
  ...[
    '%',
    '%00',
    '%ff',
    '_',
    '\\',
    "'",
    '"',
    '{',
    '|',
    ':*',
    '$1',
    "'; select 1 --",
    '<script>',
    '../..',
  ],
  ...[
    '__proto__',
    'constructor',
    'toString',
    'null',
    'NaN',
    'Infinity',
    '-1',
    '0',
    '1e30',
    '9'.repeat(40),
  ],
  ...[
    '0000-01-01',
    '9999-12-31',
    '2023-02-29',
    '0000-01-01T00:00:00Z',
    '2020-01-01T00:00:00+23:59',
  ],
  ...[39, 119, 199, 3_999].flatMap(length => [
    'ﷺ'.repeat(length),
    'a '.repeat(length / 2),
  ]),
];

const ODD_JSON = [
  ...[
    'null',
    'true',
    '[]',
    '{}',
    '[null]',
    '[[]]',
    '{"a":{}}',
    '{"__proto__":{"a":1}}',
    '{"toString":1}',
    '{"\\u0000":1}',
  ],
  ...[
    '-0',
    '-1',
    '0.5',
    '32768',
    '2147483648',
    '9007199254740993',
    '1e308',
    '1e999',
    '-1e999',
  ],
  '['.repeat(10_000) + ']'.repeat(10_000),
  '{"a":'.repeat(5_000) + '1' + '}'.repeat(5_000),
];

export const oddText = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...ODD_TEXTS) },
  fc.string({ unit: 'binary' }),
);

export const oddJson = fc.oneof(
  oddText.map(json),
  fc.constantFrom(...ODD_JSON),
);

/** Mostly `usual`, so that a request with one odd part gets past the checks on its others. */
export const sometimes = (odd, usual, oneIn = 8) =>
  fc.oneof({ weight: oneIn - 1, arbitrary: usual }, odd);

const instant = fc
  .date({
    min: new Date('1900-01-01'),
    max: new Date('2199-12-31'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString());

function textFor({ format, maxLength = 40 }, known) {
  const formats = {
    uuid: fc.constantFrom(...known.ids),
    date: instant.map(text => text.slice(0, 10)),
    'date-time': instant,
  };
  return (
    formats[format] ?? fc.string({ unit: 'grapheme', minLength: 1, maxLength })
  );
}

function objectFor({ properties = {}, required = [] }, known) {
  const members = Object.entries(properties).map(([name, schema]) => {
    const member = jsonFor(schema, known, name).map(
      text => `${json(name)}:${text}`,
    );
    return required.includes(name)
      ? member
      : sometimes(member, fc.constant(''), 4);
  });
  return fc.tuple(...members).map(texts => `{${texts.filter(Boolean)}}`);
}

function fittingJson(schema, known) {
  const choices =
    schema.anyOf ??
    schema.oneOf ??
    schema.type?.map?.(type => ({ ...schema, type }));
  if (choices) {
    return fc.oneof(...choices.map(choice => fittingJson(choice, known)));
  }
  if (schema.enum || 'const' in schema) {
    return fc.constantFrom(...(schema.enum ?? [schema.const])).map(json);
  }
  const { minimum: min = -(2 ** 31), maximum: max = 2 ** 31 } = schema;
  const byType = {
    object: () => objectFor(schema, known),
    array: () =>
      fc
        .array(jsonFor(schema.items, known), { maxLength: 3 })
        .map(items => `[${items}]`),
    string: () => textFor(schema, known).map(json),
    integer: () =>
      fc.oneof(fc.constantFrom(min, max), fc.integer({ min, max })).map(json),
    boolean: () => fc.boolean().map(json),
    null: () => fc.constant('null'),
  };
  return byType[schema.type]?.() ?? oddJson;
}

/** JSON that mostly fits a JSON Schema. `known` has real `ids`, and real `values` by field name. */
export function jsonFor(schema, known, name = '') {
  const usual = Object.hasOwn(known.values, name)
    ? fc.constant(json(known.values[name]))
    : fittingJson(schema, known);
  return sometimes(oddJson, usual);
}

/** A cursor with one part of its position replaced. */
export function tamperedCursor(cursor) {
  const position = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  const parts = [position].flat().map(json);
  return fc
    .nat(parts.length - 1)
    .chain(at =>
      fc
        .oneof(
          oddJson,
          fc
            .constantFrom('0', '9', '999')
            .map(digits => parts[at].replace(/\d/g, digits)),
        )
        .map(part =>
          Array.isArray(position) ? `[${parts.with(at, part)}]` : part,
        ),
    )
    .map(text => Buffer.from(text).toString('base64url'));
}

const HEADER_NAMES = [
  ...[
    'authorization',
    'x-dealership-id',
    'idempotency-key',
    'content-type',
    'content-encoding',
    'cookie',
  ],
  ...[
    'csrf-token',
    'accept',
    'accept-encoding',
    'range',
    'if-match',
    'if-modified-since',
    'x-forwarded-for',
  ],
];

const HEADER_VALUES = [
  ...[
    'Bearer',
    'Bearer %',
    'gzip',
    '*',
    ';=;',
    'bytes=9999999-',
    'unknown',
    '::ffff:1',
    'ÿ'.repeat(199),
    'a'.repeat(3_000),
  ],
  ...[
    'text/plain',
    'text/plain; charset=none',
    'application/json',
    'application/x-www-form-urlencoded',
  ],
  ...[
    'multipart/form-data',
    'multipart/form-data; boundary=a',
    'message/rfc822',
  ],
];

export const oddHeader = fc
  .tuple(
    fc.constantFrom(...HEADER_NAMES),
    fc.oneof(fc.constantFrom(...HEADER_VALUES), fc.string()),
  )
  .map(([name, value]) => ({ [name]: value }));
