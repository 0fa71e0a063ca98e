import fc from 'fast-check';
import { z } from 'zod';
import { pathIn } from '../../access/shop';
import {
  jsonFor,
  oddHeader,
  oddJson,
  oddText,
  sometimes,
  tamperedCursor,
} from './badInput';

const JSON_TYPE = { 'content-type': 'application/json' };

const inputOf = schema =>
  z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

/** The route's path, with any of its parameters replaced. */
function paths(route, shop) {
  const real = pathIn(shop, route).split('/');
  const odd = oddText.map(text =>
    encodeURIComponent(text.slice(0, 200).toWellFormed()),
  );
  const segments = route.url
    .split('/')
    .map((segment, at) =>
      segment.startsWith(':')
        ? sometimes(odd, fc.constant(real[at]))
        : fc.constant(segment),
    );
  return fc.tuple(...segments).map(parts => parts.join('/'));
}

/** Fields as a query or a form, any of them odd, missing or given twice. */
function encodedFields(fields) {
  const odd = fc.oneof(fc.tuple(oddText), fc.array(oddText, { maxLength: 2 }));
  const pairs = Object.entries(fields).map(([name, value]) =>
    sometimes(odd, fc.constant([value]), Object.keys(fields).length + 1).map(
      values => values.map(one => [name, one]),
    ),
  );
  return fc.tuple(...pairs).map(all => new URLSearchParams(all.flat()));
}

const scalarsIn = text =>
  text.startsWith('{')
    ? Object.entries(JSON.parse(text)).filter(
        ([, value]) => typeof value !== 'object',
      )
    : [];

function queries({ schema }, known, cursor) {
  if (!schema?.querystring) {
    return encodedFields({ code: 'a', event: '', before: '1' });
  }
  const fromSchema = jsonFor(inputOf(schema.querystring), known).chain(text =>
    encodedFields(Object.fromEntries(scalarsIn(text))),
  );
  return cursor
    ? sometimes(
        tamperedCursor(cursor).map(odd => `cursor=${odd}`),
        fromSchema,
        3,
      )
    : fromSchema;
}

function uploads(form) {
  const [[field, file]] = form;
  const content = sometimes(
    fc.oneof(
      fc.nat(file.size).map(size => file.slice(0, size)),
      oddText,
    ),
    fc.constant(file),
    3,
  );
  return fc
    .tuple(sometimes(oddText, fc.constant(field)), content, oddText)
    .map(([name, bytes, fileName]) => {
      const body = new FormData();
      body.set(name, new Blob([bytes]), fileName);
      return { body };
    });
}

function contents({ method, schema }, known, example) {
  if (method === 'GET') {
    return fc.constant({});
  }
  const asJson = (
    schema?.body ? jsonFor(inputOf(schema.body), known) : oddJson
  ).map(body => ({ body, headers: JSON_TYPE }));
  if (example instanceof FormData) {
    return sometimes(asJson, uploads(example));
  }
  return example?._csrf
    ? sometimes(
        asJson,
        encodedFields(example).map(body => ({ body })),
      )
    : asJson;
}

/** Requests made from a route's schemas, an `example` of its form or upload, and a real `cursor`. */
export const requestsFor = (route, { shop, known, example, cursor }) =>
  fc
    .tuple(
      paths(route, shop),
      queries(route, known, cursor),
      contents(route, known, example),
      sometimes(oddHeader, fc.constant({}), 5),
    )
    .map(([path, query, { body, headers }, extra]) => ({
      // Node itself turns away a longer address.
      path: `${path}?${query}`.slice(0, 10_000),
      body,
      headers: { ...headers, ...extra },
    }));
