import type { Feature } from '../../desk/feature';
import { memberRoutes } from './routes';
import { sampleMembers } from './sample';

export {
  activeMembers,
  everyMember,
  findMemberByEmail,
  isActiveMember,
  loadActiveMember,
  loadMember,
  presentMember,
} from './access';
export { addMember, removeMember, requireNotMember, saveMember } from './change-member';
export {
  createWorkspace,
  findWorkspace,
  loadWorkspace,
  presentWorkspace,
  saveWorkspace,
  workspaceIds,
} from './workspaces';

export const members: Feature = { routes: memberRoutes, sample: sampleMembers };
