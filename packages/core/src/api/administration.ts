import { workspaceEditSchema, workspaceSchema } from '../model/workspace';
import { gates } from '../rules/permissions';
import type { Endpoints } from './endpoint';

export const administrationEndpoints = {
  editWorkspace: {
    method: 'PATCH',
    path: '/api/workspace',
    summary: "Change the workspace's name, time zone, plan, AI toggle or days until closing",
    access: gates.administer,
    body: workspaceEditSchema,
    response: workspaceSchema,
  },
} satisfies Endpoints;
