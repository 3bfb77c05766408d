import { z } from 'zod';
import { changeCursorField, updateSchema } from '../model/live';
import { gates } from '../rules/permissions';
import type { Endpoints } from './endpoint';

export const liveEndpoints = {
  getChanges: {
    method: 'GET',
    path: '/api/changes',
    summary: 'The records that changed after a cursor; the WebSocket at /api/live sends the same',
    access: gates.anyMember,
    query: z.object({ after: changeCursorField }),
    response: updateSchema,
  },
} satisfies Endpoints;
