import type { FastifyInstance } from 'fastify';
import type { Desk } from '../desk/desk';

/** Behind a proxy that is not trusted, everyone shares its address, and with it the limits on sign-in. */
export function warnOfUntrustedProxy(http: FastifyInstance, { config, log }: Desk): void {
  if (config.trustedProxies.length > 0) return;
  let warned = false;
  http.addHook('onRequest', ({ headers, ip }, _reply, next) => {
    if (!warned && headers['x-forwarded-for']) {
      warned = true;
      log.warn(
        `X-Forwarded-For from ${ip} is ignored. If that is your proxy, add it to DESK_TRUSTED_PROXIES`,
      );
    }
    next();
  });
}
