import { invalidField } from '../model/refusal';
import { ticketLimits, type TicketChanges } from '../model/ticket';
import { record, type Outcome } from './ticket-status';

export function retag(outcome: Outcome, { tags, addTags = [], removeTags = [] }: TicketChanges): Outcome {
  const before = outcome.ticket.tags;
  const after = tagSet([...(tags ?? before), ...addTags].filter((tag) => !removeTags.includes(tag)));
  if (after.length > ticketLimits.tags)
    throw invalidField('tags', `A ticket can have at most ${ticketLimits.tags} tags`);
  const added = after.filter((tag) => !before.includes(tag));
  const removed = before.filter((tag) => !after.includes(tag));
  if (added.length + removed.length === 0) return outcome;
  return record(outcome, { tags: after }, { type: 'tags', from: removed.join(', '), to: added.join(', ') });
}

export function tagSet(tags: string[]): string[] {
  return [...new Set(tags)].sort();
}
