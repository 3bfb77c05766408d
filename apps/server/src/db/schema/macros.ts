import type { MessageKind } from '@desk/core/model/timeline';

export interface MacrosTables {
  macros: {
    id: string;
    workspaceId: string;
    /** Null for one that the team shares. */
    ownerUid: string | null;
    name: string;
    sortName: string;
    kind: MessageKind;
    updatedAt: string;
    version: number;
    sample: number;
    changes: string;
    bodyHtml: string;
  };
}
