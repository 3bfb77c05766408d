import type { Feature } from '../../desk/feature';
import { teamQueueRoutes } from './routes';

export const teamQueue: Feature = { routes: teamQueueRoutes };
