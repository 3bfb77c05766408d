import type { Feature } from '../../desk/feature';
import { forgetOldFailures } from './failed-jobs';
import { keepIndexesMerged } from './keep-merged';
import { mountMetrics, operationRoutes } from './routes';

export const operations: Feature = {
  routes: operationRoutes,
  mount: mountMetrics,
  chores: [forgetOldFailures],
  start: keepIndexesMerged,
};
