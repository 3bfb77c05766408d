import { contactEndpoints } from '@desk/core/api/contacts';
import { overviewEndpoints } from '@desk/core/api/overview';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { deviceTimeZone } from '../platform/device';
import { watchConnection } from './connection';
import { followChanges } from './live/follow-changes';
import { membersQuery } from './members';
import { answerOffline } from './offline-answers';
import { storeCache } from './stored-cache';
import { startSending } from './unsent';
import { listHeldContacts, listHeldTickets } from './working-set/lists';
import { keepThreads } from './working-set/threads';
import { joinWorkingSet, keepWorkingSet } from './working-set/working-set';

joinWorkingSet(['tickets', 'contacts', 'erasures'], keepThreads);
joinWorkingSet(membersQuery.meta.topics, (keep) => keep.query(membersQuery));
joinWorkingSet(['tickets', 'calendar'], (keep) =>
  keep.read(overviewEndpoints.getOverview, { query: { timeZone: deviceTimeZone() } }),
);
answerOffline(ticketEndpoints.listTickets, listHeldTickets);
answerOffline(contactEndpoints.listContacts, listHeldContacts);

/** All that runs in the background while someone is signed in. Returns how to stop it. */
export function stayInSync(account: string): () => void {
  const stored = storeCache(account);
  const workingSet = keepWorkingSet(stored.restored);
  const stoppers = [
    stored.stop,
    workingSet.stop,
    watchConnection(),
    startSending(account),
    followChanges(workingSet.hear),
  ];
  return () => stoppers.forEach((stop) => stop());
}
