import type { Feature } from '../../desk/feature';
import { noteRestore } from './position';
import { mailboxRoutes } from './routes';
import { watchMailboxes } from './watch-mailboxes';

export const mailboxes: Feature = {
  routes: mailboxRoutes,
  reactions: { deskRestored: noteRestore },
  start: watchMailboxes,
};
