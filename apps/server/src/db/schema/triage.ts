export interface TriageTables {
  /** What went along with a reply, for the seconds in which it can be undone. */
  undoable_changes: {
    itemId: string;
    workspaceId: string;
    createdAt: string;
    /** JSON: the ticket's fields before the changes, and after them. */
    states: string;
  };
}
