import fc from 'fast-check';
import { mangled } from '../../../../test/leads/mangled';
import { adf, LABELLED } from '../../../../test/leads/messages';
import { readMessage } from '../readMessage';
import { composeMail } from './composeMail';

const contentTypes = fc.constantFrom(
  'application/xml',
  'text/plain',
  'message/rfc822',
  'application/x-www-form-urlencoded',
);

async function expectKept(bytes, contentType?) {
  const inquiries = await readMessage(Buffer.from(bytes), contentType);
  const kept = inquiries.filter(
    one => one.buyerName ?? one.buyerPhone ?? one.buyerEmail ?? one.message,
  );
  expect(kept.length).toBeGreaterThan(0);
}

test('no mangled message crashes the reader or vanishes', async () => {
  const originals = [
    adf(),
    LABELLED,
    await composeMail({ text: adf() }),
    await composeMail({ html: `<p>${LABELLED.replace(/\n/g, '<br>')}</p>` }),
    await composeMail({ attachments: [{ filename: 'a.xml', content: adf() }] }),
  ];
  await fc.assert(
    fc.asyncProperty(mangled(originals), contentTypes, expectKept),
    { numRuns: 1_000 },
  );
});

test('no string of bytes does either', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.uint8Array({ size: 'medium' }),
      contentTypes,
      (bytes, type) => expectKept([0x61, ...bytes], type),
    ),
    { numRuns: 300 },
  );
});

test.each(['<a>', '<![CDATA[', '<!--', '<a ', '> ', 'a@', 'a: ', 'Note:\n'])(
  'a message of %j over and over is read to its end',
  async piece => {
    const flood = piece.repeat(300_000 / piece.length);
    await expectKept(`x${flood}`);
    await expectKept(`<adf><prospect><customer><comments>${flood}`);
  },
);
