export interface AttachmentsTables {
  attachments: {
    id: string;
    workspaceId: string;
    /** Both are null while an upload waits for its message. */
    ticketId: string | null;
    itemId: string | null;
    /** Null for a customer's file. */
    uploaderUid: string | null;
    hash: string;
    name: string;
    size: number;
    contentType: string;
    inline: number;
    createdAt: string;
  };
}
