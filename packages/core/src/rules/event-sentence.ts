import type { TicketEvent } from '../model/timeline';

export interface EventNames {
  actorId: string;
  /** The name of the member or contact in `event.to`, where it holds an id. */
  target?: string;
}

const statusSentences: Record<string, string> = {
  pending: 'set this to pending',
  resolved: 'resolved this',
  closed: 'closed this',
};

/** An event in words, to follow its author's name: "Mira assigned this to Sam". */
export function eventSentence(
  { type, from, to, until, number }: TicketEvent,
  { actorId, target }: EventNames,
): string {
  switch (type) {
    case 'status':
      return statusSentences[to ?? ''] ?? (from === 'new' ? 'opened this' : 'reopened this');
    case 'assigneeUid':
      if (!to) return 'unassigned this';
      return to === actorId ? 'took this' : `assigned this to ${target}`;
    case 'contactId':
      return `changed the contact to ${target}`;
    case 'subject':
      return `changed the subject from “${from}” to “${to}”`;
    case 'description':
      return 'edited the description';
    case 'dueAt':
      return to ? `set the due date to ${to}` : 'removed the due date';
    case 'tags':
      return [to && `tagged this ${to}`, from && `removed the tag ${from}`].filter(Boolean).join(' and ');
    case 'folder':
      if (to === 'snoozed') return `snoozed this until ${until ?? 'the customer answers'}`;
      return to === 'spam'
        ? 'marked this as spam'
        : from === 'spam'
          ? 'restored this from spam'
          : 'ended the snooze';
    case 'merged':
      return `merged this into #${number}`;
    case 'merged_in':
      return `merged #${number} into this`;
    case 'unmerged':
      return `brought this back, since #${number} was erased`;
    default:
      return `set the ${type} to ${to}`;
  }
}
