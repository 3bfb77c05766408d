import type { FastifyInstance } from 'fastify';
import { operationEndpoints } from '@desk/core/api/operations';
import { Refusal, refusals } from '@desk/core/model/refusal';
import { second } from '@desk/core/model/time';
import type { Desk } from '../../desk/desk';
import { bearerToken, serve, type Route } from '../../http/route';
import { listFailedJobs, retryFailedJobs } from './failed-jobs';

export const operationRoutes: Route[] = serve(operationEndpoints, {
  listFailedJobs: ({ read, query }) => listFailedJobs(read, query),
  retryFailedJobs: async ({ write, body }) => ({
    retried: await write((it) => retryFailedJobs(it, body.id)),
  }),
});

const path = '/metrics';
// The operator's token is no member's, so the route checks it by itself.
const options = { config: { access: 'public' as const }, schema: { hide: true } };

/** Without a token nothing is loaded or measured. */
export async function mountMetrics(http: FastifyInstance, desk: Desk): Promise<void> {
  const { metricsToken } = desk.config;
  if (!metricsToken) {
    const message = 'Metrics are off. Set DESK_METRICS_TOKEN to turn them on';
    http.get(path, options, () => Promise.reject(new Refusal(refusals.notFound, { message })));
    return;
  }
  const { createMetrics } = await import('./metrics');
  const metrics = createMetrics(desk, () => http.websocketServer.clients.size);
  http.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, next) => {
    // The pattern, since an address may hold a token and would make a series each.
    metrics.noteRequest({ method, route: routeOptions.url ?? '', status: statusCode }, elapsedTime / second);
    next();
  });
  // Comparing signatures takes the same time however much of a guess is right.
  const signature = desk.keys.sign('metrics', metricsToken);
  http.get(path, options, async (request, reply) => {
    if (!desk.keys.verifies('metrics', bearerToken(request) ?? '', signature))
      throw new Refusal(refusals.signInAgain, { message: 'Send DESK_METRICS_TOKEN as a bearer token' });
    return reply
      .type(metrics.contentType)
      .header('cache-control', 'no-store')
      .send(await metrics.scrape());
  });
}
