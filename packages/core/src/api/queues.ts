import { z } from 'zod';
import { idParams, searchField } from '../model/fields';
import { pageOf, pageQuery } from '../model/page';
import {
  needsReplySchema,
  newViewSchema,
  passageSchema,
  queueLimits,
  readingSchema,
  readMarkSchema,
  savedViewSchema,
  ticketIdsField,
  viewEditSchema,
} from '../model/queue';
import { ticketLimits } from '../model/ticket';
import { gates, type Gate } from '../rules/permissions';
import { done, type Endpoints } from './endpoint';

export const sharedViewGate: Gate = gates.lead;

export const queueEndpoints = {
  getNeedsReply: {
    method: 'GET',
    path: '/api/needs-reply',
    summary: 'How many customers wait for an answer, and since when',
    access: gates.anyMember,
    response: needsReplySchema,
  },
  listViews: {
    method: 'GET',
    path: '/api/views',
    summary: "The member's own saved views and the shared ones, by name",
    access: gates.anyMember,
    response: pageOf(savedViewSchema),
  },
  createView: {
    method: 'POST',
    path: '/api/views',
    summary: 'Save a filter of the ticket list under a name',
    access: gates.anyMember,
    body: newViewSchema,
    response: savedViewSchema,
    status: 201,
  },
  editView: {
    method: 'PATCH',
    path: '/api/views/:id',
    summary: 'Rename or share a view, or replace its filter',
    access: gates.anyMember,
    params: idParams,
    body: viewEditSchema,
    response: savedViewSchema,
  },
  deleteView: {
    method: 'DELETE',
    path: '/api/views/:id',
    summary: 'Delete a view',
    access: gates.anyMember,
    params: idParams,
    response: done,
  },
  listTags: {
    method: 'GET',
    path: '/api/tags',
    summary: 'The tags in use, in order; `q` is how they begin',
    access: gates.anyMember,
    query: pageQuery.extend({ q: searchField.optional() }),
    response: pageOf(z.string()),
  },
  listReadMarks: {
    method: 'GET',
    path: '/api/read-marks',
    summary: 'Which of these tickets hold a message that the member has not read',
    access: gates.anyMember,
    query: z.object({ ticketIds: ticketIdsField(ticketLimits.inBulk) }),
    response: z.object({ items: z.array(readMarkSchema) }),
  },
  markRead: {
    method: 'POST',
    path: '/api/read-marks',
    summary: 'Mark tickets as read or unread, for this member alone',
    access: gates.anyMember,
    body: readingSchema,
    response: done,
  },
  listPassages: {
    method: 'GET',
    path: '/api/passages',
    summary: 'For each of these tickets, the passage of a message that best matches a search',
    access: gates.anyMember,
    query: z.object({ q: searchField, ticketIds: ticketIdsField(queueLimits.passagesAtOnce) }),
    response: z.object({ items: z.array(passageSchema) }),
  },
} satisfies Endpoints;
