import Lock from 'lucide-react-native/icons/lock';
import Reply from 'lucide-react-native/icons/reply';
import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { ticketRefusals, type Ticket } from '@desk/core/model/ticket';
import type { MessageKind, TimelineItem } from '@desk/core/model/timeline';
import { isReadOnly } from '@desk/core/rules/ticket-folders';
import { useViewer } from '../../../data/session/store';
import { useCommand } from '../../../extend/commands';
import { shortcuts } from '../../../extend/shortcuts';
import { Slot, type Slots } from '../../../extend/slots';
import { Button } from '../../../ui/button';
import { Divider, Inline } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { loadEditor } from '../../../ui/rich-editor';
import { space, useIsDesktop } from '../../../ui/tokens';
import { Colleagues } from './colleagues';
import { Composer } from './composer';
import { newestByOthers } from './crossing';
import { addToDraft } from './use-message-draft';
import type { useOpenComposer } from './use-open-composer';

interface Props {
  ticket: Ticket;
  items: TimelineItem[];
  composer: ReturnType<typeof useOpenComposer>;
  /** More buttons for the bar. */
  children: ReactNode;
}

const activities = { agent_reply: 'replying', internal_note: 'noting' } as const;

/** The foot of a ticket: a bar of its main actions, which gives way to the composer. */
export function ComposerDock({ ticket, items, composer, children }: Props): ReactNode {
  const [opened, setOpened] = composer;
  const { uid } = useViewer().member;
  const desktop = useIsDesktop();
  const onKind = (kind: MessageKind): void => setOpened({ kind, byHand: true });
  // Presence makes requests, which can wait until the ticket is on the screen.
  const painted = useDeferredValue(true, false);
  // If it fails, the composer says so when it opens.
  useEffect(() => void loadEditor().catch(() => undefined), []);
  const offer = (kind: MessageKind): false | (() => void) =>
    !isReadOnly(ticket) && opened?.kind !== kind && (() => onKind(kind));
  useCommand(shortcuts.reply, ticket.folder !== 'spam' && offer('agent_reply'));
  useCommand(shortcuts.note, offer('internal_note'));

  const compose: Slots['ticketAction']['compose'] = (kind, html, changes) => {
    addToDraft({ ticket, kind, lastSeenItemId: newestByOthers(items, uid) }, html, changes);
    // A phone's keyboard would cover the text that is there to be read.
    setOpened({ kind, byHand: desktop });
  };

  if (ticket.folder === 'merged')
    return <Notice banner icon={Lock} message={ticketRefusals.merged.message} />;
  return (
    <>
      {painted && <Colleagues ticketId={ticket.id} activity={opened ? activities[opened.kind] : 'viewing'} />}
      {opened ? (
        <Composer
          key={opened.kind}
          {...{ ticket, items, onKind }}
          kind={opened.kind}
          autoFocus={opened.byHand}
          // Sending closes it a moment later, by when Undo may have opened it anew.
          onClose={() => setOpened((latest) => (latest === opened ? null : latest))}
        />
      ) : (
        <ActionBar {...{ ticket, onKind, compose }}>{children}</ActionBar>
      )}
    </>
  );
}

interface BarProps extends Pick<Props, 'ticket' | 'children'>, Pick<Slots['ticketAction'], 'compose'> {
  onKind: (kind: MessageKind) => void;
}

function ActionBar({ ticket, onKind, compose, children }: BarProps): ReactNode {
  const desktop = useIsDesktop();
  if (ticket.status === 'closed')
    return <Notice banner icon={Lock} message={ticketRefusals.closed.message} />;
  const isSpam = ticket.folder === 'spam';
  return (
    <>
      <Divider />
      <Inline wrap style={{ paddingHorizontal: space.l, paddingVertical: space.s }}>
        <Button
          label="Reply"
          look="primary"
          icon={Reply}
          disabled={isSpam}
          onPress={() => onKind('agent_reply')}
          style={desktop ? { minWidth: 160 } : { flexGrow: 1 }}
        />
        {!isSpam && <Slot name="ticketAction" with={{ ticket, compose }} />}
        <Button label="Note" icon={desktop ? Lock : undefined} onPress={() => onKind('internal_note')} />
        {children}
      </Inline>
    </>
  );
}
