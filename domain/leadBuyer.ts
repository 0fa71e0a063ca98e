export const UNNAMED_BUYER = 'Unknown buyer';
export const ERASED_BUYER = 'Erased buyer';

export interface Buyer {
  buyerName: string;
  buyerPhone: string | null;
  buyerEmail: string | null;
}

const SHORTEST_PHONE = 7;
const LONGEST_PHONE = 17;

/** The digits to dial, without an extension or a remark such as "(cell)". */
export function dialable(phone: string): string {
  const [number = ''] = /[+\d][\d\s()./\u2010-\u2015-]*/.exec(phone) ?? [];
  return number.replace(/\(0\)|[^+\d]/g, '');
}

export function isPhone(text: string): boolean {
  const digits = dialable(text).replace(/^[+0]+/, '');
  return digits.length >= SHORTEST_PHONE && digits.length <= LONGEST_PHONE;
}

/** The same for a number with or without its country code or trunk zero. */
export const phoneKey = (phone: string) => dialable(phone).slice(-9);

const nameKey = (name: string) =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f.'’]/g, '')
    .split(/[\s,-]+/)
    .sort()
    .join('');

function compareBuyers(a: Buyer, b: Buyer) {
  const keysOf = ({ buyerName, buyerPhone, buyerEmail }: Buyer) => [
    buyerName === UNNAMED_BUYER ? null : nameKey(buyerName),
    buyerPhone && phoneKey(buyerPhone),
    buyerEmail?.toLowerCase(),
  ];
  const theirs = keysOf(b);
  const [name, phone, email] = keysOf(a).map((key, index) =>
    key && theirs[index] ? key === theirs[index] : undefined,
  );
  const details = [name, phone, email];
  return {
    sameName: name === true,
    shareContact: Boolean(phone || email),
    agreements: details.filter(Boolean).length,
    disagree: details.includes(false),
  };
}

export const hasSameName = (a: Buyer, b: Buyer) => compareBuyers(a, b).sameName;

/** Safe to merge: a couple may share a phone, so no detail may differ. */
export function isSameBuyer(a: Buyer, b: Buyer): boolean {
  const { shareContact, disagree } = compareBuyers(a, b);
  return shareContact && !disagree;
}

/** Wider, for erasure: also one who changed their number, address or spelling. */
export const isLikelySameBuyer = (a: Buyer, b: Buyer) =>
  isSameBuyer(a, b) || compareBuyers(a, b).agreements >= 2;
