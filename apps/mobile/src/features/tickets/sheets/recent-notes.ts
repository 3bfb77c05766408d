import { useState } from 'react';
import { triageEndpoints } from '@desk/core/api/triage';
import { starterNotes, triageLimits } from '@desk/core/model/triage';
import { cache } from '../../../data/cache';
import { reading } from '../../../data/reads';
import { joinWorkingSet } from '../../../data/working-set/working-set';

const topics = ['tickets'];
const query = reading(triageEndpoints.listResolutionNotes, {}, { topics });

export function holdRecentNotes(): void {
  joinWorkingSet(topics, (keep) => keep.query(query));
}

/** One tap on a note resolves, so the choices never move while they are shown. */
export function useRecentNotes(): string[] {
  return useState(() => {
    const notes = heldNotes();
    return [...new Set([...notes, ...starterNotes])].slice(0, Math.max(notes.length, starterNotes.length));
  })[0];
}

/** The next ticket may be resolved before the server has been asked again. */
export function rememberNote(note: string): void {
  const notes = heldNotes();
  if (note.length > triageLimits.recentNote || notes.includes(note)) return;
  cache.setQueryData(query.queryKey, { notes: [note, ...notes].slice(0, triageLimits.recentNotes) });
}

function heldNotes(): string[] {
  return cache.getQueryData<{ notes: string[] }>(query.queryKey)?.notes ?? [];
}
