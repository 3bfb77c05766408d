import { memberEndpoints } from '@desk/core/api/members';
import { serve, type Route } from '../../http/route';
import { listMembers, loadActiveMember } from './access';
import { removeMember, saveMember } from './change-member';

export const memberRoutes: Route[] = serve(memberEndpoints, {
  listMembers: ({ read, query }) => listMembers(read, query),
  editMember: ({ write, params, body }) =>
    write(async (it) => saveMember(it, await loadActiveMember(it, params.uid), body)),
  async removeMember({ write, params }) {
    await write(async (it) => removeMember(it, await loadActiveMember(it, params.uid)));
    return {};
  },
});
