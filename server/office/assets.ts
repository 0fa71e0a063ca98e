import serveFiles from '@fastify/static';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { serverPath } from '../paths';

/** Filled by the server's build, from ./assets and the app's theme and fonts. */
export const ASSET_DIR = serverPath('dist', 'office');

export const assetPath = (file: string) => `/office/assets/${file}`;

export const assetRoutes: Routes = async app => {
  await app.register(serveFiles, { root: ASSET_DIR, serve: false });
  app.get(
    '/assets/:file',
    {
      config: { access: 'public' },
      schema: {
        params: z.object({
          file: z.string().regex(/^\w[\w-]*\.\w+$/, 'Not a file name'),
        }),
      },
    },
    ({ params: { file } }, reply) =>
      reply.sendFile(file, { maxAge: file.endsWith('.ttf') ? '30d' : 0 }),
  );
};
