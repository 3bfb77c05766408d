import type { Place } from '../../navigation/place';

export const alertsPlace: Place = { name: 'Alerts', path: 'alerts', isSection: true };
export const preferencesPlace: Place = { name: 'NotificationPrefs', path: 'settings/notifications' };
