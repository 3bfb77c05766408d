import type { FastifyInstance, FastifySchema } from 'fastify';
import { memberActor } from '@desk/core/model/actor';
import { refusalSchema } from '@desk/core/model/refusal';
import type { Desk } from '../desk/desk';
import type { Caller, MemberCall, Route } from './route';

export function mountRoute(http: FastifyInstance, desk: Desk, route: Route): void {
  const { method, path, access, status = 200 } = route.endpoint;
  http.route({
    method,
    url: path,
    schema: schemaOf(route),
    config: { access },
    async handler(request, reply) {
      const { params, query, body, caller } = request;
      reply.status(status).header('cache-control', 'no-store');
      const call = { desk, request, reply, params, query, body };
      return await route.handler(caller ? Object.assign(call, asMember(desk, caller)) : call);
    },
  });
}

function asMember(desk: Desk, caller: Caller): Pick<MemberCall, 'caller' | 'read' | 'write'> {
  const workspaceId = caller.workspace.id;
  return {
    caller,
    read: desk.read(workspaceId),
    write: (work) => desk.write({ workspaceId, actor: memberActor(caller) }, work),
  };
}

function schemaOf({ name, endpoint }: Route): FastifySchema {
  const { summary, access, params, query, body, response, status = 200 } = endpoint;
  return {
    operationId: name,
    summary,
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { [status]: response, '4xx': refusalSchema },
  };
}
