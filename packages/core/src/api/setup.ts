import { z } from 'zod';
import { requiredText, timeZoneField } from '../model/fields';
import { newMemberSchema } from '../model/member';
import type { Reason } from '../model/refusal';
import { newPasswordField, sessionLimits } from '../model/session';
import { newWorkspaceIdField, workspaceNameField } from '../model/workspace';
import { gates } from '../rules/permissions';
import { done, type Endpoints } from './endpoint';

export const setupSchema = newMemberSchema.omit({ role: true }).extend({
  token: requiredText('Set-up token', sessionLimits.token),
  workspace: newWorkspaceIdField,
  workspaceName: workspaceNameField,
  password: newPasswordField,
  timeZone: timeZoneField,
  sampleData: z.boolean(),
  customerPages: z
    .boolean()
    .optional()
    .describe('Turns on the request form and the other pages for customers'),
});
export type Setup = z.infer<typeof setupSchema>;

export const setupRefusals = {
  badLink: {
    status: 403,
    code: 'bad_setup_link',
    message: 'This set-up link is wrong or has been used. A new desk prints its link when it starts',
  },
} satisfies Record<string, Reason>;

export const setupEndpoints = {
  getSetupState: {
    method: 'GET',
    path: '/api/setup',
    summary: 'Whether this desk still waits for its first workspace',
    access: 'public',
    response: z.object({ needed: z.boolean() }),
  },
  setUp: {
    method: 'POST',
    path: '/api/setup',
    summary: 'Create the first workspace with the one-time link',
    access: 'public',
    body: setupSchema,
    response: done,
    status: 201,
  },
  getSampleState: {
    method: 'GET',
    path: '/api/sample-data',
    summary: 'Whether the workspace holds sample data',
    access: gates.anyMember,
    response: z.object({ present: z.boolean() }),
  },
  removeSampleData: {
    method: 'DELETE',
    path: '/api/sample-data',
    summary: 'Remove everything that is marked as sample',
    access: gates.administer,
    response: done,
  },
} satisfies Endpoints;
