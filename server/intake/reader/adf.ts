import {
  parseProspects,
  type Field,
  type Prospect,
  type Section,
} from './adfMarkup';
import { htmlText, looksLikeHtml } from './htmlText';
import {
  asPhone,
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

const isBuyersOwn = (vehicle: Section) =>
  /trade|sell/.test(attribute(vehicle, 'interest'));

function nameOf(customer: Section | undefined) {
  const part = (pattern: RegExp) =>
    filled(customer, 'name').find(name => pattern.test(attribute(name, 'part')))
      ?.text;
  const whole = part(/^full/);
  const unmarked = part(/^$/);
  const first = part(/^(first|given)/) ?? valueOf(customer, 'firstname');
  const last = part(/^(last|sur|family)/) ?? valueOf(customer, 'lastname');
  return oneLine(whole) ?? joined([first ?? unmarked, part(/^middle/), last]);
}

function phoneOf(customer: Section | undefined) {
  const phones = filled(customer, 'phone').filter(
    phone => asPhone(phone.text) && !/fax|pager/.test(attribute(phone, 'type')),
  );
  const mobile = phones.find(phone =>
    /cell|mobile/.test(attribute(phone, 'type')),
  );
  return asPhone((phones.find(isPreferred) ?? mobile ?? phones[0])?.text);
}

function emailOf(customer: Section | undefined) {
  const emails = filled(customer, 'email').filter(({ text }) => emailIn(text));
  return emailIn((emails.find(isPreferred) ?? emails[0])?.text);
}

function commentsOf(section: Section | undefined) {
  const text = filled(section, 'comments', 'comment')
    .map(field => field.text)
    .join('\n');
  return paragraphs(looksLikeHtml(text) ? htmlText(text) : text);
}

const titleOf = (vehicle: Section | undefined) =>
  joined(['year', 'make', 'model', 'trim'].map(tag => valueOf(vehicle, tag)));

function describeTradeIn(vehicle: Section) {
  const [odometer] = filled(vehicle, 'odometer');
  const distance =
    odometer && joined([odometer.text, odometer.attributes.units]);
  return joined([titleOf(vehicle), distance, valueOf(vehicle, 'vin')], ', ');
}

function sourceOf(prospect: Prospect, provider: Section | undefined) {
  const name = filled(provider, 'name').find(field => !field.inContact);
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
  const wanted = vehicles.find(vehicle => !isBuyersOwn(vehicle));

  return {
    buyerName: nameOf(customer),
    buyerPhone: phoneOf(customer),
    buyerEmail: emailOf(customer),
    buyerInferred: false,
    message: commentsOf(customer) ?? commentsOf(prospect) ?? commentsOf(wanted),
    source: sourceOf(prospect, sections('provider')[0]),
    wanted: titleOf(wanted),
    vin: asVin(valueOf(wanted, 'vin')),
    stock: valueOf(wanted, 'stock', 'stocknumber'),
    tradeIn: joined(vehicles.filter(isBuyersOwn).map(describeTradeIn), '; '),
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
