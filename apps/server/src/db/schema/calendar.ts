import type { CalendarItem } from '@desk/core/model/calendar';

export interface CalendarTables {
  calendar_items: Omit<CalendarItem, 'ticket'> & { sample: number };
  calendar_feeds: {
    memberUid: string;
    workspaceId: string;
    /** Finds the feed. The token itself is kept sealed, so that its owner can copy the address again. */
    tokenHash: string;
    sealedToken: string;
  };
}
