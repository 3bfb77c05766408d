import { hour, later } from '@desk/core/model/time';
import { webhookLimits } from '@desk/core/model/webhook';
import { forgetOld } from '../../db/forget-old';
import type { Chore } from '../../jobs/job';

export const forgetOldDeliveries: Chore = {
  name: 'forget old webhook deliveries',
  everyMs: 6 * hour,
  run: (desk) => forgetOld(desk.database, 'webhook_deliveries', later(desk.now(), -webhookLimits.logKeptMs)),
};
