import { mailboxEndpoints } from '@desk/core/api/mailbox';
import { scopeOf } from '../../desk/desk';
import { serve, type Route } from '../../http/route';
import { readOutages } from '../mail-account';
import { finishAuthorizing, startAuthorizing } from './authorize-mailbox';
import { connectByPassword, disconnectMailbox, readSetup } from './connect-mailbox';
import { testMailbox } from './test-mailbox';

export const mailboxRoutes: Route[] = serve(mailboxEndpoints, {
  getMailSetup: ({ read }) => readSetup(read),
  async connectMailbox({ desk, read, caller, body }) {
    await connectByPassword(desk, scopeOf(caller), body);
    return readSetup(read);
  },
  authorizeMailbox: async ({ write, body }) => ({ url: await write((it) => startAuthorizing(it, body)) }),
  async finishAuthorizingMailbox({ desk, read, caller, body }) {
    await finishAuthorizing(desk, scopeOf(caller), body);
    return readSetup(read);
  },
  async disconnectMailbox({ read, write }) {
    await write(disconnectMailbox);
    return readSetup(read);
  },
  testMailbox: ({ desk, read }) => testMailbox(desk, read.workspaceId),
  getMailHealth: ({ read }) => readOutages(read),
});
