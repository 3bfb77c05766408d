import type { Feature } from '../../desk/feature';
import { stopWaitingReplies } from './after-restore';
import { dropNoticesTo, noticeHandler } from './notices';
import { dropWithdrawnReply, queueNewReply } from './reply-queue';
import { outgoingMailRoutes } from './routes';
import { replyHandler } from './send-reply';

export { readSignature } from './signatures';
export { acknowledge } from './acknowledgement';
export { changeCc, joinConversation, participantsOf } from './conversation';
export { bounceReply } from './delivery';
export { canSendMail, domainOf, isOwnAddress, readSender, type Sender } from './sender';
export { sendNotice } from './notices';
export { anchorOf, isOwnMail, replyCitedIn, taggedAddress, ticketCitedIn } from './marks';
export { retryRepliesNow, stopReplies } from './reply-queue';
export { checkSending, sendMail } from './send-mail';
export { countWaitingReplies } from './waiting-replies';

export const outgoingMail: Feature = {
  routes: outgoingMailRoutes,
  reactions: {
    ticketSaved: queueNewReply,
    replyWithdrawn: dropWithdrawnReply,
    deskRestored: stopWaitingReplies,
    contactErasing: dropNoticesTo,
  },
  jobs: [replyHandler, noticeHandler],
};
