import formBody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { parsed, storable } from '@desk/core/model/fields';
import { providerMethods } from '@desk/core/model/provider';
import { workspaceField } from '@desk/core/model/workspace';
import type { Desk } from '../../desk/desk';
import { knownWorkspace } from '../auth';
import { addressesOf } from './protocol';
import { comeBack } from './trips';

const workspaceParams = z.object({ workspaceId: workspaceField });
const callbackParams = workspaceParams.extend({ method: z.enum(providerMethods) });
const answerSchema = z.record(z.string(), z.string().overwrite(storable)).default({});

/** Where providers send the browser. A trip is found by its state, since a cross-site POST carries no cookie. */
export async function mountCallbacks(http: FastifyInstance, desk: Desk): Promise<void> {
  const open = { config: { access: 'public' as const }, schema: { hide: true } };
  // Forms are taken here alone: the rest of the API relies on JSON, which another site cannot post.
  await http.register(async (scope) => {
    await scope.register(formBody);
    scope.route({
      ...open,
      method: ['GET', 'POST'],
      url: '/auth/provider/:workspaceId/:method/callback',
      exposeHeadRoute: false,
      async handler({ method, params, query, body }, reply) {
        const answer = parsed(answerSchema, method === 'POST' ? body : query);
        const destination = await comeBack(desk, parsed(callbackParams, params), answer);
        return reply.header('cache-control', 'no-store').redirect(destination, 303);
      },
    });
  });

  http.get('/auth/provider/:workspaceId/sso/metadata', open, async ({ params }, reply) => {
    const { id } = await knownWorkspace(desk.read(parsed(workspaceParams, params).workspaceId));
    const { ownMetadata } = await import('./saml');
    return reply.type('application/samlmetadata+xml').send(ownMetadata(addressesOf(desk.config, id, 'sso')));
  });
}
