import { apiTokenEndpoints } from '@desk/core/api/api-tokens';
import { serve, type Route } from '../../http/route';
import { requirePerson } from '../auth';
import { createApiToken, listApiTokens, revokeApiToken } from './api-tokens';

export const apiTokenRoutes: Route[] = serve(apiTokenEndpoints, {
  listApiTokens: ({ read, query }) => listApiTokens(read, query),
  createApiToken({ write, caller, body, request }) {
    requirePerson(caller);
    return write((it) => createApiToken(it, caller.member, body, request.ip));
  },
  async revokeApiToken({ write, params }) {
    await write((it) => revokeApiToken(it, params.id));
    return {};
  },
});
