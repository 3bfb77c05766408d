import { unresolvedStatuses, type Status } from '../model/ticket';
import type { TimelineItem } from '../model/timeline';

type Step = Pick<TimelineItem, 'kind' | 'createdAt'> & Partial<Pick<TimelineItem, 'event' | 'delivery'>>;

const failures = ['failed', 'bounced', 'unknown'];

/**
 * Since when the customer has waited for an answer, after these items have been added. A reply ends the wait,
 * unless it failed. So does setting pending or resolving, by which the agent says that no answer is owed,
 * unless that is undone.
 */
export function waitingAfter(since: string | null, items: Step[], status: Status): string | null {
  if (!unresolvedStatuses.includes(status) || status === 'pending') return null;
  let beforeSettling = since;
  return items.reduce((waiting, { kind, createdAt, event, delivery }) => {
    if (kind === 'customer_message') return waiting ?? createdAt;
    const settled = event?.type === 'status' && event.to !== 'open';
    if (settled) beforeSettling = waiting;
    else if (event?.type === 'status' && event.undo) return beforeSettling;
    const answered = kind === 'agent_reply' && !failures.includes(delivery?.state ?? '');
    return answered || settled ? null : waiting;
  }, since);
}
