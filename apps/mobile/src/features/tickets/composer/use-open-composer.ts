import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { create } from 'zustand';
import type { MessageKind } from '@desk/core/model/timeline';
import { messageDraftIn } from '../../../data/drafts/draft';
import { useUnsent } from '../../../data/unsent';

export interface Opened {
  kind: MessageKind;
  /** A composer that opens by itself leaves the keyboard down, so that the thread can be read. */
  byHand: boolean;
}

const useAsked = create<{ ticketId?: string; kind?: MessageKind }>(() => ({}));

/** Opens the ticket's composer now, or as soon as its screen shows. */
export function askForComposer(ticketId: string, kind: MessageKind): void {
  useAsked.setState({ ticketId, kind });
}

/** A ticket with a draft opens on it, in the mode in which it was left. */
export function useOpenComposer(
  ticketId: string,
): [Opened | null, Dispatch<SetStateAction<Opened | null | undefined>>] {
  const [opened, setOpened] = useState<Opened | null>();
  const ready = useUnsent(({ sending }) => sending !== undefined);
  const focused = useIsFocused();
  const asked = useAsked((state) => (focused && state.ticketId === ticketId ? state.kind : undefined));
  if (ready && opened === undefined) setOpened(leftOpen(ticketId));
  useEffect(() => {
    if (!asked) return;
    setOpened({ kind: asked, byHand: true });
    useAsked.setState({}, true);
  }, [asked]);
  return [(ready && opened) || null, setOpened];
}

function leftOpen(ticketId: string): Opened | null {
  const reply = messageDraftIn(useUnsent.getState(), 'agent_reply', ticketId);
  const note = messageDraftIn(useUnsent.getState(), 'internal_note', ticketId);
  const latest = note && note.updatedAt >= (reply?.updatedAt ?? '') ? note : reply;
  return latest ? { kind: latest.kind, byHand: false } : null;
}
