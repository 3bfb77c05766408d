import {
  acceptanceSchema,
  invitationOfferSchema,
  invitationSchema,
  issuedLinkSchema,
  linkOwnerSchema,
  newInvitationSchema,
  ownNameSchema,
  passwordChangeSchema,
  resetRequestSchema,
  resetSchema,
  tokenSchema,
} from '../model/account';
import { idParams } from '../model/fields';
import { memberSchema } from '../model/member';
import { pageOf, pageQuery } from '../model/page';
import { gates } from '../rules/permissions';
import { done, type Endpoints } from './endpoint';
import { memberParams } from './members';

export const accountEndpoints = {
  renameSelf: {
    method: 'PATCH',
    path: '/api/me',
    summary: "Change one's own name",
    access: gates.anyMember,
    body: ownNameSchema,
    response: memberSchema,
  },
  changePassword: {
    method: 'POST',
    path: '/api/me/password',
    summary: "Change one's own password, which signs out every other device",
    access: gates.anyMember,
    body: passwordChangeSchema,
    response: done,
  },
  requestReset: {
    method: 'POST',
    path: '/auth/reset/request',
    summary: 'Mail a reset link. The answer is the same whether or not the address is a member',
    access: 'public',
    body: resetRequestSchema,
    response: done,
  },
  readResetLink: {
    method: 'POST',
    path: '/auth/reset/read',
    summary: 'Whom a reset link is for, without using it up',
    access: 'public',
    body: tokenSchema,
    response: linkOwnerSchema,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset',
    summary: 'Set a new password with a reset link, which signs out every device',
    access: 'public',
    body: resetSchema,
    response: done,
  },
  issueResetLink: {
    method: 'POST',
    path: '/api/members/:uid/reset-link',
    summary: 'Make a reset link for another member, and mail it if mail is set up',
    access: gates.administer,
    params: memberParams,
    response: issuedLinkSchema,
    status: 201,
  },
} satisfies Endpoints;

export const invitationEndpoints = {
  listInvitations: {
    method: 'GET',
    path: '/api/invitations',
    summary: 'Invitations that have not been accepted',
    access: gates.administer,
    query: pageQuery,
    response: pageOf(invitationSchema),
  },
  invite: {
    method: 'POST',
    path: '/api/invitations',
    summary: 'Invite someone, in place of any earlier invitation to that address',
    access: gates.administer,
    body: newInvitationSchema,
    response: invitationSchema.extend(issuedLinkSchema.shape),
    status: 201,
  },
  revokeInvitation: {
    method: 'DELETE',
    path: '/api/invitations/:id',
    summary: 'Withdraw an invitation',
    access: gates.administer,
    params: idParams,
    response: done,
  },
  readInvitation: {
    method: 'POST',
    path: '/auth/invitation/read',
    summary: 'What an invitation offers, without using it up',
    access: 'public',
    body: tokenSchema,
    response: invitationOfferSchema,
  },
  acceptInvitation: {
    method: 'POST',
    path: '/auth/invitation',
    summary: 'Become a member. Signing in is a step of its own',
    access: 'public',
    body: acceptanceSchema,
    response: done,
  },
} satisfies Endpoints;
