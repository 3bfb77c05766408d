import { z } from 'zod';
import type { SpanQuery } from '@desk/core/model/calendar';
import { instantField } from '@desk/core/model/fields';
import type { Page, PageQuery } from '@desk/core/model/page';
import type { Ticket } from '@desk/core/model/ticket';
import { pageFrom, readCursor, rowsFor } from '../../db/paging';
import type { Read } from '../../desk/desk';
import { presentTicket } from '../tickets';

const cursorShape = z.tuple([instantField, z.int()]);

/** A member's own and the unassigned tickets that are snoozed until a time, earliest first. */
export async function listSnoozed(
  read: Read,
  uid: string,
  query: SpanQuery & PageQuery,
): Promise<Page<Ticket>> {
  const { from = '', to } = query;
  const [afterTime, afterKey] = readCursor(query, cursorShape) ?? ['', 0];
  const rows = await read.db
    .selectFrom(read.dialect.through('tickets', 'tickets_by_snooze').as('snoozed'))
    .innerJoin('contacts', 'contacts.id', 'snoozed.contactId')
    .selectAll('snoozed')
    .select(['contacts.name', 'contacts.email', 'contacts.phone'])
    .where('snoozedUntil', '>=', from > afterTime ? from : afterTime)
    .where((eb) => eb('snoozedUntil', '>', afterTime).or('snoozed.key', '>', afterKey))
    .$if(to !== undefined, (some) => some.where('snoozedUntil', '<', to ?? ''))
    .where('snoozed.workspaceId', '=', read.workspaceId)
    .where((eb) => eb('assigneeUid', 'is', null).or('assigneeUid', '=', uid))
    .orderBy('snoozedUntil')
    .orderBy('snoozed.key')
    .limit(rowsFor(query))
    .execute();
  return pageFrom(rows, query, {
    keyOf: ({ snoozedUntil, key }) => [snoozedUntil, key],
    present: presentTicket,
  });
}
