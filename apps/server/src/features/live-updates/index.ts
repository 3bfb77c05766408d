import type { Feature } from '../../desk/feature';
import { mountSocket } from '../../live/socket';
import { liveRoutes } from './routes';

export const liveUpdates: Feature = { routes: liveRoutes, mount: mountSocket };
