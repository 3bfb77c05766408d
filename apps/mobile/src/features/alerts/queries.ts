import type { UseQueryResult } from '@tanstack/react-query';
import { alertEndpoints } from '@desk/core/api/alerts';
import { pushEndpoints } from '@desk/core/api/push';
import type { Alert, NotificationPrefs } from '@desk/core/model/alert';
import type { AlertDelivery, PushOffer } from '@desk/core/model/push';
import { useEndpoint, usePages } from '../../data/queries';
import type { Pages } from '../../ui/list';

export const alertTopics = { topics: ['alerts'] };
export const prefsTopics = { topics: ['notification-prefs'] };

export function useAlerts(): Pages<Alert> {
  return usePages(alertEndpoints.listAlerts, { query: {} }, alertTopics);
}

export function useUnreadCount(): number {
  return useEndpoint(alertEndpoints.countUnreadAlerts, {}, alertTopics).data?.count ?? 0;
}

/** Undefined until the server has answered: what the device remembers is not news. */
export function useFreshUnread(): Alert[] | undefined {
  const query = useEndpoint(alertEndpoints.listAlerts, { query: { unread: 'true', limit: 20 } }, alertTopics);
  return query.isFetchedAfterMount ? query.data?.items : undefined;
}

export function usePrefs(): UseQueryResult<NotificationPrefs> {
  return useEndpoint(alertEndpoints.getNotificationPrefs, {}, prefsTopics);
}

export function usePushOffer(): PushOffer | undefined {
  return useEndpoint(pushEndpoints.getPushOffer, {}, { topics: ['push'] }).data;
}

export function useDelivery(id: string | undefined): UseQueryResult<AlertDelivery> {
  const options = { topics: ['pushes'], enabled: id !== undefined };
  return useEndpoint(pushEndpoints.explainAlert, { params: { id: id ?? '' } }, options);
}
