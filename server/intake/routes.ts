import { z } from 'zod';
import { notFound } from '@lotlight/domain/errors';
import { leadIdsSchema } from '@lotlight/domain/lead';
import { LIMITS } from '@lotlight/domain/limits';
import type { Routes } from '../http/routes';
import { dealershipWithKey } from './keys';
import { receiveMessage } from './receive';

export const intakeRoutes: Routes = async (app, { db }) => {
  // Senders label their content unreliably, so the reader gets the bytes.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) =>
    done(null, body),
  );

  app.post(
    '/intake/:key',
    {
      config: { access: 'public' },
      bodyLimit: LIMITS.intakeBytes,
      schema: {
        summary: 'Take in leads sent as ADF XML, plain text or a whole e-mail',
        params: z.object({ key: z.string() }),
        response: { 200: leadIdsSchema },
      },
    },
    async ({ params, body, headers }) => {
      const dealershipId = await dealershipWithKey(db, params.key);
      if (!dealershipId) {
        throw notFound('Lead address');
      }
      const bytes = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
      const type = headers['content-type'];
      return { leadIds: await receiveMessage(db, dealershipId, bytes, type) };
    },
  );
};
