import type { Activity } from '@desk/core/model/presence';

export interface LiveTables {
  /** A row for each recent write that announced something. `sequence` has no gaps within a workspace. */
  change_log: { workspaceId: string; sequence: number; changes: string };
  presences: { ticketId: string; memberUid: string; windowId: string; activity: Activity; until: string };
}
