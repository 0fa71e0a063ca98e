import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { readLink } from '../incomingLinks';

const leadId = randomUUID();
const dealership = randomUUID();

test.each([
  [
    `leads/${leadId}?dealership=${dealership}`,
    { lead: { leadId, dealership } },
  ],
  [`leads/${leadId.toUpperCase()}/`, { lead: { leadId } }],
  ['sign-in?code=a%2Bb&confirm=1', { signIn: { code: 'a+b', confirm: '1' } }],
  ['sign-in?code=abc#', { signIn: { code: 'abc' } }],
  ['sign-in?error=cancelled', { signIn: { error: 'cancelled' } }],
  ['sign-in?error=Call+555-0100', { signIn: { error: 'failed' } }],
])('reads link %#', (path, link) => {
  expect(readLink(`com.lotlight.app://${path}`)).toMatchObject(link);
});

test.each([
  null,
  `https://example.com/leads/${leadId}`,
  'com.lotlight.app://',
  'com.lotlight.app://leads/..%2Fme',
  'com.lotlight.app://leads/%E0%A4%A',
])('ignores link %#', url => {
  expect(readLink(url)).toEqual({});
});

test('no text in place of an id reaches a screen', () => {
  fc.assert(
    fc.property(fc.string(), text => {
      expect(readLink(`com.lotlight.app://leads/${text}`)).toEqual({});
    }),
  );
});
