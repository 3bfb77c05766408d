import { z } from 'zod';
import { apiTokenSchema, newApiTokenSchema } from '../model/api-token';
import { idParams } from '../model/fields';
import { pageOf, pageQuery } from '../model/page';
import { gates } from '../rules/permissions';
import { done, type Endpoints } from './endpoint';

export const apiTokenEndpoints = {
  listApiTokens: {
    method: 'GET',
    path: '/api/api-tokens',
    summary: "The workspace's API tokens, newest first",
    access: gates.administer,
    query: pageQuery,
    response: pageOf(apiTokenSchema),
  },
  createApiToken: {
    method: 'POST',
    path: '/api/api-tokens',
    summary: 'Create a token that acts as the caller. Only this answer holds it',
    access: gates.administer,
    body: newApiTokenSchema,
    response: apiTokenSchema.extend({ token: z.string() }),
    status: 201,
  },
  revokeApiToken: {
    method: 'DELETE',
    path: '/api/api-tokens/:id',
    summary: 'Revoke an API token',
    access: gates.administer,
    params: idParams,
    response: done,
  },
} satisfies Endpoints;
