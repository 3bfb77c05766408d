import { liveEndpoints } from '@desk/core/api/live';
import { serve, type Route } from '../../http/route';
import { changesAfter, updateFor } from '../../live/change-log';

export const liveRoutes: Route[] = serve(liveEndpoints, {
  getChanges: async ({ read, caller, query }) =>
    updateFor(caller.member.uid, await changesAfter(read, query.after)),
});
