import {
  parseProspects,
  type Field,
  type Prospect,
  type Section,
} from './adfMarkup';
import { htmlToText, looksLikeHtml } from './htmlToText';
import {
  parsePhone,
  asVin,
  emailIn,
  joined,
  oneLine,
  paragraphs,
  type Inquiry,
} from './inquiry';

function filled(section: Section | undefined, ...tags: string[]): Field[] {
  return (section?.fields ?? []).filter(
    field => tags.includes(field.tag) && oneLine(field.text),
  );
}

const valueOf = (section: Section | undefined, ...tags: string[]) =>
  oneLine(filled(section, ...tags)[0]?.text);

const attribute = (element: Field | Section, name: string) =>
  element.attributes[name]?.trim().toLowerCase() ?? '';

const isPreferred = (field: Field) =>
  /^(1|true|yes)$/.test(attribute(field, 'preferredcontact'));

const isTradeIn = (vehicle: Section) =>
  /trade|sell/.test(
    attribute(vehicle, 'interest') + attribute(vehicle, 'status'),
  );

/** Web forms escape punctuation before the ADF writer escapes it again. */
const decodePunctuation = (text: string) =>
  text.replace(/&(amp|apos|quot|nbsp|#0?39|#x27);/g, entity =>
    htmlToText(entity),
  );

/** Removes a co-buyer's <contact>, so that two people's details are not mixed. */
function selectPrimaryContact(customer: Section): Section {
  const namedContacts = new Set(
    filled(customer, 'name')
      .map(name => name.contact)
      .filter(contact => contact !== undefined),
  );
  const [firstContact] = namedContacts;
  const primaryContact =
    [...namedContacts].find(contact => contact.primarycontact === '1') ??
    firstContact;
  const fields = customer.fields.filter(
    ({ contact }) =>
      !contact || contact === primaryContact || !namedContacts.has(contact),
  );
  return { ...customer, fields };
}

function readName(customer: Section) {
  const names = filled(customer, 'name');
  const findPart = (pattern: RegExp, ...tags: string[]) =>
    oneLine(
      names.find(name =>
        pattern.test(attribute(name, 'part') || attribute(name, 'type')),
      )?.text,
    ) ?? valueOf(customer, ...tags);
  const full = findPart(/^full/, 'fullname');
  const last = findPart(/^(last|sur|family)/, 'lastname', 'last');
  const middle = findPart(/^middle/);
  const first = findPart(/^(first|given)/, 'firstname', 'first');
  if (full || first) {
    return full ?? joined([first, middle, last]);
  }
  const unmarked = joined([
    ...new Set(
      names.filter(name => !attribute(name, 'part')).map(name => name.text),
    ),
  ]);
  return last && unmarked?.endsWith(last)
    ? unmarked
    : joined([unmarked, middle, last]);
}

const getPhoneType = (phone: Field) =>
  `${phone.tag} ${attribute(phone, 'type')}`;

function readPhone(customer: Section) {
  const phones = customer.fields.filter(
    field =>
      field.tag.includes('phone') &&
      parsePhone(field.text) &&
      !/fax|pager/.test(getPhoneType(field)),
  );
  const mobile = phones.find(phone => /cell|mobile/.test(getPhoneType(phone)));
  return parsePhone((phones.find(isPreferred) ?? mobile ?? phones[0])?.text);
}

function readEmail(customer: Section | undefined) {
  const emails = filled(customer, 'email').filter(({ text }) => emailIn(text));
  return emailIn((emails.find(isPreferred) ?? emails[0])?.text);
}

function readComments(section: Section | undefined) {
  const text = filled(section, 'comments', 'comment')
    .map(field => field.text)
    .join('\n');
  return paragraphs(
    looksLikeHtml(text) ? htmlToText(text) : decodePunctuation(text),
  );
}

const titleOf = (vehicle: Section | undefined) =>
  joined(['year', 'make', 'model', 'trim'].map(tag => valueOf(vehicle, tag)));

function describeTradeIn(vehicle: Section) {
  const [odometer] = filled(vehicle, 'odometer');
  const distance =
    odometer && joined([odometer.text, odometer.attributes.units]);
  return joined([titleOf(vehicle), distance, valueOf(vehicle, 'vin')], ', ');
}

function readSource(prospect: Prospect, provider: Section | undefined) {
  const name = filled(provider, 'name').find(field => !field.contact);
  const id = prospect.fields.find(
    field => field.tag === 'id' && oneLine(field.attributes.source),
  );
  return oneLine(name?.text ?? id?.attributes.source);
}

function readProspect(prospect: Prospect): Inquiry {
  const sections = (tag: string) =>
    prospect.sections.filter(section => section.tag === tag);
  const [customer = prospect] = sections('customer');
  const vehicles = sections('vehicle');
  const requestedVehicle = vehicles.find(
    vehicle =>
      !isTradeIn(vehicle) && vehicle.fields.some(field => oneLine(field.text)),
  );
  const buyer = selectPrimaryContact(customer);
  const buyerName = readName(buyer);

  return {
    buyerName: buyerName && decodePunctuation(buyerName),
    buyerPhone: readPhone(buyer),
    buyerEmail: readEmail(buyer),
    buyerInferred: false,
    message:
      readComments(customer) ??
      readComments(prospect) ??
      readComments(requestedVehicle),
    source: readSource(prospect, sections('provider')[0]),
    wanted: titleOf(requestedVehicle),
    vin: asVin(valueOf(requestedVehicle, 'vin')),
    stock: valueOf(requestedVehicle, 'stock', 'stocknumber'),
    tradeIn: joined(vehicles.filter(isTradeIn).map(describeTradeIn), '; '),
    reference: joined(
      filled(prospect, 'id', 'requestdate').map(field => field.text),
    ),
  };
}

/** Reads the Auto-lead Data Format: one inquiry for each prospect. */
export function readAdf(xml: string): Inquiry[] {
  return parseProspects(xml)
    .filter(prospect => prospect.sections.length + prospect.fields.length > 0)
    .map(readProspect);
}
