import { healthSchema } from '../model/health';
import type { Endpoints } from './endpoint';

export const healthEndpoints = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Whether the server and its database answer, and how its disk, jobs, backups and mailboxes are',
    access: 'public',
    response: healthSchema,
  },
} satisfies Endpoints;
