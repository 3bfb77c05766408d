// Apart from the portal, because outgoing mail carries these links and the portal sends mail.
export { articleLink, linkPath, privateLink, ratingLink, ticketOfLink, type LinkKind } from './links';
export { portalSettings } from './settings';
