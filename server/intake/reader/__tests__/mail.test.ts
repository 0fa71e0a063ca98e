import { adf, LABELLED } from '../../../../test/leads/messages';
import { readMessage } from '../readMessage';
import { composeMail } from './composeMail';

const readText = async (text, type?) =>
  (await readMessage(Buffer.from(text), type))[0];

const readMail = async parts =>
  readMessage(await composeMail(parts), 'message/rfc822');

describe('ADF in an e-mail', () => {
  const file = { filename: 'lead.adf', content: adf() };

  test.each([
    ['the body', { text: adf() }],
    ['an HTML body', { html: adf() }],
    ['an attachment', { text: 'See attached.', attachments: [file] }],
    [
      'an attachment without a type',
      {
        attachments: [
          {
            ...file,
            filename: 'lead',
            contentType: 'application/octet-stream',
          },
        ],
      },
    ],
    ['both the body and an attachment', { text: adf(), attachments: [file] }],
    ['escaped HTML', { html: `<pre>${adf().replace(/</g, '&lt;')}</pre>` }],
  ])('is found once in %s', async (_, parts) => {
    expect(await readMail(parts)).toMatchObject([
      { buyerName: 'Zoë Ibáñez', stock: '00731' },
    ]);
  });

  test('is found in a mail forwarded as an attachment', async () => {
    const content = await composeMail({ attachments: [file] });
    const attachments = [
      { filename: 'lead.eml', content, contentDisposition: 'attachment' },
    ];
    expect(await readMail({ text: 'FYI', attachments })).toMatchObject([
      { buyerName: 'Zoë Ibáñez' },
    ]);
  });

  test('is found in a whole mail that was posted as plain text', async () => {
    const mail = await composeMail({ attachments: [file] });
    expect((await readText(mail, 'text/plain')).buyerName).toBe('Zoë Ibáñez');
  });
});

describe('labelled text', () => {
  test.each([
    ['as it is', text => text],
    ['from Windows', text => text.replace(/\n/g, '\r\n')],
    ['in a forward', text => text.replace(/^/gm, '> ')],
    [
      'under a signature',
      text => `Cell: 5125550100\n\n---- Forwarded message ----\n${text}`,
    ],
    [
      "after the dealer's details",
      text => `Dealer:\nName: Harbor\nEmail: desk@harbor.example\n\n${text}`,
    ],
    ['with bold labels', text => text.replace(/^([\w #-]{3,}:)/gm, '*$1*')],
    ['with values below', text => text.replace(/(Name|Cell|VIN): /g, '$1:\n')],
    [
      'with several pairs on a line',
      text => text.replace(/\n(Last Name|Cell|VIN)/g, ' | $1'),
    ],
    [
      'with labels that have no colon',
      text => text.replace(/(Name|Cell|VIN): /g, '$1\n'),
    ],
    ['with no-break spaces', text => text.replaceAll(' ', '\u00a0')],
    ['as HTML', text => `<div>${text.replace(/\n/g, '<br>')}</div>`],
  ])('is read %s', async (_, rewrite) => {
    expect(await readText(rewrite(LABELLED))).toMatchObject({
      buyerName: 'Omar Haddad',
      buyerPhone: '512.555.0112',
      buyerEmail: 'omar@example.com',
      message: 'Does it tow?\nPS: I work nights.',
      source: 'Wheels.example',
      wanted: '2019 Dodge Durango GT',
      vin: '1C4RDJDG2KC812376',
      stock: '00731',
    });
  });

  test('is read from a table', async () => {
    const html =
      '<style>td{}</style><table><tr><th>Name</th>\n<td>Ann Lo</td></tr><tr><th>Phone:</th><td><b>5125550142</b></td></tr></table>';
    expect(await readMail({ html })).toMatchObject([
      {
        buyerName: 'Ann Lo',
        buyerPhone: '5125550142',
        source: 'Wheels Market',
      },
    ]);
  });

  test.each([
    [
      'paragraphs in its cells',
      '<tr><td><p>Name</p></td><td><p>Ann Lo</p></td></tr><tr><td><p>Phone</p></td><td><p>5125550142</p></td></tr>',
    ],
    [
      'two pairs in a row',
      '<tr><td>Name:</td><td>Ann Lo</td><td>Phone:</td><td>5125550142</td></tr>',
    ],
  ])('is read from a table with %s', async (_, rows) => {
    expect(await readMail({ html: `<table>${rows}</table>` })).toMatchObject([
      { buyerName: 'Ann Lo', buyerPhone: '5125550142' },
    ]);
  });

  test('is read from the HTML part when the text part is a stub', async () => {
    const html = LABELLED.replaceAll('\n', '<br>');
    expect(await readMail({ text: 'View this in HTML.', html })).toMatchObject([
      { buyerName: 'Omar Haddad' },
    ]);
  });

  test('excludes the signature above an Outlook forward', async () => {
    const text = `Cell: 5125550100\n\nFrom: leads@wheels.example\nSent: Monday\n\n${LABELLED}`;
    expect(await readMail({ subject: 'FW: Lead', text })).toMatchObject([
      { buyerPhone: '512.555.0112' },
    ]);
  });

  test("excludes the phone number in the sender's support footer", async () => {
    const text =
      'Email: ann@example.com\nComments: Hi\n\nWheels dealer support\nPhone: 8005550100';
    expect(await readText(text)).toMatchObject({
      buyerPhone: null,
      message: 'Hi',
    });
  });

  test('gives one inquiry for each buyer of a digest', async () => {
    const text =
      'Name: Ann\nPhone: 5125550142\n\nName: Bo\nEmail: bo@example.com';
    expect(await readMail({ text })).toMatchObject([
      { buyerName: 'Ann', buyerPhone: '5125550142', buyerEmail: null },
      { buyerName: 'Bo', buyerPhone: null, buyerEmail: 'bo@example.com' },
    ]);
  });

  test("keeps a list of labels inside the buyer's message", async () => {
    const message =
      'I have a trade.\nYear: 2010\nMiles: 99000\nWhat is it worth?';
    expect(
      await readText(`Phone: 5125550142\nComments: ${message}`),
    ).toMatchObject({ message, wanted: null });
  });

  test("finds a VIN in the vehicle's title", async () => {
    const text = 'Phone: 5125550142\nVehicle: Durango (1C4RDJDG2KC812376)';
    expect((await readText(text)).vin).toBe('1C4RDJDG2KC812376');
  });

  test('is read from a web form', async () => {
    const form = 'full_name=Ann+Lo&email=ann%40example.com&message=Hi%2C+you';
    expect(
      await readText(form, 'application/x-www-form-urlencoded'),
    ).toMatchObject({
      buyerName: 'Ann Lo',
      buyerEmail: 'ann@example.com',
      message: 'Hi, you',
    });
  });

  test("keeps a trade-in's details apart from the wanted car's", async () => {
    const text =
      'Phone: 5125550142\n\nTrade-in:\nYear: 2011\nMake: Kia\n\nYear: 2019\nMake: Dodge';
    expect(await readText(text)).toMatchObject({
      wanted: '2019 Dodge',
      tradeIn: '2011 Kia',
    });
  });

  test('keeps the lines it does not know when there is no message', async () => {
    const lead = await readText('Phone: 5125550142\nBest time: evenings');
    expect(lead.message).toBe('Best time: evenings');
  });
});

describe('other text', () => {
  test("gives a call notice's number and source", async () => {
    const text = 'Phone lead from Wheels. Caller Id: 5125550142, 2 minutes';
    expect(await readText(text)).toMatchObject({
      buyerPhone: '5125550142',
      source: 'Wheels',
      message: text,
    });
  });

  test('takes someone who writes in their own words for the buyer', async () => {
    const [lead] = await readMail({
      from: 'Ann Lo <ann@example.com>',
      subject: 'Stock #A17',
      text: 'Call me on (512) 555-0142.',
    });
    expect(lead).toMatchObject({
      buyerName: 'Ann Lo',
      buyerEmail: 'ann@example.com',
      buyerPhone: '(512) 555-0142',
      buyerInferred: true,
      stock: 'A17',
      message: 'Stock #A17\n\nCall me on (512) 555-0142.',
    });
  });

  test('combines the sender with the phone number in their signature', async () => {
    const mail = {
      from: 'Ann Lo <ann@example.com>',
      text: 'Is it sold?\n\nCell: 5125550142',
    };
    expect(await readMail(mail)).toMatchObject([
      {
        buyerName: 'Ann Lo',
        buyerEmail: 'ann@example.com',
        buyerPhone: '5125550142',
      },
    ]);
  });

  test('excludes the signature that a reply quotes', async () => {
    const mail = {
      from: 'ann@example.com',
      subject: 'Re: Durango',
      text: 'Yes.\n\n> Phone: 5125550100',
    };
    expect(await readMail(mail)).toMatchObject([{ buyerPhone: null }]);
  });

  test('reads the author of a forwarded e-mail as the buyer', async () => {
    const text =
      '---- Forwarded message ----\nFrom: Ann Lo <ann@example.com>\n\nIs it sold?';
    const mail = { from: 'sam@harbor.example', subject: 'Fwd: Durango', text };
    expect(await readMail(mail)).toMatchObject([
      { buyerName: 'Ann Lo', buyerEmail: 'ann@example.com' },
    ]);
  });

  test('takes no robot for the buyer, and names a file it cannot keep', async () => {
    const attachments = [{ filename: 'offer.pdf', content: '%PDF' }];
    const [lead] = await readMail({ text: 'See attached.', attachments });
    expect(lead).toMatchObject({ buyerEmail: null, source: 'Wheels Market' });
    expect(lead.message).toContain('offer.pdf');
  });

  test('finds nothing in a blank message', async () => {
    expect(await readMessage(Buffer.from(' \r\n'))).toEqual([]);
  });
});
