import { administrationEndpoints } from '@desk/core/api/administration';
import { serve, type Route } from '../../http/route';
import { saveWorkspace } from '../members';

export const administrationRoutes: Route[] = serve(administrationEndpoints, {
  editWorkspace: ({ write, body }) => write((it) => saveWorkspace(it, body)),
});
