import { create } from 'zustand';
import { alertEndpoints } from '@desk/core/api/alerts';
import type { PushData } from '@desk/core/model/push';
import { change } from '../../data/change';
import { open } from '../../navigation/navigate';
import { notifications } from '../../platform/notifications';
import { ticketPlace, ticketsPlace } from '../tickets';
import { alertsPlace } from './places';
import { alertTopics } from './queries';
import { markRead } from './read-marks';

/** A tapped notification, until someone is signed in to act on it. */
export const useTapped = create<{ data?: PushData }>(() => ({}));

/** The ticket opens at once, also offline. */
export function openAlert({
  alertId,
  kind,
  ticketId,
}: Pick<PushData, 'alertId' | 'kind' | 'ticketId'>): void {
  if (ticketId) open(ticketPlace, { id: ticketId });
  else if (kind === 'new_ticket') open(ticketsPlace, { assignee: 'unassigned' });
  else open(alertsPlace);
  void notifications.dismiss(alertId);
  markRead(alertId);
}

export async function markAllRead(upToId: string | undefined): Promise<void> {
  await change(alertEndpoints.markAllAlertsRead, { body: { upToId } }, alertTopics);
  await notifications.dismiss();
}
