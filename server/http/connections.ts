import type { FastifyInstance } from 'fastify';
import { LIMITS } from '@lotlight/domain/limits';

/** Fastify's options that cut off a sender who is slow, silent or never finishes. */
export const connectionLimits = () => ({
  requestTimeout: LIMITS.requestSeconds * 1_000,
  connectionTimeout: LIMITS.silentRequestSeconds * 1_000,
  http: {
    headersTimeout: LIMITS.headerSeconds * 1_000,
    connectionsCheckingInterval: 1_000,
  },
  // A request that slips in while the server drains is served like any other.
  return503OnClosing: false,
});

/** A connection that is busy at the close would otherwise be kept alive after its answer. */
export function hangUpOnceDrained(app: FastifyInstance) {
  app.addHook('preClose', async () => {
    const timer = setInterval(() => app.server.closeIdleConnections(), 100);
    app.server.once('close', () => clearInterval(timer));
    timer.unref();
  });
}
