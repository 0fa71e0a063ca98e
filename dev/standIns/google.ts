import { createServer } from 'node:http';
import { html } from 'hono/html';
import {
  Events,
  OAuth2Issuer,
  OAuth2Service,
  type MutableRedirectUri,
  type MutableToken,
  type TokenRequestIncomingMessage,
} from 'oauth2-mock-server';
import { newSecret } from '../../server/secrets';
import { listen, LOOPBACK } from '../listen';

const queryOf = (request: { url?: string }) =>
  new URLSearchParams(request.url?.split('?')[1]);

const chooser = (query: URLSearchParams, accounts: { email: string }[]) => {
  const carried = [...query].map(
    ([name, value]) =>
      html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>Local stand-in for Google</title>
        <style>
          body {
            font: 16px system-ui;
            max-width: 24rem;
            margin: 2rem auto;
            padding: 0 1rem;
          }
          form {
            display: grid;
            gap: 0.5rem;
            margin-block: 1.5rem;
          }
          button,
          input {
            font: inherit;
            padding: 0.7rem;
          }
        </style>
      </head>
      <body>
        <h1>Choose an account</h1>
        <p>This local page stands in for Google.</p>
        <form>
          ${carried}
          ${accounts.map(({ email }) => html`<button name="email" value="${email}">${email}</button>`)}
        </form>
        <form>
          ${carried}
          <label for="email">Email</label>
          <input id="email" name="email" type="email" required />
          <label
            ><input type="checkbox" name="unvouched" /> Google doesn't vouch for
            this address</label
          >
          <button>Continue</button>
          <button name="cancel" formnovalidate>Cancel</button>
        </form>
      </body>
    </html>`;
};

function claimsOf(choice: URLSearchParams) {
  const email = choice.get('email') ?? '';
  return {
    sub: `google:${email.toLowerCase()}`,
    email,
    email_verified: true,
    hd: choice.has('unvouched') ? undefined : email.split('@')[1],
  };
}

/** An OpenID provider whose page offers `accounts`, takes any other address, or cancels. */
export async function startGoogle(accounts: { email: string }[] = []) {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('RS256');
  const service = new OAuth2Service(issuer);
  const claimsByCode = new Map<unknown, object>();

  const server = createServer(async (request, response) => {
    const query = queryOf(request);
    if (request.url?.startsWith('/authorize') && !query.has('email')) {
      response.setHeader('content-type', 'text/html; charset=utf-8');
      response.end(String(await chooser(query, accounts)));
    } else {
      service.requestHandler(request, response);
    }
  });
  issuer.url = `http://${LOOPBACK}:${await listen(server)}`;

  const google = {
    settings: {
      GOOGLE_ISSUER: issuer.url,
      GOOGLE_CLIENT_ID: 'lotlight',
      GOOGLE_CLIENT_SECRET: newSecret(),
    },
    /** Claims that a test lays over every token. */
    claims: {},
    async close() {
      server.close().closeAllConnections();
    },
  };

  service.on(
    Events.BeforeAuthorizeRedirect,
    ({ url }: MutableRedirectUri, request) => {
      const choice = queryOf(request);
      claimsByCode.set(url.searchParams.get('code'), claimsOf(choice));
      if (choice.has('cancel')) {
        url.searchParams.delete('code');
        url.searchParams.set('error', 'access_denied');
      }
    },
  );
  service.on(
    Events.BeforeTokenSigning,
    ({ payload }: MutableToken, { body }: TokenRequestIncomingMessage) =>
      Object.assign(payload, claimsByCode.get(body.code), google.claims),
  );
  return google;
}
