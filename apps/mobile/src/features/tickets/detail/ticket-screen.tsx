import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Ticket } from '@desk/core/model/ticket';
import { isReadOnly } from '@desk/core/rules/ticket-folders';
import { useOffline } from '../../../data/connection';
import { useCommand } from '../../../extend/commands';
import { shortcuts } from '../../../extend/shortcuts';
import { Slot } from '../../../extend/slots';
import { open } from '../../../navigation/navigate';
import type { ScreenProps } from '../../../navigation/place';
import { IconButton } from '../../../ui/button';
import { capitalized } from '../../../ui/format';
import { Divider } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Loaded } from '../../../ui/states';
import { ComposerDock } from '../composer/composer-dock';
import { useOpenComposer } from '../composer/use-open-composer';
import { showNeighbour } from '../move-on';
import { editTicketPlace } from '../places';
import { useTicket, useTimeline } from '../queries';
import { Timeline } from '../timeline/timeline';
import { NextStep } from './next-step';
import { ResolveSheet } from './resolve-sheet';
import { TicketHeader } from './ticket-header';

export function TicketScreen({ params: { id } }: ScreenProps<{ id: string }>): ReactNode {
  const query = useTicket(id);
  const timeline = useTimeline(id);
  const offline = useOffline();
  const { width } = useWindowDimensions();
  const { data: known } = query;
  const editable = known && !isReadOnly(known);
  const edit = (): void => open(editTicketPlace, { id });
  useCommand({ group: 'Ticket', label: 'Edit ticket' }, editable && !offline && edit);
  useCommand(shortcuts.next, () => showNeighbour(id, 'next'));
  useCommand(shortcuts.previous, () => showNeighbour(id, 'previous'));
  return (
    <Screen
      title={known ? titleOf(known, width) : 'Ticket'}
      actions={
        known && (
          <>
            <Slot name="ticketTool" with={{ ticket: known }} />
            {editable && <IconButton label="Edit ticket" icon={Pencil} disabled={offline} onPress={edit} />}
            <Slot name="ticketMenu" with={{ ticket: known }} />
          </>
        )
      }
    >
      <Loaded query={query}>{(ticket) => <Conversation ticket={ticket} timeline={timeline} />}</Loaded>
    </Screen>
  );
}

function Conversation({
  ticket,
  timeline,
}: {
  ticket: Ticket;
  timeline: ReturnType<typeof useTimeline>;
}): ReactNode {
  const [resolving, setResolving] = useState(false);
  const composer = useOpenComposer(ticket.id);
  const lastSeenItemId = timeline.data?.at(-1)?.id ?? null;
  const onResolve = (): void => setResolving(true);
  return (
    <>
      <TicketHeader {...{ ticket, lastSeenItemId, onResolve }} writing={composer[0] !== null} />
      <Divider />
      <Timeline ticket={ticket} pages={timeline} />
      <Slot name="ticketFooter" with={{ ticket }} />
      <ComposerDock ticket={ticket} items={timeline.data ?? []} composer={composer}>
        <NextStep ticket={ticket} onResolve={onResolve} />
      </ComposerDock>
      {resolving && <ResolveSheet {...{ ticket, lastSeenItemId }} onClose={() => setResolving(false)} />}
    </>
  );
}

const [buttonsWidth, letterWidth] = [250, 10];

// Five buttons leave a small phone little room, and it is the number that must not be cut.
function titleOf({ type, number }: Ticket, width: number): string {
  const full = `${capitalized(type)} #${number}`;
  return buttonsWidth + full.length * letterWidth <= width ? full : `#${number}`;
}
