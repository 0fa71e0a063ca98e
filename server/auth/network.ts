import ipaddr from 'ipaddr.js';

/** What counts as one sender: an IPv4 address, or the /64 that an IPv6 line is given. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}
