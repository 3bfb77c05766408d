import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import helmet from 'helmet';
import { Refusal, refusals } from '@desk/core/model/refusal';
import type { Config } from '../config/config';

export function addGuards(http: FastifyInstance, config: Config): void {
  const secure = config.url.startsWith('https:');
  // Fastify's own plugin would work out the same headers again for each request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      directives: {
        'base-uri': ["'none'"],
        'font-src': ["'self'"],
        'frame-ancestors': ["'none'"],
        'img-src': ["'self'", 'data:', 'blob:'],
        // React Native for the web writes its styles into the page.
        'style-src': ["'self'", "'unsafe-inline'"],
        // Over plain HTTP, as on a local network, an upgrade would break every request.
        'upgrade-insecure-requests': secure ? [] : null,
      },
    },
    frameguard: { action: 'deny' },
    crossOriginOpenerPolicy: secure,
    originAgentCluster: secure,
    referrerPolicy: { policy: 'same-origin' },
    strictTransportSecurity: secure && { includeSubDomains: false },
  });
  const sample = new ServerResponse(new IncomingMessage(new Socket()));
  setHeaders(sample.req, sample, () => undefined);
  const headers = { ...sample.getHeaders() };
  http.addHook('onRequest', (_request, reply, next) => {
    void reply.headers(headers);
    next();
  });
}

/** Browsers name the page behind every POST. A cookie counts only when that page is ours. */
export function requireOwnOrigin({ headers, host }: FastifyRequest, config: Config): void {
  const { origin } = headers;
  // A desk may answer to several names, but a page that came over plain HTTP is not that of an HTTPS desk.
  const ours = [config.url, `https://${host}`, `${new URL(config.url).protocol}//${host}`];
  if (origin === undefined || ours.includes(origin)) return;
  throw new Refusal(refusals.notPermitted);
}
