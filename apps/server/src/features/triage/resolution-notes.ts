import { pageLimits } from '@desk/core/model/page';
import type { Viewer } from '@desk/core/model/session';
import { triageLimits } from '@desk/core/model/triage';
import type { Read } from '../../desk/desk';
import { listTickets } from '../tickets';

/** They are read from the tickets, so that an erased ticket's note is gone from here too. */
export async function recentNotes(read: Read, viewer: Viewer): Promise<string[]> {
  const own = await notesOf(read, viewer, 'me');
  const team = new Set(own).size < triageLimits.recentNotes ? await notesOf(read, viewer) : [];
  const notes = new Set([...own.slice(0, 1), ...commonestFirst(own), ...commonestFirst(team)]);
  return [...notes].slice(0, triageLimits.recentNotes);
}

async function notesOf(read: Read, viewer: Viewer, assignee?: string): Promise<string[]> {
  const { items } = await listTickets(read, viewer, {
    status: ['resolved'],
    assignee,
    limit: pageLimits.usual,
  });
  return items
    .flatMap(({ resolutionNote }) => resolutionNote ?? [])
    .filter((note) => note.length <= triageLimits.recentNote);
}

function commonestFirst(notes: string[]): string[] {
  const uses = (note: string): number => notes.filter((other) => other === note).length;
  return [...new Set(notes)].sort((one, other) => uses(other) - uses(one));
}
