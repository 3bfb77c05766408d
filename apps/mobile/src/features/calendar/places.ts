import type { Place } from '../../navigation/place';

/** `date` is a day such as 2027-01-06. Without parameters, the agenda from today. */
export type CalendarParams = { view?: string; date?: string };
export type NewItemParams = { date?: string; ticketId?: string; draft?: string };

export const calendarPlace: Place<CalendarParams> = { name: 'Calendar', path: 'calendar', isSection: true };
export const newItemPlace: Place<NewItemParams> = { name: 'NewCalendarItem', path: 'calendar/new' };
export const feedPlace: Place = { name: 'CalendarFeed', path: 'calendar/subscribe' };
export const itemPlace: Place<{ id: string }> = { name: 'CalendarItem', path: 'calendar/:id' };
