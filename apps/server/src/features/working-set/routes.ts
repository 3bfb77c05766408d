import { workingSetEndpoints } from '@desk/core/api/working-set';
import { serve, type Route } from '../../http/route';
import { readThreads, readWorkingSet } from './queries';

export const workingSetRoutes: Route[] = serve(workingSetEndpoints, {
  getWorkingSet: ({ read, caller, query }) => readWorkingSet(read, caller, query.after),
  getThreads: async ({ read, query }) => ({ items: await readThreads(read, query.ids) }),
});
