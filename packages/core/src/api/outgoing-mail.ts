import { z } from 'zod';
import { idParams, reference } from '../model/fields';
import { acknowledgementSchema, ccChangeSchema, recipientsSchema, signatureSchema } from '../model/mail';
import { gates } from '../rules/permissions';
import { done, type Endpoints } from './endpoint';

export const outgoingMailEndpoints = {
  getRecipients: {
    method: 'GET',
    path: '/api/tickets/:id/recipients',
    summary: 'Who gets a reply to this ticket',
    access: gates.anyMember,
    params: idParams,
    response: recipientsSchema,
  },
  changeCc: {
    method: 'PATCH',
    path: '/api/tickets/:id/recipients',
    summary: 'Add or remove CC addresses',
    access: gates.anyMember,
    params: idParams,
    body: ccChangeSchema,
    response: recipientsSchema,
  },
  resendReply: {
    method: 'POST',
    path: '/api/tickets/:id/timeline/:itemId/resend',
    summary: 'Mail a reply again, to those whom it did not reach',
    access: gates.anyMember,
    params: idParams.extend({ itemId: reference('Item') }),
    response: done,
  },
  getSignature: {
    method: 'GET',
    path: '/api/account/signature',
    summary: 'The text under your mailed replies',
    access: gates.anyMember,
    response: signatureSchema,
  },
  saveSignature: {
    method: 'PUT',
    path: '/api/account/signature',
    summary: 'Change your signature',
    access: gates.anyMember,
    body: signatureSchema,
    response: signatureSchema,
  },
  getAcknowledgement: {
    method: 'GET',
    path: '/api/mail/acknowledgement',
    summary: 'The automatic answer to a new request',
    access: gates.administer,
    response: acknowledgementSchema,
  },
  saveAcknowledgement: {
    method: 'PUT',
    path: '/api/mail/acknowledgement',
    summary: 'Change the automatic answer',
    access: gates.administer,
    body: acknowledgementSchema,
    response: acknowledgementSchema,
  },
  settleWaitingReplies: {
    method: 'POST',
    path: '/api/mail/waiting-replies',
    summary: 'Send the replies written before mail was set up, or leave them unmailed',
    access: gates.administer,
    body: z.object({ send: z.boolean() }),
    response: z.object({ count: z.int() }),
  },
} satisfies Endpoints;
