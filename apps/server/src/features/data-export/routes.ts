import { create as disposition } from 'content-disposition';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import { exportChoiceSchema, exportEndpoints, exportPaths, type ExportChoice } from '@desk/core/api/exports';
import { memberActor } from '@desk/core/model/actor';
import { found } from '@desk/core/model/refusal';
import { gates, requireAllowed } from '@desk/core/rules/permissions';
import { scopeOf, type Desk } from '../../desk/desk';
import { bearerToken, serve, type Authenticate, type Caller, type Route } from '../../http/route';
import { loadContact } from '../contacts';
import { makeLink, spendLink } from './links';
import { openExport } from './open-export';

export const exportRoutes: Route[] = serve(exportEndpoints, {
  async linkExport({ desk, read, request, body }) {
    if (body.contactId) await loadContact(read, body.contactId);
    return { path: makeLink(desk, bearerToken(request), body) };
  },
});

export function mountExports(http: FastifyInstance, desk: Desk, authenticate: Authenticate): void {
  async function send(reply: FastifyReply, caller: Caller, choice: ExportChoice): Promise<FastifyReply> {
    const { name, type, content } = await openExport(desk, scopeOf(caller), choice);
    return reply
      .type(type)
      .headers({ 'content-disposition': disposition(name), 'cache-control': 'no-store' })
      .send(content);
  }

  http.get<{ Querystring: ExportChoice }>(
    exportPaths.direct,
    {
      exposeHeadRoute: false,
      config: { access: gates.administer },
      schema: {
        operationId: 'downloadExport',
        summary: 'The workspace or one contact as a zip, or all contacts as CSV',
        security: [{ bearer: [] }],
        querystring: exportChoiceSchema,
      },
    },
    ({ caller, query }, reply) => send(reply, found(caller), query),
  );

  http.get<{ Querystring: { token: string } }>(
    exportPaths.linked,
    {
      exposeHeadRoute: false,
      config: { access: 'public' },
      schema: {
        operationId: 'downloadLinkedExport',
        summary: 'The export that a link was made for',
        querystring: z.object({ token: z.string('Token is required') }),
      },
    },
    async ({ query }, reply) => {
      const { accessToken, choice } = await spendLink(desk, query.token);
      const caller = await authenticate(desk, accessToken);
      requireAllowed(memberActor(caller), gates.administer);
      return send(reply, caller, choice);
    },
  );
}
