import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ticketRefusals, type Ticket } from '@desk/core/model/ticket';
import { messageKinds, type MessageKind, type TimelineItem } from '@desk/core/model/timeline';
import { triageRefusals } from '@desk/core/model/triage';
import { loadWholeTimeline } from '../../../data/timeline';
import { useCommand } from '../../../extend/commands';
import { shortcuts } from '../../../extend/shortcuts';
import { Slot, type Composing } from '../../../extend/slots';
import type { KeyTaker } from '../../../platform/editor-types';
import { IconButton } from '../../../ui/button';
import { Segmented } from '../../../ui/choice';
import { FormatBar } from '../../../ui/format-bar';
import { Inline, Stack } from '../../../ui/layout';
import { Mark } from '../../../ui/marks';
import { Notice } from '../../../ui/notice';
import { useEditing } from '../../../ui/rich-editor';
import { space, useColors } from '../../../ui/tokens';
import { useIsCramped } from '../../../ui/use-is-cramped';
import { AttachButton, FileDrop, PickedFiles, useFilesProblem } from '../../attachments';
import { DraftEditor } from './draft-editor';
import { ChangesNotice, NewsNotice } from './draft-notices';
import { fileActions } from './file-actions';
import { messageLooks } from './looks';
import { SendButtons } from './send-buttons';
import { useDraftHtml, useMessageDraft } from './use-message-draft';

const modes = {
  agent_reply: {
    ...messageLooks.agent_reply,
    ground: 'page',
    edge: 'line',
    placeholder: 'Write to the customer…',
  },
  internal_note: {
    ...messageLooks.internal_note,
    ground: 'noteSoft',
    edge: 'noteLine',
    placeholder: 'Write to your team…',
  },
} as const;

const kindChoices = messageKinds.map((value) => ({ value, ...modes[value] }));

interface Props {
  ticket: Ticket;
  kind: MessageKind;
  items: TimelineItem[];
  autoFocus: boolean;
  onKind: (kind: MessageKind) => void;
  onClose: () => void;
}

export function Composer({ ticket, kind, items, autoFocus, onKind, onClose }: Props): ReactNode {
  const colors = useColors();
  const cramped = useIsCramped();
  const editing = useEditing();
  const { label, placeholder, ground, edge } = modes[kind];
  const draft = useMessageDraft(ticket, kind, items);
  const { files, setFiles, addChanges, currentHtml, setHtml } = draft;
  // The leak guard needs every note. Offline, it makes do with those that the device holds.
  useEffect(() => void loadWholeTimeline(ticket.id).catch(() => undefined), [ticket.id]);
  const closed = ticket.status === 'closed';
  const filesProblem = useFilesProblem(files, kind);
  const asSpam = ticket.folder === 'spam' && kind === 'agent_reply' ? triageRefusals.spam.message : undefined;
  const problem = asSpam ?? draft.textProblem ?? filesProblem ?? undefined;
  const { onAdd, onRemove } = fileActions(setFiles);
  const unsendable = closed || Boolean(problem) || (!draft.hasText && files.length === 0);
  const keys = useRef<KeyTaker>(null);
  useCommand(kind === 'agent_reply' ? shortcuts.reply : shortcuts.note, () =>
    editing.handle.current?.focus(),
  );
  useCommand(shortcuts.dismiss, onClose);
  const composing: Composing = {
    ...{ ticket, kind, files, setFiles, addChanges, currentHtml, setHtml, keys },
    // The editor may still be loading. It then starts from the draft.
    insertHtml: (added) =>
      editing.handle.current ? editing.handle.current.insertHtml(added) : setHtml(currentHtml() + added),
    completeMention: (text) => editing.handle.current?.completeMention(text),
    completeCommand: (added) => editing.handle.current?.completeCommand(added),
  };
  return (
    <Stack
      role="form"
      aria-label="Composer"
      style={{
        maxHeight: cramped ? '75%' : '50%',
        flexShrink: 1,
        borderTopWidth: 1,
        borderColor: colors[edge],
        backgroundColor: colors[ground],
      }}
    >
      <Inline
        style={{
          position: 'relative',
          padding: space.s,
          paddingLeft: space.l,
          justifyContent: 'space-between',
        }}
      >
        <Segmented label="Kind of message" choices={kindChoices} value={kind} onChange={onKind} />
        <IconButton label="Put the composer away" icon={ChevronDown} onPress={onClose} />
        <Prompts {...composing} />
      </Inline>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: space.l, paddingBottom: space.s, gap: space.s }}
      >
        {kind === 'internal_note' && <Mark label="Only your team sees this" color="note" />}
        {closed && <Notice icon={Lock} message={ticketRefusals.closed.message} />}
        <NewsNotice draft={draft} />
        <Slot name="composerLine" with={composing} />
        <DraftEditor
          {...{ editing, kind, label, placeholder, autoFocus }}
          ticketId={ticket.id}
          save={setHtml}
          onKey={(key) => keys.current?.(key) ?? false}
        />
        <PickedFiles {...{ files, onRemove }} />
      </ScrollView>
      <ChangesNotice draft={draft} />
      <Notice banner tone="error" message={problem} />
      <FileDrop onAdd={onAdd} />
      <Inline style={{ padding: space.s, paddingRight: space.l }}>
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="always">
          <AttachButton onAdd={onAdd} />
          <Slot name="composerTool" with={composing} />
          <FormatBar editing={editing} formats={['bold', 'italic', 'bullets', 'numbers']} />
        </ScrollView>
        <SendButtons {...{ ticket, kind, draft }} disabled={unsendable} onSent={onClose} />
      </Inline>
    </Stack>
  );
}

function Prompts(composing: Composing): ReactNode {
  const html = useDraftHtml(composing.ticket.id, composing.kind);
  return <Slot name="composerPrompt" with={{ ...composing, html }} />;
}
