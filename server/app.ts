import { randomUUID } from 'node:crypto';
import swagger from '@fastify/swagger';
import fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
} from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { notFound, Refusal } from '@lotlight/domain/errors';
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
import { ignoreContentTypeOfEmptyBody } from './http/emptyInput';
import { sendError, validateWithZod } from './http/errors';
import { setCommonHeaders } from './http/headers';
import { openApiOptions } from './http/openApi';
import { operationRoutes } from './http/operations';
import type { Routes } from './http/routes';
import { intakeRoutes } from './intake/routes';
import { leadRoutes } from './leads/routes';
import { liveRoutes } from './live/routes';
import { privacyPage } from './office/pages/privacy';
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
  privacyPage,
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
    // Its errors about an address quote that address, and skip the hooks.
    frameworkErrors: (_error, request, reply) =>
      setCommonHeaders(request, reply, () =>
        sendError(
          new Refusal('invalid', "The address can't be read"),
          request,
          reply,
        ),
      ),
    ...connectionLimits(),
  });
  hangUpOnceDrained(app);
  app.removeContentTypeParser('text/plain');
  app.setValidatorCompiler(validateWithZod);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw notFound('Route');
  });

  app.addHook('onRequest', setCommonHeaders);
  app.addHook('onRequest', ignoreContentTypeOfEmptyBody);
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
