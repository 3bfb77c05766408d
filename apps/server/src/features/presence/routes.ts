import { presenceEndpoints } from '@desk/core/api/presence';
import { serve, type Route } from '../../http/route';
import { colleaguesOn, endPresence, showPresence } from './presences';

export const presenceRoutes: Route[] = serve(presenceEndpoints, {
  listPresence: async ({ read, caller, params }) => ({
    items: await colleaguesOn(read, params.id, caller.member.uid),
  }),
  showPresence: async ({ write, params, body }) => ({
    items: await write((it) => showPresence(it, params, body.activity)),
  }),
  async endPresence({ write, params }) {
    await write((it) => endPresence(it, params));
    return {};
  },
});
