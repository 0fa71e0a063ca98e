import { z } from 'zod';
import type { Routes } from './routes';

export const operationRoutes: Routes = async (app, { pool }) => {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Whether this instance can serve',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await pool.query('select');
      return { status: 'ok' as const };
    },
  );

  app.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { hide: true } },
    async () => app.swagger(),
  );
};
