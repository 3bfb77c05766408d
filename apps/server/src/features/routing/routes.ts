import { routingEndpoints } from '@desk/core/api/routing';
import { readSetting } from '../../desk/settings';
import { serve, type Route } from '../../http/route';
import { absences, setAway } from './away';
import { changeRules, rulesSetting } from './rules';

export const routingRoutes: Route[] = serve(routingEndpoints, {
  getRouting: ({ read }) => readSetting(read, rulesSetting),
  saveRouting: ({ write, body }) => write((it) => changeRules(it, body)),
  listAway: async ({ read }) => ({ items: await absences(read), nextCursor: null }),
  async setOwnAway({ write, caller, body }) {
    await write((it) => setAway(it, caller.member.uid, body.away));
    return body;
  },
  async setAway({ write, params, body }) {
    await write((it) => setAway(it, params.uid, body.away));
    return body;
  },
});
