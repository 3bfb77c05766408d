export interface TransferTables {
  /** One row for the whole desk, shared by its processes. */
  backup_schedule: {
    id: number;
    /** No backup is owed for a time up to this. */
    settledAt: string;
    /** A process is making one, or the next try waits. */
    heldUntil: string | null;
    triedAt: string | null;
    /** Why the last try failed, or what its file lacks. */
    problem: string | null;
    succeededAt: string | null;
    file: string | null;
    size: number | null;
  };
  /** It holds nothing of the person but their former id. */
  erasures: {
    contactId: string;
    workspaceId: string;
    tickets: number;
    ticketsErased: number;
    /** The key of the last ticket that was searched for traces of the contact. */
    searchedTo: number;
    /** JSON: files whose rows are gone, and which are still to be removed. */
    files: string;
    begunMs: number;
    finishedAt: string | null;
  };
}
