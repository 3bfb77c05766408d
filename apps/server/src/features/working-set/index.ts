import type { Feature } from '../../desk/feature';
import { workingSetRoutes } from './routes';

export const workingSet: Feature = { routes: workingSetRoutes };
