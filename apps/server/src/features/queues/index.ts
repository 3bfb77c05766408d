import type { Feature } from '../../desk/feature';
import { queueRoutes } from './routes';

export const queues: Feature = { routes: queueRoutes };
