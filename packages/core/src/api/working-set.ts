import { z } from 'zod';
import { changeCursorField } from '../model/live';
import { ticketIdsField } from '../model/queue';
import { threadSchema, workingSetLimits, workingSetSchema } from '../model/working-set';
import { gates } from '../rules/permissions';
import type { Endpoints } from './endpoint';

export const workingSetEndpoints = {
  getWorkingSet: {
    method: 'GET',
    path: '/api/working-set',
    summary: "The tickets to keep on a device: the member's unresolved ones and the most recent others",
    access: gates.anyMember,
    query: z.object({ after: changeCursorField }),
    response: workingSetSchema,
  },
  getThreads: {
    method: 'GET',
    path: '/api/working-set/threads',
    summary: 'Several tickets, each with its contact and newest timeline page; unknown ids are left out',
    access: gates.anyMember,
    query: z.object({ ids: ticketIdsField(workingSetLimits.threadsAtOnce).describe('Comma-separated') }),
    response: z.object({ items: z.array(threadSchema) }),
  },
} satisfies Endpoints;
