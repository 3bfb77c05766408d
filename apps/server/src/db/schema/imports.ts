import type { Import } from '@desk/core/model/import';

export interface ImportsTables {
  /** Imports made in the browser. The last three columns are JSON. */
  imports: Pick<Import, 'id' | 'createdAt' | 'state' | 'problem'> & {
    workspaceId: string;
    dryRun: number;
    files: string;
    progress: string | null;
    report: string | null;
  };
  /** Which ticket of another desk a ticket is. Two accounts of that desk may both have the id. */
  imported_tickets: {
    ticketId: string;
    workspaceId: string;
    sourceId: string;
    sourceCreatedAt: string;
    sourceUpdatedAt: string;
  };
  /** Another desk's users, agents and organizations, for the files that later name them by id. */
  imported_names: {
    workspaceId: string;
    sourceId: string;
    name: string;
    email: string | null;
    phone: string | null;
    contactId: string | null;
  };
}
