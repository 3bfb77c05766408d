import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { lazy } from 'react';
import { calendarGate as gate } from '@desk/core/api/calendar';
import { screen, section, type AppFeature } from '../../extend/feature';
import { calendarPlace, feedPlace, itemPlace, newItemPlace } from './places';
import { keepCalendarOffline } from './queries';
import { ScheduleButton, ScheduledChip } from './ticket-chip';
import { Upcoming } from './upcoming';

keepCalendarOffline();

const inCalendar = { within: calendarPlace, gate };

export const calendar: AppFeature = {
  sections: [
    section({
      place: calendarPlace,
      title: 'Calendar',
      icon: CalendarDays,
      gate,
      Component: lazy(() => import('./calendar-screen')),
    }),
  ],
  screens: [
    screen({
      place: newItemPlace,
      title: 'New calendar item',
      ...inCalendar,
      Component: lazy(() => import('./new-item-screen')),
    }),
    screen({
      place: feedPlace,
      title: 'Subscribe',
      ...inCalendar,
      Component: lazy(() => import('./feed-screen')),
    }),
    screen({
      place: itemPlace,
      title: 'Calendar item',
      ...inCalendar,
      Component: lazy(() => import('./item-screen')),
    }),
  ],
  fills: { overviewPart: Upcoming, ticketTool: ScheduleButton, ticketChip: ScheduledChip },
};
