import type { Feature } from '../../desk/feature';
import { overviewRoutes } from './routes';

export const overview: Feature = { routes: overviewRoutes };
