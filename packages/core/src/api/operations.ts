import { z } from 'zod';
import { requiredText } from '../model/fields';
import { failedJobSchema } from '../model/operations';
import { pageOf, pageQuery } from '../model/page';
import { gates } from '../rules/permissions';
import type { Endpoints } from './endpoint';

export const operationEndpoints = {
  listFailedJobs: {
    method: 'GET',
    path: '/api/failed-jobs',
    summary: 'Background jobs whose last attempt failed, most recent first',
    access: gates.administer,
    query: pageQuery,
    response: pageOf(failedJobSchema),
  },
  retryFailedJobs: {
    method: 'POST',
    path: '/api/failed-jobs/retry',
    summary: 'Run a failed job again now, or all of them when no id is given',
    access: gates.administer,
    body: z.object({ id: requiredText('Id', 500).optional() }),
    response: z.object({ retried: z.number().describe('Leaves out what is running or has since succeeded') }),
  },
} satisfies Endpoints;
