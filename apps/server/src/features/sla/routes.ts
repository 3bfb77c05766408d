import { slaEndpoints } from '@desk/core/api/sla';
import { readSetting } from '../../desk/settings';
import { serve, type Route } from '../../http/route';
import { loadTicket } from '../tickets';
import { changePolicy } from './change-policy';
import { explainSla } from './explain';
import { policySetting } from './terms';

export const slaRoutes: Route[] = serve(slaEndpoints, {
  getSlaPolicy: ({ read }) => readSetting(read, policySetting),
  saveSlaPolicy: ({ write, body }) => write((it) => changePolicy(it, body)),
  explainSla: async ({ read, params }) => explainSla(read, await loadTicket(read, params.id)),
});
