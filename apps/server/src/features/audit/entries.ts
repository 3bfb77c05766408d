import { z } from 'zod';
import { auditLimits, type AuditEntry, type AuditKind } from '@desk/core/model/audit';
import type { Page, PageQuery } from '@desk/core/model/page';
import { later } from '@desk/core/model/time';
import { pageFrom, readCursor, rowsFor } from '../../db/paging';
import type { Desk, Read } from '../../desk/desk';

export async function listEntries(
  { db, workspaceId }: Read,
  { kind, ...page }: PageQuery & { kind?: AuditKind },
): Promise<Page<AuditEntry>> {
  const before = readCursor(page, z.int());
  let entries = db.selectFrom('audit_entries').selectAll().where('workspaceId', '=', workspaceId);
  if (kind) entries = entries.where('kind', '=', kind);
  if (before !== undefined) entries = entries.where('key', '<', before);
  return pageFrom(await entries.orderBy('key', 'desc').limit(rowsFor(page)).execute(), page, {
    keyOf: ({ key }) => key,
    present: ({ key, ...entry }) => ({ id: String(key), ...entry }),
  });
}

export async function forgetOldSignIns(desk: Desk): Promise<void> {
  const cutoff = later(desk.now(), -auditLimits.signInsKeptMs);
  await desk.database.transaction('audit log', (db) =>
    db.deleteFrom('audit_entries').where('kind', '=', 'sign_in').where('createdAt', '<', cutoff).execute(),
  );
}
