import type { Feature } from '../../desk/feature';
import { healthRoutes } from './routes';

export { countMailboxes, freeBytes } from './parts';

export const health: Feature = { routes: healthRoutes };
