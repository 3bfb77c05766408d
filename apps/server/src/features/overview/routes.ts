import { overviewEndpoints } from '@desk/core/api/overview';
import { calendarLimits } from '@desk/core/model/calendar';
import { ticketLimits, unresolvedStatuses } from '@desk/core/model/ticket';
import { serve, type Route } from '../../http/route';
import { listCalendarItems } from '../calendar';
import { countTickets, listTickets } from '../tickets';

export const overviewRoutes: Route[] = serve(overviewEndpoints, {
  async getOverview({ read, caller, query }) {
    const mine = { assignee: 'me', status: unresolvedStatuses, limit: ticketLimits.onOverview };
    const next = { from: read.now, limit: calendarLimits.onOverview };
    return {
      counts: await countTickets(read, query.timeZone ?? caller.workspace.timeZone),
      assignedToMe: (await listTickets(read, caller, mine)).items,
      upcoming: (await listCalendarItems(read, caller.member.uid, next)).items,
    };
  },
});
