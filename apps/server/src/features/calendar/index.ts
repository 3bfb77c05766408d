import type { Feature } from '../../desk/feature';
import { revokeFeed } from './feed-address';
import { calendarRoutes, mountFeed } from './routes';
import { sampleCalendar } from './sample';

export { listCalendarItems } from './access';

export const calendar: Feature = {
  routes: calendarRoutes,
  mount: mountFeed,
  reactions: { memberRemoved: async (write, { member }) => void (await revokeFeed(write, member.uid)) },
  sample: sampleCalendar,
};
