import type { Place } from '../../navigation/place';

export const settingsPlace: Place = { name: 'Settings', path: 'settings', isSection: true };
