import { sql, type Selectable, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { systemActor } from '@desk/core/model/actor';
import { storable } from '@desk/core/model/fields';
import type { Page, PageQuery } from '@desk/core/model/page';
import type { AlertDelivery, Push, PushState } from '@desk/core/model/push';
import { explainAlert } from '@desk/core/rules/alert-delivery';
import { pageFrom, readCursor, rowsFor } from '../../db/paging';
import type { Schema } from '../../db/schema';
import type { Read, Write } from '../../desk/desk';
import { readSetting } from '../../desk/settings';
import type { Attempt } from '../../jobs/job';
import { loadAlert } from '../alerts';
import { pushSetting } from './settings';

export type PushRow = Selectable<Schema['pushes']>;

export interface Progress {
  push: PushRow;
  state: PushState;
  reason?: string;
  receiptId?: string;
}

const longestReason = 400;

export function pushesOf({ db, workspaceId }: Read): SelectQueryBuilder<Schema, 'pushes', PushRow> {
  return db.selectFrom('pushes').selectAll().where('workspaceId', '=', workspaceId);
}

export async function deliveryOf(read: Read, uid: string, alertId: string): Promise<AlertDelivery> {
  const alert = await loadAlert(read, uid, alertId);
  const rows = await pushesOf(read).where('recipientUid', '=', uid).where('alertId', '=', alertId).execute();
  const { expo, web } = await readSetting(read, pushSetting);
  return explainAlert(alert, rows.map(presentPush), Boolean(expo ?? web));
}

export async function listFailures(read: Read, page: PageQuery): Promise<Page<Push>> {
  const before = readCursor(page, z.uuid());
  // Written as in the partial index.
  let failures = pushesOf(read).where(sql<SqlBool>`state in ('retrying', 'refused')`);
  if (before) failures = failures.where('id', '<', before);
  const rows = await failures.orderBy('id', 'desc').limit(rowsFor(page)).execute();
  return pageFrom(rows, page, { keyOf: ({ id }) => id, present: presentPush });
}

/** Stores how far each push has come, removes dead devices, and adds what must follow, all at once. */
export function recordProgress(
  { desk, workspaceId }: Attempt,
  progress: Progress[],
  followUp: (write: Write) => Promise<void>,
): Promise<void> {
  return desk.write({ workspaceId, actor: systemActor() }, async (write) => {
    for (const { push, state, reason, receiptId = null } of progress) {
      const shown = reason ? storable(reason.slice(0, longestReason)) : null;
      await write.db
        .updateTable('pushes')
        .set({ state, reason: shown, receiptId, silent: push.silent, updatedAt: write.now })
        .where('id', '=', push.id)
        .execute();
      if (state === 'gone')
        await write.db.deleteFrom('push_devices').where('id', '=', push.deviceId).execute();
      write.announce({ topic: 'pushes', id: push.alertId, memberUid: push.recipientUid });
    }
    if (
      progress.some(
        ({ push, state }) => push.state === 'retrying' || state === 'retrying' || state === 'refused',
      )
    )
      write.announce({ topic: 'push-failures' });
    await followUp(write);
  });
}

function presentPush(row: PushRow): Push {
  return { ...row, silent: row.silent === 1 };
}
