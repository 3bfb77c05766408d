import { create } from 'zustand';
import type { Ticket } from '@desk/core/model/ticket';
import { onSessionEnd } from '../../../data/session/tokens';
import { lastSeenOf, selectedTickets } from '../list/selection';

/** A ticket as the member saw it when they began the change. */
export type SeenTicket = Ticket & { lastSeenItemId: string | null | undefined };

export interface Question {
  about: 'assignee' | 'status' | 'priority' | 'tags' | 'resolution' | 'snooze' | 'more';
  tickets: SeenTicket[];
  /** About one swiped row, and not the selection. */
  swiped?: boolean;
}

export interface Report {
  summary: string;
  results: { ticket: Ticket; refusal: string | undefined }[];
}

interface Asking {
  question?: Question;
  busy?: boolean;
  report?: Report;
  showsResults?: boolean;
}

export const useAsking = create<Asking>(() => ({}));
onSessionEnd(() => useAsking.setState({}, true));

export function seenSelection(): SeenTicket[] {
  return selectedTickets().map(asSeen);
}

export function askAboutSelection(about: Question['about']): void {
  useAsking.setState({ question: { about, tickets: seenSelection() } });
}

export function askToSnooze(ticket: Ticket): void {
  useAsking.setState({ question: { about: 'snooze', tickets: [asSeen(ticket)], swiped: true } });
}

export function stopAsking(): void {
  useAsking.setState({ question: undefined });
}

function asSeen(ticket: Ticket): SeenTicket {
  return { ...ticket, lastSeenItemId: lastSeenOf(ticket.id) };
}
