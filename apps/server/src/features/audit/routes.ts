import { auditEndpoints } from '@desk/core/api/audit';
import { serve, type Route } from '../../http/route';
import { listEntries } from './entries';

export const auditRoutes: Route[] = serve(auditEndpoints, {
  listAuditLog: ({ read, query }) => listEntries(read, query),
});
