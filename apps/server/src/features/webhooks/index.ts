import type { Feature } from '../../desk/feature';
import { deliverWebhooks } from './deliver';
import { giveUpWaiting } from './delivery-log';
import { forgetOldDeliveries } from './forget-old-deliveries';
import { tellOfContact, tellOfTicket, untellReply } from './queue-events';
import { webhookRoutes } from './routes';

export const webhooks: Feature = {
  routes: webhookRoutes,
  reactions: {
    ticketSaved: tellOfTicket,
    contactSaved: tellOfContact,
    replyWithdrawn: untellReply,
    deskRestored: giveUpWaiting,
  },
  jobs: [deliverWebhooks],
  chores: [forgetOldDeliveries],
};
