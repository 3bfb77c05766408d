import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Inbox from 'lucide-react-native/icons/inbox';
import Reply from 'lucide-react-native/icons/reply';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { listParamsSchema, type ListParams } from '@desk/core/model/queue';
import { unresolvedStatuses } from '@desk/core/model/ticket';
import type { Glyph } from '../../../ui/icon';

export interface NamedFilter {
  name: string;
  filter: ListParams;
}

export interface StandardQueue extends NamedFilter {
  icon: Glyph;
  empty: { title: string; hint: string };
}

const status = unresolvedStatuses.join();

export const allTickets: StandardQueue = {
  name: 'All',
  icon: Inbox,
  filter: {},
  empty: { title: 'No tickets match', hint: 'Mail from customers shows up here.' },
};

export const needsReplyQueue: StandardQueue = {
  name: 'Needs reply',
  icon: Reply,
  filter: { needsReply: 'true' },
  empty: { title: 'Nobody is waiting', hint: 'Every customer has had an answer.' },
};

/** These have a tab. */
export const mainQueues: StandardQueue[] = [
  allTickets,
  needsReplyQueue,
  {
    name: 'Mine',
    icon: User,
    filter: { assignee: 'me', status },
    empty: { title: 'Nothing is assigned to you', hint: 'Take a ticket from Needs reply.' },
  },
];

export const furtherQueues: StandardQueue[] = [
  {
    name: 'Unassigned',
    icon: UserPlus,
    filter: { assignee: 'unassigned', status },
    empty: { title: 'Nothing is unassigned', hint: 'Every unresolved ticket has someone.' },
  },
  {
    name: 'Snoozed',
    icon: Clock,
    filter: { folder: 'snoozed' },
    empty: { title: 'Nothing is snoozed', hint: 'A snoozed ticket waits here for its time or the customer.' },
  },
  {
    name: 'Spam',
    icon: Ban,
    filter: { folder: 'spam' },
    empty: { title: 'No spam', hint: 'Tickets marked as spam are kept here, and can be restored.' },
  },
];

export const standardQueues: StandardQueue[] = [...mainQueues, ...furtherQueues];

const names = listParamsSchema.keyof().options;

/** Just the parameters of the list that are set, in one order. */
export function filterIn(params: ListParams): ListParams {
  return Object.fromEntries(names.flatMap((name) => (params[name] ? [[name, params[name]]] : [])));
}

/** The changes that leave only this filter in the address. */
export function inPlaceOfAll(filter: ListParams): ListParams {
  return Object.fromEntries(names.map((name) => [name, filter[name]]));
}

export function isSameFilter(one: ListParams, other: ListParams): boolean {
  return names.every((name) => (one[name] ?? '') === (other[name] ?? ''));
}

/** The closest queue that the parameters are, or narrow down. No chip shows a folder or Needs reply, so those must agree. */
export function queueShown<Named extends NamedFilter>(
  params: ListParams,
  queues: Named[],
): Named | undefined {
  const size = ({ filter }: Named): number => Object.keys(filterIn(filter)).length;
  const fitting = queues.filter(({ filter }) =>
    names.every((name) => !filter[name] || filter[name] === params[name]),
  );
  const agreeing = fitting.filter(
    ({ filter }) => filter.folder === params.folder && filter.needsReply === params.needsReply,
  );
  return agreeing.sort((one, other) => size(other) - size(one))[0];
}
