import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactNode } from 'react';
import type { Ticket } from '@desk/core/model/ticket';
import { gates } from '@desk/core/rules/permissions';
import { useAction } from '../../data/change';
import { useOffline } from '../../data/connection';
import { useAllowed } from '../../data/session/store';
import type { ScreenProps } from '../../navigation/place';
import { IconButton } from '../../ui/button';
import { ChoiceSheet, type Choice } from '../../ui/choice';
import { Divider, Inline, Stack } from '../../ui/layout';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Empty } from '../../ui/states';
import { Text } from '../../ui/text';
import { space, useColors } from '../../ui/tokens';
import { AwayButton, AwayMark } from '../routing';
import { editTicket, TicketRow, useFollowReadMarks } from '../tickets';
import { loadInWords, RiskMarks } from './load';
import { useHeldTickets, useLoads, type NamedLoad } from './queries';

export default function HeldScreen({ params }: ScreenProps<{ id: string }>): ReactNode {
  const loads = useLoads().data ?? [];
  const load = loads.find(({ id }) => id === params.id);
  const held = useHeldTickets(params.id);
  useFollowReadMarks(held.data);
  const mayAssign = useAllowed(gates.assign);
  const [moving, setMoving] = useState<Ticket>();
  const reassign = useAction(([ticket, to]: [Ticket, string | null]) => {
    const name = loads.find(({ assigneeUid }) => assigneeUid === to)?.name;
    return editTicket(
      ticket,
      { assigneeUid: to },
      `#${ticket.number} ${to ? `assigned to ${name}` : 'unassigned'}`,
    );
  });
  return (
    <Screen
      title={load?.name ?? 'Team queue'}
      actions={load?.assigneeUid && <AwayButton uid={load.assigneeUid} />}
    >
      {load && (
        <Inline gap="m" wrap style={{ paddingHorizontal: space.l, paddingBottom: space.m, rowGap: space.xs }}>
          <Text size="small" color="muted">
            {loadInWords(load)}
          </Text>
          <RiskMarks load={load} />
          {load.assigneeUid && <AwayMark uid={load.assigneeUid} />}
        </Inline>
      )}
      <Divider />
      <List
        pages={held}
        row={(ticket) => <HeldRow ticket={ticket} onMove={mayAssign ? () => setMoving(ticket) : undefined} />}
        empty={<Empty icon={CircleCheck} title="No unresolved tickets here" />}
      />
      {moving && (
        <ChoiceSheet
          label={`Assign #${moving.number} to`}
          choices={lightestFirst(loads)}
          value={moving.assigneeUid}
          onChange={(to) => reassign.run([moving, to])}
          onClose={() => setMoving(undefined)}
        />
      )}
    </Screen>
  );
}

function HeldRow({ ticket, onMove }: { ticket: Ticket; onMove?: () => void }): ReactNode {
  const [colors, offline] = [useColors(), useOffline()];
  const [verb, icon] = ticket.assigneeUid ? ['Reassign', UserRoundPen] : ['Assign', UserRoundPlus];
  return (
    <Stack style={{ flexDirection: 'row' }}>
      <Stack grow>
        <TicketRow ticket={ticket} />
      </Stack>
      {onMove && (
        <Stack
          style={{
            justifyContent: 'center',
            paddingRight: space.s,
            borderBottomWidth: 1,
            borderColor: colors.line,
          }}
        >
          <IconButton
            label={`${verb} #${ticket.number}`}
            icon={icon}
            color="accent"
            disabled={offline}
            onPress={onMove}
          />
        </Stack>
      )}
    </Stack>
  );
}

function lightestFirst(loads: NamedLoad[]): Choice<string | null>[] {
  const members = loads
    .filter(({ assigneeUid }) => assigneeUid)
    .sort((one, other) => one.active - other.active);
  return [
    ...members.map((load) => ({ value: load.assigneeUid, label: load.name, detail: loadInWords(load) })),
    { value: null, label: 'Unassigned' },
  ];
}
