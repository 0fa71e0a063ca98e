import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { idSchema } from '@lotlight/domain/fields';
import type { Context } from '../context';

/** A subject's routes, typed by their zod schemas. */
export type Routes = FastifyPluginAsyncZod<Context>;

export const idParams = z.object({ id: idSchema });
