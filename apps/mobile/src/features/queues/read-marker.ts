import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Ticket } from '@desk/core/model/ticket';
import { useAppIsInFront } from '../../data/cache';
import { noteRead, useTimeline } from '../tickets';

/** A message that arrives while the ticket is covered, or the app is in the background, stays unread. */
export function ReadMarker({ ticket: { id } }: { ticket: Ticket }): null {
  const { data: items } = useTimeline(id);
  const inFront = useIsFocused();
  const appIsActive = useAppIsInFront();
  const lastMessageId = items && (items.findLast(({ kind }) => kind !== 'event')?.id ?? null);
  useEffect(() => {
    if (inFront && appIsActive && lastMessageId !== undefined) noteRead(id, lastMessageId);
  }, [id, lastMessageId, inFront, appIsActive]);
  return null;
}
