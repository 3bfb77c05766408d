import type { Priority } from '@desk/core/model/ticket';
import type { TimedClock } from '@desk/core/rules/sla-targets';

export interface SlaTables {
  /** Ended clocks stay as they were judged, for reports. */
  sla_clocks: Omit<TimedClock, 'pauses'> & {
    ticketId: string;
    workspaceId: string;
    /** The ticket's, for as long as the clock has not ended. */
    assigneeUid: string | null;
    priority: Priority;
    pauses: string;
  };
}
