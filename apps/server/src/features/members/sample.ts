import type { NewMember } from '@desk/core/model/member';
import type { Sample } from '../../desk/feature';
import { activeMembers } from './access';
import { addMember, removeMember } from './change-member';

// They have no password, so nobody can sign in as them.
const teammates: NewMember[] = [
  { displayName: 'Noor Haddad', email: 'noor@team.example', role: 'lead' },
  { displayName: 'Tomás Rivera', email: 'tomas@team.example', role: 'agent' },
];

export const sampleMembers: Sample = {
  async add(write) {
    for (const teammate of teammates) await addMember(write, { ...teammate, sample: true });
  },
  async remove(write) {
    for (const member of await activeMembers(write)) if (member.sample) await removeMember(write, member);
  },
};
