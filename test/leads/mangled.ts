import fc from 'fast-check';

const debris = fc.oneof(
  fc.constantFrom(
    ...['', '<', '>', '"', '”', '&', '&#0;', '&#xD800;', '\0', '=3D"', '=00'],
    ...['\r\n\r\n', '<![CDATA[', '<!--', '<prospect>', '</adf>', '<script>'],
    'x'.repeat(400),
  ),
  fc.string({ unit: 'binary' }),
);

const edit = fc.record({
  at: fc.noBias(fc.nat(9_999)),
  removed: fc.oneof(fc.nat(4), fc.nat(600)),
  inserted: debris,
});

/** One of the messages with stretches cut out and debris put in; never blank. */
export const mangled = originals =>
  fc
    .tuple(fc.constantFrom(...originals), fc.array(edit, { minLength: 1 }))
    .map(([original, edits]) =>
      edits.reduce((bytes, { at, removed, inserted }) => {
        const start = 1 + (at % bytes.length);
        return Buffer.concat([
          bytes.subarray(0, start),
          Buffer.from(inserted),
          bytes.subarray(start + removed),
        ]);
      }, Buffer.from(original)),
    );
