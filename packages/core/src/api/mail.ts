import { z } from 'zod';
import { emailField, idParams } from '../model/fields';
import {
  blockedSenderField,
  blockedSenderSchema,
  originalMailSchema,
  receiptSchema,
  receivedMailSchema,
} from '../model/mail';
import { pageOf, pageQuery } from '../model/page';
import { gates } from '../rules/permissions';
import { done, type Endpoints } from './endpoint';

/** These two carry a raw mail instead of JSON. */
export const rawMailPaths = { post: '/api/mail', download: '/api/mail/received/:id/raw' };

export const mailEndpoints = {
  listReceivedMails: {
    method: 'GET',
    path: '/api/mail/received',
    summary: 'The ledger of received mail, newest first',
    access: gates.administer,
    query: pageQuery.extend({
      setAside: z.stringbool().optional().describe('Only the mails that are on no timeline'),
    }),
    response: pageOf(receivedMailSchema),
  },
  getOriginalMail: {
    method: 'GET',
    path: '/api/mail/received/:id',
    summary: 'The headers and whole text of a mail; of one set aside, only for administrators',
    access: gates.anyMember,
    params: idParams,
    response: originalMailSchema,
  },
  recoverMail: {
    method: 'POST',
    path: '/api/mail/received/:id/recover',
    summary: "Take in a mail that was set aside, as a customer's message",
    access: gates.administer,
    params: idParams,
    body: z.object({ from: emailField.optional().describe('The sender, for a mail that names none') }),
    response: receiptSchema,
  },
  listBlockedSenders: {
    method: 'GET',
    path: '/api/mail/blocked-senders',
    summary: 'Blocked addresses and domains',
    access: gates.administer,
    query: pageQuery,
    response: pageOf(blockedSenderSchema),
  },
  blockSender: {
    method: 'POST',
    path: '/api/mail/blocked-senders',
    summary: 'Set aside all mail from an address, or from a domain and its subdomains',
    access: gates.administer,
    body: z.object({ sender: blockedSenderField }),
    response: blockedSenderSchema,
    status: 201,
  },
  unblockSender: {
    method: 'DELETE',
    path: '/api/mail/blocked-senders/:id',
    summary: 'Take mail from a sender again',
    access: gates.administer,
    params: idParams,
    response: done,
  },
} satisfies Endpoints;
