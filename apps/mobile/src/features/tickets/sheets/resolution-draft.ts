import type { Ticket } from '@desk/core/model/ticket';
import { draftKey } from '../../../data/drafts/draft';
import type { FormDraft, Unsent } from '../../../data/drafts/format';
import { ticketPlace, ticketsPlace } from '../places';

export type Resolving = Pick<Ticket, 'id' | 'number' | 'subject'>;

/** Where a resolution note is kept until it is saved. Without a ticket it is for a selection. */
export function resolutionDraft(
  ticket: Resolving | undefined,
): Pick<FormDraft, 'id' | 'label' | 'title' | 'place' | 'params'> {
  const where = ticket
    ? { title: `#${ticket.number} ${ticket.subject}`, place: ticketPlace, params: { id: ticket.id } }
    : { title: 'Several tickets', place: ticketsPlace, params: {} };
  return { id: `resolution:${ticket?.id ?? 'selection'}`, label: 'Resolution note', ...where };
}

export function moveResolutionDraft({ drafts }: Unsent, from: Resolving, to: Resolving): void {
  const [fromKey = '', toKey = ''] = [from, to].map((ticket) => draftKey('form', resolutionDraft(ticket).id));
  const [moved, there] = [drafts[fromKey], drafts[toKey]];
  if (moved?.kind !== 'form') return;
  const notes = [there?.kind === 'form' && there.values.resolutionNote, moved.values.resolutionNote];
  drafts[toKey] = {
    ...moved,
    ...resolutionDraft(to),
    values: { resolutionNote: notes.filter(Boolean).join('\n') },
  };
  delete drafts[fromKey];
}
