import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import type { Ticket } from '@desk/core/model/ticket';
import type { TimelineItem } from '@desk/core/model/timeline';
import { useAction } from '../../../data/change';
import { useOffline } from '../../../data/connection';
import type { Outgoing } from '../../../data/drafts/format';
import { isBeingTakenBack } from '../../../data/outbox/order';
import type { Outbox } from '../../../data/outbox/outbox';
import { useViewer } from '../../../data/session/store';
import { useUnsent } from '../../../data/unsent';
import { Button } from '../../../ui/button';
import { Inline, Stack } from '../../../ui/layout';
import { Mark } from '../../../ui/marks';
import { Notice } from '../../../ui/notice';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/tokens';
import { PickedFiles } from '../../attachments';
import { confirmDiscard } from '../composer/confirm-discard';
import { describeCrossing, newestByOthers, writtenSince } from '../composer/crossing';
import { sendingLooks } from '../composer/looks';
import { askForComposer } from '../composer/use-open-composer';
import { useDescribeChanges } from '../describe-changes';
import { Message } from './message';

interface Props {
  ticket: Ticket;
  row: Outgoing;
  items: TimelineItem[];
  /** An earlier message waits for its author's decision. */
  blocked: boolean;
}

type Choice = 'Review' | 'Send anyway' | 'Retry' | 'Edit' | 'Undo' | 'Discard';

/** How far one of the member's own messages has come, and what they can still do about it. */
export function SendingLine({ ticket, row, items, blocked }: Props): ReactNode {
  const { uid } = useViewer().member;
  const offline = useOffline();
  const describe = useDescribeChanges();
  const [reviewing, setReviewing] = useState(false);
  const crossing = writtenSince(items, row.lastSeenItemId, uid);
  const seen = newestByOthers(items, uid);

  function recall(outbox: Outbox): Promise<void> {
    askForComposer(ticket.id, row.kind);
    return outbox.recall(row.id, seen);
  }
  const effects: Record<Choice, (outbox: Outbox) => Promise<unknown>> = {
    Review: async () => setReviewing(true),
    'Send anyway': (outbox) => outbox.sendAnyway(row.id, seen),
    Retry: (outbox) => outbox.retry(row.id),
    Edit: recall,
    Undo: recall,
    Discard: async (outbox) => (await confirmDiscard()) && outbox.discard(row.id),
  };
  const { run } = useAction(async (choice: Choice) => {
    const outbox = useUnsent.getState().sending?.outbox;
    setReviewing(false);
    if (outbox) await effects[choice](outbox);
  });
  const reason = row.state === 'held' ? reasonForHold(crossing) : reasonFor(row, offline, blocked);

  return (
    <Stack gap="xs">
      {!row.item && <PickedFiles files={row.files} />}
      {!row.item && <Notice icon={Zap} message={row.changes && `On sending: ${describe(row.changes)}`} />}
      <Inline wrap gap="l" style={{ justifyContent: 'space-between' }}>
        <Inline wrap style={{ rowGap: 0, flexShrink: 1 }}>
          <Mark {...lookOf(row)} />
          {reason && (
            <Text size="caption" color="muted">
              {reason}
            </Text>
          )}
        </Inline>
        <Inline wrap gap="xs" style={{ margin: -space.m, rowGap: 0, flexShrink: 1 }}>
          {choicesFor(row, offline, blocked).map((choice) => (
            <Button key={choice} look="quiet" label={choice} onPress={() => run(choice)} />
          ))}
        </Inline>
      </Inline>
      {reviewing && (
        <Sheet title="Written since you began" onClose={() => setReviewing(false)}>
          {crossing.map((item) => (
            <Message key={item.id} {...{ ticket, item }} />
          ))}
          <Stack gap="s">
            <Button label="Edit my reply" look="primary" onPress={() => run('Edit')} />
            <Button label="Send it as it is" onPress={() => run('Send anyway')} />
          </Stack>
        </Sheet>
      )}
    </Stack>
  );
}

// "Sent" under a note would read as if the customer had it.
function lookOf({ state, kind }: Outgoing): (typeof sendingLooks)[Outgoing['state']] {
  return kind === 'internal_note' && state === 'sent'
    ? { ...sendingLooks.sent, label: 'Added' }
    : sendingLooks[state];
}

function choicesFor({ state, kind, failures }: Outgoing, offline: boolean, blocked: boolean): Choice[] {
  if (state === 'held') return ['Review', 'Send anyway', 'Edit', 'Discard'];
  if (state === 'failed') return ['Retry', 'Edit', 'Discard'];
  if (state === 'queued' && (offline || blocked || failures > 0)) return ['Edit', 'Discard'];
  return kind === 'agent_reply' && !offline && (state === 'queued' || state === 'sent') ? ['Undo'] : [];
}

function reasonForHold(crossing: TimelineItem[]): string {
  const since = crossing.length > 0 ? '' : ', and may have taken it back';
  return `${describeCrossing(crossing)}${since}.`;
}

function reasonFor(row: Outgoing, offline: boolean, blocked: boolean): string | null {
  if (row.state === 'failed') return row.problem;
  if (isBeingTakenBack(row))
    return offline ? 'The server may have it already. This finishes once you are online.' : null;
  if (row.state !== 'queued') return null;
  if (blocked) return 'Waits for your earlier message.';
  if (offline) return 'Goes out once you are online.';
  return row.failures > 0 ? 'Trying again.' : null;
}
