import { LIMITS } from '@lotlight/domain/limits';
import { listRoutes } from '../../test/access/routeTable';
import { serverForTests } from '../../test/support/testServer';

const server = serverForTests();
let paths;
beforeAll(
  async () => ({ paths } = (await server.anonymous.get('/openapi.json')).body),
);

const schemaOf = part => part.content['application/json'].schema;

test('every route of the API is described, with its errors and who may call it', async () => {
  const routes = (await listRoutes(server.context)).filter(
    ({ url, schema }) => !url.startsWith('/office') && !schema?.hide,
  );
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(routes.length);
  for (const { method, url, access } of routes) {
    const operation =
      paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    expect(operation.summary).toBeTruthy();
    expect(operation.security).toHaveLength(access === 'public' ? 0 : 1);
    expect(schemaOf(operation.responses.default).required).toEqual([
      'code',
      'message',
    ]);
    expect(`${url} ${Object.keys(operation.responses)}`).toMatch(/ [23]\d\d/);
  }
});

test('bodies are described by the schemas that check them', () => {
  const { required, properties } = schemaOf(
    paths['/vehicles'].post.requestBody,
  );
  expect(required.sort()).toEqual([
    'make',
    'mileage',
    'model',
    'priceCents',
    'year',
  ]);
  expect(properties.mileage).toMatchObject({
    type: 'integer',
    maximum: LIMITS.mileage,
  });
});

test('the routes that take an Idempotency-Key say so, and a photo is a file', () => {
  const keyed = Object.keys(paths).filter(path =>
    paths[path].post?.parameters?.some(
      ({ name }) => name === 'idempotency-key',
    ),
  );
  expect(keyed.sort()).toEqual([
    '/leads',
    '/leads/{id}/activities',
    '/vehicles',
    '/vehicles/{id}/photos',
  ]);
  expect(
    paths['/vehicles/{id}/photos'].post.requestBody.content[
      'multipart/form-data'
    ].schema.required,
  ).toEqual(['photo']);
});
