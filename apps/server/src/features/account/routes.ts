import { accountEndpoints, invitationEndpoints } from '@desk/core/api/account';
import { serve, type Route } from '../../http/route';
import { requirePerson } from '../auth';
import { loadActiveMember, saveMember } from '../members';
import { acceptInvitation, readInvitation } from './accept-invitation';
import { changePassword, readResetLink, resetPassword } from './change-password';
import { invite, listInvitations, revokeInvitation } from './invitations';
import { issueResetLink, requestReset } from './reset-links';

export const accountRoutes: Route[] = serve(accountEndpoints, {
  renameSelf: ({ write, caller, body }) =>
    write(async (it) => saveMember(it, await loadActiveMember(it, caller.member.uid), body)),
  async changePassword({ desk, caller, body, request }) {
    requirePerson(caller);
    await changePassword(desk, caller, body, request.ip);
    return {};
  },
  async requestReset({ desk, body, request }) {
    await requestReset(desk, body, request.ip);
    return {};
  },
  readResetLink: ({ desk, body }) => readResetLink(desk, body.token),
  async resetPassword({ desk, body }) {
    await resetPassword(desk, body);
    return {};
  },
  issueResetLink({ write, caller, params }) {
    requirePerson(caller);
    return write((it) => issueResetLink(it, params.uid));
  },
});

export const invitationRoutes: Route[] = serve(invitationEndpoints, {
  listInvitations: ({ read, query }) => listInvitations(read, query),
  invite({ write, caller, body }) {
    requirePerson(caller);
    return write((it) => invite(it, body));
  },
  async revokeInvitation({ write, params }) {
    await write((it) => revokeInvitation(it, params.id));
    return {};
  },
  readInvitation: ({ desk, body }) => readInvitation(desk, body.token),
  async acceptInvitation({ desk, body }) {
    await acceptInvitation(desk, body);
    return {};
  },
});
