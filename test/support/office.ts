import { createClient } from './client';

const tokenIn = page => /name="_csrf"\s+value="([^"]+)"/.exec(page)?.[1];

/** A client that keeps cookies, and posts forms with the last CSRF token that it was shown. */
export function createOfficeVisitor(url) {
  const client = createClient(url);
  const cookies = new Map();
  const visitor = {
    cookies,
    csrfToken: '',
    async send(method, path, body?, headers = {}) {
      const cookie = [...cookies].map(pair => pair.join('=')).join('; ');
      const response = await client.send(method, path, body, {
        cookie,
        ...headers,
      });
      for (const line of response.headers.getSetCookie()) {
        cookies.set(...line.split(';')[0].split('='));
      }
      visitor.csrfToken = tokenIn(response.body) ?? visitor.csrfToken;
      return { ...response, location: response.headers.get('location') };
    },
    get: path => visitor.send('GET', path),
    post: (path, fields = {}, headers?) =>
      visitor.send(
        'POST',
        path,
        new URLSearchParams({ _csrf: visitor.csrfToken, ...fields }),
        headers,
      ),
  };
  return visitor;
}

/** A visitor who has given this user's password on the office's sign-in page. */
export async function signInToOffice(url, { email, password }) {
  const visitor = createOfficeVisitor(url);
  await visitor.get('/office/sign-in');
  visitor.answer = await visitor.post('/office/sign-in', { email, password });
  return visitor;
}

/** A new owner's API client, their signed-in `office`, and the `base` of their pages. */
export async function addOfficeOwner(server, options?) {
  const owner = await server.addMember('owner', options);
  const office = await signInToOffice(server.url, owner.user);
  return {
    owner,
    office,
    dealership: owner.dealership,
    base: `/office/${owner.dealership.id}`,
  };
}
