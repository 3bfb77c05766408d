import { z } from 'zod';
import { auditEntrySchema, auditKinds } from '../model/audit';
import { pageOf, pageQuery } from '../model/page';
import { gates } from '../rules/permissions';
import type { Endpoints } from './endpoint';

export const auditEndpoints = {
  listAuditLog: {
    method: 'GET',
    path: '/api/audit-log',
    summary: 'Sign-ins and administrative changes, newest first',
    access: gates.administer,
    query: pageQuery.extend({ kind: z.enum(auditKinds).optional() }),
    response: pageOf(auditEntrySchema),
  },
} satisfies Endpoints;
