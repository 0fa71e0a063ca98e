import { buildApp } from '../../server/app';

/** Every route that the server registers, with its `name` ("GET /leads/:id") and `access`. */
export async function listRoutes(context) {
  const routes = [];
  const app = buildApp(context);
  app.addHook('onRoute', ({ method: methods, url, config, schema }) => {
    for (const method of [methods].flat().filter(name => name !== 'HEAD')) {
      routes.push({
        name: `${method} ${url}`,
        method,
        url,
        schema,
        access: config?.access,
      });
    }
  });
  await app.ready();
  await app.close();
  return routes;
}
