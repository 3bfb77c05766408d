import { auditLimits, type AuditKind } from '@desk/core/model/audit';
import { storable } from '@desk/core/model/fields';
import type { Write } from '../../desk/desk';

/** Notes an administrative change by the write's actor. `action` reads as "Revoked an API token". No secrets. */
export function recordAudit(write: Write, action: string, detail?: string): Promise<void> {
  return record(write, 'change', action, detail);
}

/** Notes a sign-in, a failed one or a sign-out. These are many, so they are listed apart and not kept for ever. */
export function recordSignIn(write: Write, action: string, detail?: string): Promise<void> {
  return record(write, 'sign_in', action, detail);
}

async function record(write: Write, kind: AuditKind, action: string, detail?: string): Promise<void> {
  await write.db
    .insertInto('audit_entries')
    .values({
      workspaceId: write.workspaceId,
      kind,
      actorId: write.actor.id,
      actorName: write.actor.name,
      action,
      detail: detail ? storable(detail.slice(0, auditLimits.detail)) : null,
      createdAt: write.now,
    })
    .execute();
}
