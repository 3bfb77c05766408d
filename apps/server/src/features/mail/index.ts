import type { Feature } from '../../desk/feature';
import { partFromFormerContact } from './new-contact';
import { mailRoutes, mountRawMail } from './routes';
import { sampleMail } from './sample';

export { blockSender, isBlocked, unblockIfSince } from './blocked-senders';
export { idsToCite, ticketSubject } from './add-mail';
export { addToLedger, findByFingerprint } from './ledger';
export type { PreparedMail } from './reading/prepare-mail';
export { copiedIn, envelopeOf, isAmong, senderOf } from './people';
export { findThread, rememberThread } from './threads';
export { keepAndRead, mailsAtOnce, receiveMail, takeInAll, type Incoming } from './receive-mail';
export type { Arrival } from './take-in';

export const mail: Feature = {
  routes: mailRoutes,
  mount: mountRawMail,
  reactions: { ticketSaved: partFromFormerContact },
  sample: sampleMail,
};
