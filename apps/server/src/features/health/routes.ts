import { healthEndpoints } from '@desk/core/api/health';
import { serve, type Route } from '../../http/route';
import { checkHealth } from './check-health';

export const healthRoutes: Route[] = serve(healthEndpoints, {
  getHealth: ({ desk }) => checkHealth(desk),
});
