import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { errorBodySchema } from '@lotlight/domain/errors';
import { version } from '../../package.json';
import type { Access } from './access';

function securityFor(access: Access | undefined): Record<string, string[]>[] {
  if (access === 'public') {
    return [];
  }
  return [
    access === 'signedIn' ? { session: [] } : { session: [], dealership: [] },
  ];
}

export const openApiOptions: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Lotlight', version },
    components: {
      securitySchemes: {
        session: { type: 'http', scheme: 'bearer' },
        dealership: { type: 'apiKey', in: 'header', name: 'X-Dealership-Id' },
      },
    },
  },
  transform(document) {
    const access = document.route.config?.access;
    const schema = {
      hide: document.url.startsWith('/office'),
      description: `Access: ${access}`,
      security: securityFor(access),
      ...document.schema,
      response: {
        default: errorBodySchema,
        ...(document.schema?.response ?? {}),
      },
    };
    return jsonSchemaTransform({ ...document, schema });
  },
};
