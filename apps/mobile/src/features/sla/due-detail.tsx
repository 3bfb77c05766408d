import type { ReactNode } from 'react';
import { slaEndpoints } from '@desk/core/api/sla';
import type { Ticket } from '@desk/core/model/ticket';
import { minute } from '@desk/core/model/time';
import { useEndpoint } from '../../data/queries';
import { useRefetchEvery } from '../../data/refetch-every';
import { useAllowed } from '../../data/session/store';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Loading } from '../../ui/states';
import { Text } from '../../ui/text';
import { ClockCard } from './clock-card';
import { weekInWords } from './wording';

/** What a tap on a ticket's due time explains. */
export function DueDetail({ ticket }: { ticket: Ticket }): ReactNode {
  return useAllowed(slaEndpoints.explainSla.access) && <Clocks ticket={ticket} />;
}

function Clocks({ ticket: { id, dueSetByHand } }: { ticket: Ticket }): ReactNode {
  const how = { topics: ['tickets', 'sla'], kept: false };
  const { data, error, refetch } = useEndpoint(slaEndpoints.explainSla, { params: { id } }, how);
  useRefetchEvery(minute, refetch);
  if (!data)
    return error ? <Notice message={`The targets cannot be shown. ${error.message}`} /> : <Loading />;
  const { clocks, week, timeZone, openNow, asOf } = data;
  if (clocks.length === 0) return null;
  return (
    <Stack gap="s">
      {dueSetByHand && <Notice message="This due date was set by hand. The targets below still count." />}
      {clocks.map((clock) => (
        <ClockCard key={clock.kind} {...{ clock, asOf }} />
      ))}
      <Text size="caption" color="muted">
        {`Only business hours count: ${weekInWords(week)} (${timeZone}).`}
        {!openNow && ' The desk is closed now, so the clocks stand still.'}
      </Text>
    </Stack>
  );
}
