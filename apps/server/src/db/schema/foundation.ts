import type { Role } from '@desk/core/model/member';
import type { Plan } from '@desk/core/model/workspace';

export interface FoundationTables {
  migrations: { name: string };
  workspaces: {
    id: string;
    name: string;
    plan: Plan;
    mfaRequired: number;
    ssoEnabled: number;
    aiEnabled: number;
    /** Comma-separated. */
    allowedSignIn: string;
    timeZone: string;
    closeAfterDays: number | null;
  };
  members: {
    uid: string;
    workspaceId: string;
    displayName: string;
    email: string;
    emailKey: string;
    role: Role;
    /** Comma-separated. */
    permissions: string;
    removedAt: string | null;
    sample: number;
  };
  settings: { workspaceId: string; name: string; value: string };
  jobs: {
    id: string;
    workspaceId: string;
    kind: string;
    payload: string;
    /** When it may next be claimed; null once it has failed for good. */
    runAt: string | null;
    attempts: number;
    /** Marks the run that holds the job. */
    claim: string | null;
    lastError: string | null;
    /** When the last attempt failed. */
    failedAt: string | null;
  };
  throttles: { name: string; count: number; endsAt: string };
}
