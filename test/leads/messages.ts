/** An ADF prospect. Each part can be replaced by markup of the test's own. */
export function prospect({
  id = '<id sequence="1" source="Wheels">7001</id>',
  date = '2026-04-02T09:15:00-05:00',
  vehicle = '<year>2019</year><make>Dodge</make><model>Durango</model><vin>1C4RDJDG2KC812376</vin><stock>00731</stock>',
  before = '',
  name = '<name part="first">Zoë</name><name part="last">Ibáñez</name>',
  email = 'zoe@example.com',
  phones = '<phone>(512) 555-0147</phone>',
  comments = 'Is it still there? Mom &amp; I can come at 5.',
  provider = '<name part="full">Wheels Market</name>',
} = {}) {
  return `<prospect status="new">
  ${id}
  <requestdate>${date}</requestdate>
  ${before}
  <vehicle interest="buy" status="used">${vehicle}</vehicle>
  <customer>
    <contact>${name}<email>${email}</email>${phones}</contact>
    <comments>${comments}</comments>
  </customer>
  <vendor>
    <vendorname>Harbor Cars</vendorname>
    <contact><name>Front Desk</name><email>desk@harbor.example</email><phone>512-555-0100</phone></contact>
  </vendor>
  <provider>${provider}<contact><name>Support</name><email>help@wheels.example</email></contact></provider>
</prospect>`;
}

export const adfOf = (...prospects: string[]) =>
  `<?xml version="1.0"?>\n<?adf version="1.0"?>\n<adf>\n${prospects.join('\n')}\n</adf>\n`;

export const adf = (parts?: Parameters<typeof prospect>[0]) =>
  adfOf(prospect(parts));

export const LABELLED = `New lead from Wheels.example

Shopper:
First Name: Omar
Last Name: Haddad
E-mail Address: omar@example.com
Home Phone: 512 555 0111
Cell: 512.555.0112

Comments:
Does it tow?
PS: I work nights.

Listing:
Vehicle: 2019 Dodge Durango GT
Stock #: 00731
VIN: 1c4rdjdg2kc812376
Price: $24,500
`;
