import { sql } from 'kysely';
import { alertLimits } from '@desk/core/model/alert';
import { hour, later } from '@desk/core/model/time';
import { forgetOld } from '../../db/forget-old';
import type { Chore } from '../../jobs/job';
import { workspaceIds } from '../members';

export const forgetOldAlerts: Chore = {
  name: 'forget old alerts',
  everyMs: 6 * hour,
  async run(desk) {
    const { database } = desk;
    const before = later(desk.now(), -alertLimits.keptMs);
    // The team's go first: a copy that went before its original would come back unread.
    for (const id of await workspaceIds(database.db))
      await forgetOld(database, 'team_alerts', before, sql`"workspaceId" = ${id}`);
    for (const { uid } of await database.db.selectFrom('members').select('uid').execute())
      await forgetOld(database, 'alerts', before, sql`"recipientUid" = ${uid}`);
  },
};
