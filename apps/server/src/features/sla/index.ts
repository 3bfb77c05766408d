import type { Feature } from '../../desk/feature';
import { followWorkspace, retimeClocks } from './change-policy';
import { followTicket, followWithdrawal } from './follow-ticket';
import { slaRoutes } from './routes';
import { giveWarnings } from './warn';

export { heldTickets, ticketsByDue, type Holder } from './by-due';
export { scheduleWarning } from './keep-clocks';
export { waitingSince } from './clocks';

export const sla: Feature = {
  routes: slaRoutes,
  reactions: { ticketSaved: followTicket, replyWithdrawn: followWithdrawal, workspaceSaved: followWorkspace },
  jobs: [giveWarnings, retimeClocks],
};
