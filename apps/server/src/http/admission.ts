import type { FastifyInstance, FastifySchema, onRequestAsyncHookHandler } from 'fastify';
import type { Endpoint } from '@desk/core/api/endpoint';
import { memberActor } from '@desk/core/model/actor';
import { requireAllowed } from '@desk/core/rules/permissions';
import type { Desk } from '../desk/desk';
import { createRateLimits } from './rate-limits';
import { bearerToken, type Authenticate, type Caller } from './route';

export interface MountedRoute {
  method: string;
  path: string;
  access?: Endpoint['access'];
  schema?: FastifySchema;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. With a gate, the bearer token is checked before the body is read. */
    access?: Endpoint['access'];
  }
  interface FastifyRequest {
    /** Set on every route that has a gate. */
    caller: Caller | null;
  }
  interface FastifyInstance {
    /** Every route, however it was added. The access test calls them all. */
    mountedRoutes: MountedRoute[];
  }
}

/** Puts the token check, the rate limit and the gate in front of each route that is added from here on. */
export async function addAdmission(
  http: FastifyInstance,
  desk: Desk,
  authenticate: Authenticate,
): Promise<void> {
  http.decorateRequest('caller', null);
  http.decorate('mountedRoutes', []);
  const count = await createRateLimits(http, desk);

  function admit(access: Endpoint['access']): onRequestAsyncHookHandler {
    if (access === 'public') return count;
    return async (request, reply) => {
      try {
        request.caller = await authenticate(desk, bearerToken(request));
      } finally {
        await count(request, reply);
      }
      requireAllowed(memberActor(request.caller), access);
    };
  }

  http.addHook('onRoute', (route) => {
    const { access } = route.config ?? {};
    for (const method of [route.method].flat())
      http.mountedRoutes.push({ method, path: route.url, access, schema: route.schema });
    // A 429 from the health check would make every app in an office believe that it is offline.
    if (access && route.url !== '/health') route.onRequest = [admit(access), route.onRequest ?? []].flat();
  });
}
