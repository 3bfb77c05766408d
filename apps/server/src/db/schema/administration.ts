import type { Generated } from 'kysely';
import type { AuditKind } from '@desk/core/model/audit';
import type { Role } from '@desk/core/model/member';

export interface AdministrationTables {
  audit_entries: {
    key: Generated<number>;
    workspaceId: string;
    kind: AuditKind;
    actorId: string;
    actorName: string;
    action: string;
    detail: string | null;
    createdAt: string;
  };
  invitations: {
    id: string;
    workspaceId: string;
    tokenHash: string;
    email: string;
    emailKey: string;
    role: Role;
    invitedByUid: string;
    expiresAt: string;
  };
  password_resets: {
    tokenHash: string;
    memberUid: string;
    /** The administrator who was shown the link, if one was. */
    shownToUid: string | null;
    expiresAt: string;
  };
}
