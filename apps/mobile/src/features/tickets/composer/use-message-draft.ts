import { useRef } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { parsed } from '@desk/core/model/fields';
import type { Ticket } from '@desk/core/model/ticket';
import { newMessageSchema, type MessageKind, type TimelineItem } from '@desk/core/model/timeline';
import type { AlongChanges } from '@desk/core/model/triage';
import { joinChanges } from '@desk/core/rules/along-changes';
import { plainText } from '@desk/core/rules/rich-text';
import { messageDraftIn } from '../../../data/drafts/draft';
import type { MessageDraft } from '../../../data/drafts/format';
import { useViewer } from '../../../data/session/store';
import { useUnsent } from '../../../data/unsent';
import type { FileList } from '../../../extend/slots';
import { newestByOthers, writtenSince } from './crossing';
import { clearedOfLeaks } from './leak-question';

export interface Drafting extends FileList, Pick<MessageDraft, 'changes' | 'begunOn'> {
  hasText: boolean;
  /** Why the text cannot be sent. */
  textProblem: string | undefined;
  currentHtml: () => string;
  /** What others have written since this draft was begun. */
  crossing: TimelineItem[];
  setHtml: (html: string) => void;
  addChanges: (changes: AlongChanges) => void;
  dropChanges: () => void;
  acknowledge: () => void;
  /** Resolves to false if its author thought better of it. */
  send: (changes?: AlongChanges) => Promise<boolean>;
}

interface Whose {
  ticket: Ticket;
  kind: MessageKind;
  /** Where a draft that does not exist yet would begin. */
  lastSeenItemId: string | null;
}

const lengthCheck = newMessageSchema.pick({ bodyHtml: true, attachmentIds: true });

/** It renders its caller only when something other than the words changes. For those, see `useDraftHtml`. */
export function useMessageDraft(ticket: Ticket, kind: MessageKind, items: TimelineItem[]): Drafting {
  const { uid } = useViewer().member;
  const { begunAfter, files, ...stored } = useUnsent(
    useShallow((unsent) => {
      const {
        bodyHtml = '',
        files,
        changes,
        begunOn,
        lastSeenItemId,
      } = messageDraftIn(unsent, kind, ticket.id) ?? {};
      const textProblem = newMessageSchema.shape.bodyHtml.safeParse(bodyHtml).error?.issues[0]?.message;
      return {
        files,
        changes,
        begunOn,
        begunAfter: lastSeenItemId,
        textProblem,
        hasText: plainText(bodyHtml) !== '',
      };
    }),
  );
  const lastSeenItemId = newestByOthers(items, uid);
  const whose = { ticket, kind, lastSeenItemId };
  // Storing a message takes a moment. A key in that time would get into it, or bring all of it back as a draft.
  const whileSending = useRef<{ typed?: string }>(undefined);

  function setHtml(bodyHtml: string): void {
    if (whileSending.current) whileSending.current.typed = bodyHtml;
    else amend(whose, () => ({ bodyHtml }));
  }

  return {
    ...stored,
    files: files ?? [],
    crossing: begunAfter !== undefined && kind === 'agent_reply' ? writtenSince(items, begunAfter, uid) : [],
    currentHtml: () => latest(whose).bodyHtml,
    setHtml,
    setFiles: (change) => amend(whose, ({ files }) => ({ files: change(files) })),
    addChanges: (changes) => addToDraft(whose, '', changes),
    dropChanges: () => amend(whose, () => ({ changes: undefined })),
    acknowledge: () => amend(whose, () => ({ lastSeenItemId, begunOn: undefined })),
    async send(changes) {
      let isQueued = false;
      const meanwhile: { typed?: string } = (whileSending.current = {});
      try {
        return (isQueued = await queue(whose, changes));
      } finally {
        whileSending.current = undefined;
        if (!isQueued && meanwhile.typed !== undefined) setHtml(meanwhile.typed);
      }
    },
  };
}

async function queue(whose: Whose, changes?: AlongChanges): Promise<boolean> {
  const { kind, ticket } = whose;
  const { bodyHtml, files } = latest(whose);
  parsed(lengthCheck, { bodyHtml, attachmentIds: files.map((file) => file.id) });
  if (kind === 'agent_reply' && !(await clearedOfLeaks(bodyHtml, ticket))) return false;
  if (changes) addToDraft(whose, '', changes);
  await useUnsent.getState().sending?.outbox.queue(kind, ticket.id);
  return true;
}

export function useDraftHtml(ticketId: string, kind: MessageKind): string {
  return useUnsent((unsent) => messageDraftIn(unsent, kind, ticketId)?.bodyHtml ?? '');
}

export function addToDraft(whose: Whose, html: string, added: AlongChanges): void {
  amend(whose, ({ bodyHtml, changes }) => ({
    bodyHtml: bodyHtml + html,
    changes: joinChanges(changes, added),
  }));
}

function amend(whose: Whose, change: (draft: MessageDraft) => Partial<MessageDraft>): void {
  const draft = latest(whose);
  useUnsent
    .getState()
    .sending?.store.saveDraft({ ...draft, ...change(draft), updatedAt: new Date().toISOString() });
}

// A file picker or the assistant may answer long after the render that started it.
function latest({ ticket: { id, number, subject }, kind, lastSeenItemId }: Whose): MessageDraft {
  const blank = {
    kind,
    ticket: { id, number, subject },
    bodyHtml: '',
    files: [],
    lastSeenItemId,
    updatedAt: '',
  };
  return messageDraftIn(useUnsent.getState(), kind, id) ?? blank;
}
