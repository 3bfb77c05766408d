import { z } from 'zod';
import {
  mailboxTestSchema,
  mailHealthSchema,
  mailSetupSchema,
  oauthMailboxSchema,
  passwordMailboxSchema,
} from '../model/mailbox';
import { gates } from '../rules/permissions';
import type { Endpoints } from './endpoint';

/** The administration screen, to which Google and Microsoft send the browser back. */
export const mailboxScreenPath = '/admin/mailbox';

export const mailboxEndpoints = {
  getMailSetup: {
    method: 'GET',
    path: '/api/mailbox',
    summary: "The workspace's mailbox, without its secrets, and how it is doing",
    access: gates.administer,
    response: mailSetupSchema,
  },
  connectMailbox: {
    method: 'PUT',
    path: '/api/mailbox',
    summary: 'Connect a mailbox by password. It is saved only if its servers accept the sign-in',
    access: gates.administer,
    body: passwordMailboxSchema,
    response: mailSetupSchema,
  },
  authorizeMailbox: {
    method: 'POST',
    path: '/api/mailbox/authorize',
    summary: 'Start connecting a mailbox at Google or Microsoft 365. The browser goes on at `url`',
    access: gates.administer,
    body: oauthMailboxSchema,
    response: z.object({ url: z.string() }),
  },
  finishAuthorizingMailbox: {
    method: 'POST',
    path: '/api/mailbox/authorize/finish',
    summary: 'Finish connecting, with what the provider sent the browser back with',
    access: gates.administer,
    body: z.object({ code: z.string().max(8000), state: z.string().max(200) }),
    response: mailSetupSchema,
  },
  disconnectMailbox: {
    method: 'DELETE',
    path: '/api/mailbox',
    summary: 'Forget the mailbox and its secrets. Its mail stays where it is',
    access: gates.administer,
    response: mailSetupSchema,
  },
  testMailbox: {
    method: 'POST',
    path: '/api/mailbox/test',
    summary: 'Send a mail to the mailbox and wait for it to come back',
    access: gates.administer,
    response: mailboxTestSchema,
  },
  getMailHealth: {
    method: 'GET',
    path: '/api/mailbox/health',
    summary: 'Whether mail has stopped coming in or going out',
    access: gates.lead,
    response: mailHealthSchema,
  },
} satisfies Endpoints;
