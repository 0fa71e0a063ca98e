import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { errorBodySchema } from '@lotlight/domain/errors';
import { version } from '../../package.json';
import type { Access } from './access';

declare module 'fastify' {
  interface FastifySchema {
    /** The multipart field that a route streams, and so has no body schema for. */
    fileField?: string;
    /** The media type of an answer that is not JSON. */
    answerType?: string;
  }
}

const uploadOf = (field?: string) =>
  field && {
    consumes: ['multipart/form-data'],
    body: z.object({ [field]: z.file() }),
  };

const answerOf = (type?: string) =>
  type && {
    200: { description: 'OK', content: { [type]: { schema: z.string() } } },
  };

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
      ...uploadOf(document.schema?.fileField),
      ...document.schema,
      response: {
        default: errorBodySchema,
        ...answerOf(document.schema?.answerType),
        ...(document.schema?.response ?? {}),
      },
    };
    return jsonSchemaTransform({ ...document, schema });
  },
};
