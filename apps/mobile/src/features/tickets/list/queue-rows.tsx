import { useEffect, useLayoutEffect, useMemo, useRef, type ReactNode } from 'react';
import type { Ticket } from '@desk/core/model/ticket';
import { usualOrder } from '@desk/core/rules/ticket-selection';
import { useMembers } from '../../../data/members';
import { useViewer } from '../../../data/session/store';
import { replace } from '../../../navigation/navigate';
import { List, type ListHandle } from '../../../ui/list';
import { Empty } from '../../../ui/states';
import { useIsDesktop } from '../../../ui/tokens';
import { newTicketPlace, type TicketListParams } from '../places';
import { useTickets } from '../queries';
import { useFollowReadMarks } from '../unread/read-marks';
import { allTickets, isSameFilter, standardQueues } from '../views/standard-queues';
import { highlight, idsOf, showQueue, useQueue } from './queue';
import { QueueRow } from './queue-row';

const none: Ticket[] = [];

/** About a screenful. */
const passagesAtOnce = 10;

export function QueueRows({ params, openId }: { params: TicketListParams; openId?: string }): ReactNode {
  const pages = useTickets(params);
  const { data: tickets = none, hasMore, loadMore } = pages;
  const key = JSON.stringify(params);
  const list = useRef<ListHandle>(null);
  const viewer = useViewer();
  const members = useMembers();
  const desktop = useIsDesktop();
  const q = params.q?.trim();
  const byWait = !q && (params.sort ?? usualOrder(params)) === 'waiting';
  const names = useMemo(
    () => new Map(members.map(({ uid, displayName }) => [uid, displayName])).set(viewer.member.uid, 'You'),
    [members, viewer],
  );
  const openIsListed = tickets.some(({ id }) => id === openId);

  useFollowReadMarks(tickets);
  useLayoutEffect(() => showQueue({ key, tickets, hasMore, loadMore }), [key, tickets, hasMore, loadMore]);
  useEffect(() => void (openIsListed && highlight(openId)), [key, openId, openIsListed]);
  useEffect(
    () =>
      useQueue.subscribe(({ highlightedId }, before) => {
        if (highlightedId && highlightedId !== before.highlightedId) list.current?.reveal(highlightedId);
      }),
    [],
  );

  function neighbourIdsOf(index: number): string {
    const start = index - (index % passagesAtOnce);
    return idsOf(tickets.slice(start, start + passagesAtOnce)).join();
  }

  return (
    <List
      ref={list}
      pages={pages}
      resetOn={key}
      row={(ticket, index) => (
        <QueueRow
          {...{ ticket, viewer, desktop, byWait, q }}
          assigneeName={names.get(ticket.assigneeUid ?? '')}
          isOpen={ticket.id === openId}
          neighbourIds={q && neighbourIdsOf(index)}
        />
      )}
      empty={<NoTickets params={params} />}
    />
  );
}

function NoTickets({ params }: { params: TicketListParams }): ReactNode {
  const queue = standardQueues.find(({ filter }) => isSameFilter(filter, params));
  if (queue && queue !== allTickets) return <Empty icon={queue.icon} {...queue.empty} />;
  return (
    <Empty
      icon={allTickets.icon}
      title={allTickets.empty.title}
      hint={queue ? queue.empty.hint : 'Try other words or fewer filters.'}
      action={{ label: 'Create a ticket', onPress: () => replace(newTicketPlace) }}
    />
  );
}
