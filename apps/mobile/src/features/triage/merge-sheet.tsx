import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { triageEndpoints } from '@desk/core/api/triage';
import type { Ticket } from '@desk/core/model/ticket';
import { mergeProblem } from '@desk/core/rules/ticket-merge';
import { change } from '../../data/change';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Group, Row } from '../../ui/row';
import { SearchField } from '../../ui/search-field';
import { Sheet } from '../../ui/sheet';
import { Loaded } from '../../ui/states';
import { Submit } from '../../ui/submit';
import { Text } from '../../ui/text';
import { useForm } from '../../ui/use-form';
import { statusLooks, useTickets } from '../tickets';

interface Props {
  ticket: Ticket;
  onClose: () => void;
}

const mostOffered = 20;

export function MergeSheet({ ticket, onClose }: Props): ReactNode {
  const [other, setOther] = useState<Ticket>();
  return (
    <Sheet
      tall={!other}
      title={`Merge #${ticket.number}`}
      onClose={other ? () => setOther(undefined) : onClose}
    >
      {other ? <Review {...{ ticket, other, onClose }} /> : <Candidates ticket={ticket} onPick={setOther} />}
    </Sheet>
  );
}

function Candidates({ ticket, onPick }: { ticket: Ticket; onPick: (other: Ticket) => void }): ReactNode {
  const [q, setQ] = useState('');
  const found = useTickets(q ? { q } : { contactId: ticket.contactId }, mostOffered);
  return (
    <>
      <SearchField autoFocus label="Search by number, subject or name" value={q} onChange={setQ} />
      <Loaded query={found}>
        {(tickets) => {
          const others = tickets.filter(({ id }) => id !== ticket.id);
          return others.length > 0 ? (
            <Group title={q ? 'Matches' : `Also from ${ticket.contact.name}`}>
              {others.map((other) => {
                const problem = mergeProblem(ticket, other);
                return (
                  <Row
                    key={other.id}
                    {...lookOf(other)}
                    {...(problem && { detail: problem, disabled: true })}
                    onPress={() => onPick(other)}
                  />
                );
              })}
            </Group>
          ) : (
            <Text color="muted">
              {q ? 'No other ticket matches' : `${ticket.contact.name} has no other ticket. Search for one.`}
            </Text>
          );
        }}
      </Loaded>
    </>
  );
}

function Review({ ticket, other, onClose }: Props & { other: Ticket }): ReactNode {
  const [swapped, setSwapped] = useState(false);
  const [merged, survivor] = swapped ? [other, ticket] : [ticket, other];
  const form = useForm({
    schema: z.object({}),
    initial: {},
    onSubmit: () =>
      change(
        triageEndpoints.mergeTicket,
        { params: { id: merged.id }, body: { intoTicketId: survivor.id } },
        { topics: ['tickets'], done: `#${merged.number} merged into #${survivor.number}` },
      ).then(onClose),
  });
  return (
    <>
      <Stack gap="m">
        <Group title="Merge">
          <Row {...lookOf(merged)} />
        </Group>
        <Group
          title="Into"
          action={
            <Button look="quiet" label="Swap" icon={ArrowUpDown} onPress={() => setSwapped(!swapped)} />
          }
        >
          <Row {...lookOf(survivor)} />
        </Group>
      </Stack>
      <Text size="small" color="muted">
        {`Both histories stay. Links to #${merged.number}, its drafts and later mail lead to #${survivor.number}. This cannot be undone.`}
      </Text>
      {merged.contactId !== survivor.contactId && (
        <Notice
          tone="warning"
          message={`These are two customers, and neither will see the other's messages. Replies go to ${survivor.contact.email}. To answer ${merged.contact.name} alone, do it before you merge.`}
        />
      )}
      <Submit form={form} label={`Merge into #${survivor.number}`} />
    </>
  );
}

function lookOf({ number, subject, contact, status }: Ticket): { title: string; detail: string } {
  return { title: subject, detail: `#${number} · ${contact.name} · ${statusLooks[status].label}` };
}
