import { useQueries, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useId, useMemo } from 'react';
import { create } from 'zustand';
import { queueEndpoints } from '@desk/core/api/queues';
import type { ReadMark } from '@desk/core/model/queue';
import { isRefusal } from '@desk/core/model/refusal';
import { ticketLimits, type Ticket } from '@desk/core/model/ticket';
import { call } from '../../../data/call';
import { change } from '../../../data/change';
import { onWake } from '../../../data/connection';
import { onSessionEnd } from '../../../data/session/tokens';

const topics = ['read-marks'];

/** By ticket. They are gathered here, so that a row keeps its mark while a changed list is asked about. */
const useReadMarks = create<Record<string, ReadMark | undefined>>(() => ({}));

/** The last message read of each ticket that the server has not been told of. */
const owed = new Map<string, string | undefined>();

onWake(() => void sendOwed());
onSessionEnd(() => {
  owed.clear();
  useReadMarks.setState({}, true);
});

export function useIsUnread(ticketId: string): boolean {
  return useReadMarks((marks) => marks[ticketId]?.unread ?? false);
}

export function readMarkOf(ticketId: string): ReadMark | undefined {
  return useReadMarks.getState()[ticketId];
}

/** The `updatedAt` of each ticket when its mark arrived. Every message moves that. */
type Answered = Map<string, string>;

/** Keeps the marks of a list's rows current. It asks only about new and changed rows, until the member's marks change. */
export function useFollowReadMarks(tickets: Ticket[] | undefined): void {
  const begin = (): Answered => new Map();
  const { data: answered, dataUpdatedAt: begunAt } = useQuery({
    queryKey: ['read marks answered', useId()],
    ...{ meta: { topics }, staleTime: Infinity, gcTime: 0, structuralSharing: false },
    ...{ initialData: begin, queryFn: begin },
  });
  const queries = useMemo(() => {
    const rest = (tickets ?? []).filter(({ id, updatedAt }) => answered.get(id) !== updatedAt);
    return Array.from({ length: Math.ceil(rest.length / ticketLimits.inBulk) }, () =>
      marksQuery(rest.splice(0, ticketLimits.inBulk), answered, begunAt),
    );
  }, [tickets, answered, begunAt]);
  useQueries({ queries });
}

/** The member has the ticket in front of them, up to this message. */
export function noteRead(ticketId: string, lastMessageId: string | null): void {
  const known = readMarkOf(ticketId);
  if (known && !known.unread && known.lastMessageId === lastMessageId) return;
  hold([{ ticketId, unread: false, lastMessageId }]);
  owed.set(ticketId, lastMessageId ?? undefined);
  void sendOwed();
}

export function markTickets(tickets: Ticket[], read: boolean): Promise<unknown> {
  const body = { ticketIds: tickets.map(({ id }) => id), read };
  return change(queueEndpoints.markRead, { body }, { topics, done: `Marked as ${read ? 'read' : 'unread'}` });
}

function marksQuery(tickets: Ticket[], answered: Answered, begunAt: number): UseQueryOptions<null> {
  const ticketIds = tickets.map(({ id }) => id).join();
  return {
    queryKey: ['read marks', begunAt, ticketIds, tickets.map(({ updatedAt }) => updatedAt).join()],
    staleTime: Infinity,
    gcTime: 0,
    async queryFn({ signal }) {
      const { items } = await call(queueEndpoints.listReadMarks, { query: { ticketIds } });
      if (signal.aborted) return null;
      hold(items.filter(({ ticketId }) => !owed.has(ticketId)));
      for (const { id, updatedAt } of tickets) answered.set(id, updatedAt);
      return null;
    },
  };
}

function hold(marks: ReadMark[]): void {
  useReadMarks.setState(Object.fromEntries(marks.map((mark) => [mark.ticketId, mark])));
}

async function sendOwed(): Promise<void> {
  for (const [ticketId, lastSeenItemId] of [...owed]) {
    try {
      await call(queueEndpoints.markRead, { body: { ticketIds: [ticketId], read: true, lastSeenItemId } });
    } catch (error) {
      if (!isRefusal(error)) return;
    }
    if (owed.get(ticketId) === lastSeenItemId) owed.delete(ticketId);
  }
}
