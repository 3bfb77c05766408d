import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import type { Ticket } from '@desk/core/model/ticket';
import type { MessageKind } from '@desk/core/model/timeline';
import type { AlongChanges } from '@desk/core/model/triage';
import { gates } from '@desk/core/rules/permissions';
import { useAction } from '../../../data/change';
import { useAllowed } from '../../../data/session/store';
import { useCommand } from '../../../extend/commands';
import { shortcuts } from '../../../extend/shortcuts';
import { Button, IconButton } from '../../../ui/button';
import { Inline } from '../../../ui/layout';
import { Group, Row } from '../../../ui/row';
import { Sheet } from '../../../ui/sheet';
import { statusLooks } from '../looks';
import { moveOn } from '../move-on';
import { ResolutionSheet } from '../sheets';
import type { Drafting } from './use-message-draft';

interface Props {
  ticket: Ticket;
  kind: MessageKind;
  draft: Drafting;
  disabled: boolean;
  onSent: () => void;
}

const looks = {
  agent_reply: { label: 'Send', look: 'primary', icon: Send, ground: 'accent', ink: 'onAccent' },
  internal_note: { label: 'Add note', look: 'note', icon: Lock, ground: 'note', ink: 'noteSoft' },
} as const;

/** Send, and beside it the ways to send that also finish with the ticket and go on to the next. */
export function SendButtons({ ticket, kind, draft, disabled, onSent }: Props): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const mayResolve = useAllowed(gates.resolve);
  const { ground, ink, ...button } = looks[kind];
  const sending = useAction(send);
  const ready = !disabled && !sending.busy;
  const onClose = (): void => setChoosing(false);
  const sendAndPend = (): void => sending.run({ changes: { status: 'pending' } });
  useCommand(shortcuts.send, ready && (() => sending.run({})));
  useCommand(shortcuts.sendAndPend, ready && sendAndPend);
  useCommand(shortcuts.sendAndResolve, ready && mayResolve && (() => setChoosing(true)));

  async function send({ changes, byTap }: { changes?: AlongChanges; byTap?: boolean }): Promise<boolean> {
    // The leak guard may ask a question, and iOS shows one sheet at a time.
    onClose();
    const status = changes?.status ?? draft.changes?.status;
    if (!(await draft.send(changes))) return false;
    if (byTap) await doubleTapPassed();
    if (!(status && status !== 'open' && (await moveOn(ticket.id)))) onSent();
    return true;
  }

  const title = `${button.label} and…`;
  const pending = (
    <Group>
      <Row
        icon={statusLooks.pending.icon}
        color={statusLooks.pending.color}
        title={`${button.label} and set pending`}
        detail="Wait for the customer"
        onPress={sendAndPend}
      />
    </Group>
  );
  return (
    <Inline style={{ gap: 1 }}>
      <Button
        {...{ ...button, disabled }}
        busy={sending.busy}
        onPress={() => ready && sending.run({ byTap: true })}
        style={{ borderTopRightRadius: 0, borderBottomRightRadius: 0 }}
      />
      <IconButton
        label="More ways to send"
        icon={ChevronUp}
        ground={ground}
        color={ink}
        disabled={!ready}
        onPress={() => setChoosing(true)}
        style={{ borderTopLeftRadius: 0, borderBottomLeftRadius: 0 }}
      />
      {choosing &&
        (mayResolve ? (
          <ResolutionSheet
            {...{ title, ticket, onClose }}
            submitLabel={`${button.label} and resolve`}
            onResolve={(resolutionNote) => send({ changes: { status: 'resolved', resolutionNote } })}
          >
            {pending}
          </ResolutionSheet>
        ) : (
          <Sheet {...{ title, onClose }}>{pending}</Sheet>
        ))}
    </Inline>
  );
}

// Resolve or Reopen takes the place of Send, and must not get the second half of a double tap.
function doubleTapPassed(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 300));
}
