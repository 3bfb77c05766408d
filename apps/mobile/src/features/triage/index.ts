import type { AppFeature } from '../../extend/feature';
import { MergedHistory } from './merged-history';
import { MoreActions } from './more-actions';
import { RedirectedLine } from './redirected-line';
import { TicketFoot } from './ticket-foot';

export const triage: AppFeature = {
  fills: {
    ticketMenu: MoreActions,
    ticketFooter: TicketFoot,
    eventFooter: MergedHistory,
    itemFooter: RedirectedLine,
  },
};
