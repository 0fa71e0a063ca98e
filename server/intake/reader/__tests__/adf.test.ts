import { encode, wrap } from 'libqp';
import { adf, adfOf, prospect } from '../../../../test/leads/messages';
import { readMessage } from '../readMessage';

const read = async (text, type?) =>
  (await readMessage(Buffer.from(text), type))[0];

const escaped = text =>
  text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');

const ZOE = {
  buyerName: 'Zoë Ibáñez',
  buyerPhone: '(512) 555-0147',
  buyerEmail: 'zoe@example.com',
  buyerInferred: false,
  message: 'Is it still there? Mom & I can come at 5.',
  source: 'Wheels Market',
  wanted: '2019 Dodge Durango',
  vin: '1C4RDJDG2KC812376',
  stock: '00731',
  tradeIn: null,
  reference: '7001 2026-04-02T09:15:00-05:00',
};

test.each([
  ['as it should be', xml => xml],
  ['with an illegal prolog', xml => `\n<?ADF VERSION “1.0”?>${xml}`],
  ['with a false encoding', xml => xml.replace('?>', ' encoding="utf-16"?>')],
  ['with curly quotes', xml => xml.replace(/"(.*?)"/g, '“$1”')],
  ['with an unpaired quote', xml => xml.replace('"used"', '"used')],
  ['with a bare ampersand', xml => xml.replace('&amp;', '&')],
  ['with HTML entities', xml => xml.replace('ë', '&euml;')],
  ['with stray HTML', xml => xml.replace('still', '<b>still</b>')],
  ['with CDATA', xml => xml.replace('Zoë', '<![CDATA[Zoë]]>')],
  ['in capitals', xml => xml.replace(/<[^>]+>/g, tag => tag.toUpperCase())],
  ['with a namespace', xml => xml.replace(/<(\/?)(?=\w)/g, '<$1a:')],
  ['with tags left open', xml => xml.replace(/<\/(vehicle|make|email)>/g, '')],
  ['quoted in a forward', xml => `FYI\n\n${xml.replace(/^/gm, '> > ')}`],
  ['as quoted-printable', xml => wrap(encode(xml))],
  [
    'as quoted-printable in a forward',
    xml => wrap(encode(xml)).replace(/^(?=.)/gm, '> '),
  ],
  ['with quoted-printable residue', xml => xml.replace('Zoë', ' =20 Zoë=20')],
  [
    'with a link after the phone',
    xml => xml.replace('0147', '0147 <(512)%20555-0147>'),
  ],
  ['with name types', xml => xml.replaceAll('part=', 'type=')],
  ['with a <cellphone> tag', xml => xml.replaceAll('phone>', 'cellphone>')],
  ['after an empty vehicle', xml => xml.replace('<vehicle', '<vehicle/>$&')],
  ['escaped inside HTML', xml => `<html><p>${escaped(xml)}</p></html>`],
  ['in Windows-1252', xml => Buffer.from(xml, 'latin1')],
  ['in UTF-16', xml => Buffer.from(`\ufeff${xml}`, 'utf16le')],
])('reads a lead %s', async (_, rewrite) => {
  expect(await read(rewrite(adf()))).toEqual(ZOE);
});

test('reads ADF posted as a form field', async () => {
  const form = new URLSearchParams({ xml: adf() }).toString();
  expect(await read(form, 'application/x-www-form-urlencoded')).toEqual(ZOE);
});

test.each([
  ['<name part="first">A</name><name part="full">Ann Lo</name>', 'Ann Lo'],
  [
    '<name part="surname">Lo</name><name part="middle">B</name><name part="first">Ann</name>',
    'Ann B Lo',
  ],
  ['<name part="full"/><first_name>Ann</first_name>', 'Ann'],
  ['<name>Ann</name><name>Lo</name>', 'Ann Lo'],
  ['<name><first>Ann</first><last>Lo</last></name>', 'Ann Lo'],
  ['<name>Ann Lo</name><name part="last">Lo</name>', 'Ann Lo'],
  ['<name><![CDATA[Pat O&#39;Brien]]></name>', "Pat O'Brien"],
  ['<name>N/A</name>', null],
])('reads the name in %s', async (name, buyerName) => {
  expect(await read(adf({ name }))).toMatchObject({ buyerName });
});

test.each([
  ['type="cellphone"', 'preferredcontact="1"'],
  ['type="voice"', 'type="Mobile"'],
  ['type="fax" preferredcontact="1"', 'type="evening"'],
])('passes over a phone with %s for one with %s', async (worse, better) => {
  const phones = `<phone ${worse}>5125550001</phone><phone ${better}>+15125550002</phone>`;
  expect((await read(adf({ phones }))).buyerPhone).toBe('+15125550002');
});

test("never takes the dealer's or the provider's details for the buyer's", async () => {
  const lead = await read(adf({ email: 'unlisted', phones: '', provider: '' }));
  expect(lead).toMatchObject({
    buyerEmail: null,
    buyerPhone: null,
    source: 'Wheels',
  });
});

test('tells a trade-in from the wanted car, whichever is first', async () => {
  const before =
    '<vehicle interest="Trade-In"><year>2011</year><make>Kia</make><model>Soul</model><odometer units="mi">98000</odometer></vehicle>';
  expect(await read(adf({ before }))).toEqual({
    ...ZOE,
    tradeIn: '2011 Kia Soul, 98000 mi',
  });
});

test.each([
  '<tradein><vehicle><make>Kia</make></vehicle></tradein>',
  '<vehicle status="trade-in"><make>Kia</make></vehicle>',
])('reads %s as a trade-in', async before => {
  expect(await read(adf({ before }))).toEqual({ ...ZOE, tradeIn: 'Kia' });
});

test("ignores a co-buyer's contact", async () => {
  const coBuyer =
    '<contact><name part="full">Al Ruiz</name><phone type="cellphone">5125550199</phone></contact>';
  expect(await read(adf().replace('</contact>', `$&${coBuyer}`))).toEqual(ZOE);
});

test('decodes quoted-printable that has no attributes', async () => {
  const xml =
    '<adf><prospect><customer><name>Zoë</name></customer></prospect></adf>';
  expect((await read(encode(xml))).buyerName).toBe('Zoë');
});

test("does not take an option's stock number for the car's", async () => {
  const vehicle = '<make>Kia</make><option><stock>P4</stock></option>';
  expect((await read(adf({ vehicle }))).stock).toBeNull();
});

test.each([
  [
    'Budget <20000, mail <z@example.com>',
    'Budget <20000, mail <z@example.com>',
  ],
  ['Is the <title> clean?', 'Is the <title> clean?'],
  ['Mine is a <year>2010</year> Kia', 'Mine is a <year>2010</year> Kia'],
  ['One<br>Two', 'One\nTwo'],
  ['<![CDATA[One<br/>Two]]>', 'One\nTwo'],
])('keeps all of the comment %s', async (comments, message) => {
  expect((await read(adf({ comments }))).message).toBe(message);
});

test('reads every prospect of a document', async () => {
  const xml = adfOf(prospect(), prospect({ name: '<name>Ann Lo</name>' }));
  const names = (await readMessage(Buffer.from(xml))).map(i => i.buyerName);
  expect(names).toEqual(['Zoë Ibáñez', 'Ann Lo']);
});

test('leaves declared entities unresolved', async () => {
  const doctype = `<!DOCTYPE adf [<!ENTITY a "expanded"><!ENTITY b SYSTEM "file://${__filename}">]>`;
  const lead = await read(doctype + adf({ comments: '&a; &b;' }));
  expect(lead.message).toBe('&a; &b;');
});

test('keeps the whole document when it cannot find the buyer in it', async () => {
  const xml =
    '<adf><prospect><id>1</id><who>Ann 5550142</who></prospect></adf>';
  expect((await read(xml)).message).toBe(xml);
});
