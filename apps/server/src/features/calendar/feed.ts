import { feedLimits, type CalendarItem } from '@desk/core/model/calendar';
import { found } from '@desk/core/model/refusal';
import type { Ticket } from '@desk/core/model/ticket';
import { day, later } from '@desk/core/model/time';
import type { Desk, Read } from '../../desk/desk';
import { loadWorkspace } from '../members';
import { ticketsByDue } from '../sla';
import { listCalendarItems } from './access';
import { loadFeedOwner } from './feed-address';
import { listSnoozed } from './snoozed';

// iCalendar as JSON (RFC 7265). The library escapes and folds it.
type Property = [name: string, parameters: object, type: string, value: string | number];
type Component = [name: string, properties: Property[], components: Component[]];

/** The iCalendar text behind a feed's token. Calendar services store it, so it holds nothing that a customer wrote. */
export async function renderFeed(desk: Desk, token: string): Promise<string> {
  const { memberUid, workspaceId } = await loadFeedOwner(desk.database, token);
  const read = desk.read(workspaceId);
  const { name } = await loadWorkspace(read);
  const from = later(read.now, -feedLimits.pastDays * day);
  const items = await listCalendarItems(read, memberUid, { from, limit: feedLimits.items });
  const due = await ticketsByDue(read, { holders: [memberUid], from }, { limit: feedLimits.tickets });
  const snoozed = await listSnoozed(read, memberUid, { from, limit: feedLimits.tickets });
  const calendar: Component = [
    'vcalendar',
    [
      text('version', '2.0'),
      text('prodid', '-//Support Ticket Desk//Calendar//EN'),
      text('name', name),
      ['x-wr-calname', {}, 'unknown', name.replace(/[\\;,]|\p{Cc}/gu, ' ')],
      ['refresh-interval', {}, 'duration', 'PT15M'],
    ],
    [
      utc,
      ...items.items.map((item) => itemEvent(read, item)),
      ...due.items.map((it) => ticketEvent(read, it, 'due')),
      ...snoozed.items.map((it) => ticketEvent(read, it, 'snooze')),
    ],
  ];
  const { default: ical } = await import('ical.js');
  // The library does not count the space that starts a continued line.
  ical.foldLength = 74;
  return ical.stringify(calendar);
}

// A calendar needs at least one component, even when it has no events.
const utc: Component = [
  'vtimezone',
  [text('tzid', 'UTC')],
  [
    [
      'standard',
      [
        ['dtstart', {}, 'date-time', '1970-01-01T00:00:00'],
        ['tzoffsetfrom', {}, 'utc-offset', '+00:00'],
        ['tzoffsetto', {}, 'utc-offset', '+00:00'],
      ],
      [],
    ],
  ],
];

function itemEvent(read: Read, item: CalendarItem): Component {
  const properties: Property[] = [
    text('uid', item.id),
    time('dtstamp', item.updatedAt),
    time('dtstart', item.startAt),
    time('dtend', item.endAt),
    ['sequence', {}, 'integer', item.version - 1],
    text('summary', item.ticket ? `${item.title} (#${item.ticket.number})` : item.title),
  ];
  return ['vevent', item.ticketId ? [...properties, ...linkTo(read, item.ticketId)] : properties, []];
}

const moments = {
  due: { field: 'dueAt', words: 'is due' },
  snooze: { field: 'snoozedUntil', words: 'is back from its snooze' },
} as const;

function ticketEvent(read: Read, ticket: Ticket, kind: keyof typeof moments): Component {
  const { id, number } = ticket;
  const { field, words } = moments[kind];
  const properties = [
    text('uid', `${kind}-${id}`),
    // A new policy moves a due date without touching the ticket, so its own time of change will not do.
    time('dtstamp', read.now),
    time('dtstart', found(ticket[field])),
    text('summary', `Ticket #${number} ${words}`),
    text('transp', 'TRANSPARENT'),
  ];
  return ['vevent', [...properties, ...linkTo(read, id)], []];
}

// Not every calendar shows the URL property.
function linkTo({ config }: Read, ticketId: string): Property[] {
  const url = `${config.url}/tickets/${ticketId}`;
  return [['url', {}, 'uri', url], text('description', url)];
}

function text(name: string, value: string): Property {
  return [name, {}, 'text', value.replace(/\p{Cc}/gu, ' ')];
}

function time(name: string, instant: string): Property {
  return [name, {}, 'date-time', `${instant.slice(0, 19)}Z`];
}
