import { randomUUID } from 'node:crypto';
import swagger from '@fastify/swagger';
import fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
} from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { notFound } from '@lotlight/domain/errors';
import { LIMITS } from '@lotlight/domain/limits';
import { aiRoutes } from './ai/routes';
import { googleRoutes } from './auth/google/routes';
import { alertLinkRoutes } from './alerts/linkPage';
import { authRoutes } from './auth/routes';
import { catalogRoutes } from './catalog/routes';
import type { Context } from './context';
import { dashboardRoutes } from './dashboard/routes';
import { enforceAccess } from './http/access';
import { connectionLimits, hangUpOnceDrained } from './http/connections';
import { sendError, validateWithZod } from './http/errors';
import { openApiOptions } from './http/openApi';
import { operationRoutes } from './http/operations';
import type { Routes } from './http/routes';
import { intakeRoutes } from './intake/routes';
import { leadRoutes } from './leads/routes';
import { liveRoutes } from './live/routes';
import { officeRoutes } from './office/routes';
import { photoRoutes } from './photos/routes';
import { vehicleRoutes } from './vehicles/routes';

const SUBJECTS: Routes[] = [
  aiRoutes,
  photoRoutes,
  vehicleRoutes,
  dashboardRoutes,
  leadRoutes,
  intakeRoutes,
  alertLinkRoutes,
  liveRoutes,
  authRoutes,
  googleRoutes,
  officeRoutes,
  catalogRoutes,
  operationRoutes,
];

export function buildApp(context: Context): FastifyInstance {
  const app = fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    // Fastify's own lines hold the URL, where keys and searches travel.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: context.settings.TRUST_PROXY ?? false,
    bodyLimit: LIMITS.requestBytes,
    frameworkErrors: sendError,
    ...connectionLimits(),
  });
  hangUpOnceDrained(app);
  app.setValidatorCompiler(validateWithZod);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw notFound('Route');
  });

  // Built once here; Fastify's helmet plugin builds it again for every request.
  const setSecureHeaders = helmet();
  app.addHook('onRequest', (request, reply, done) => {
    reply
      .header('x-request-id', request.id)
      .header('cache-control', 'no-store');
    setSecureHeaders(request.raw, reply.raw, () => done());
  });
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
        userId: request.caller?.userId,
      },
      'request',
    );
    done();
  });

  app.register(swagger, openApiOptions);
  app.register(async guarded => {
    enforceAccess(guarded, context);
    for (const routes of SUBJECTS) {
      guarded.register(routes, context);
    }
  });
  return app;
}
