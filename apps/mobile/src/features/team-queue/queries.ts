import { teamQueueEndpoints } from '@desk/core/api/team-queue';
import type { Load } from '@desk/core/model/team-queue';
import type { Ticket } from '@desk/core/model/ticket';
import { minute } from '@desk/core/model/time';
import { useMembers } from '../../data/members';
import { useEndpoint, usePages } from '../../data/queries';
import { useRefetchEvery } from '../../data/refetch-every';
import type { Pages } from '../../ui/list';
import type { Loadable } from '../../ui/states';
import { unassignedId } from './places';

export interface NamedLoad extends Load {
  id: string;
  name: string;
}

/** The unassigned work, then each member by name. */
export function useLoads(): Loadable<NamedLoad[]> {
  const members = useMembers();
  const { data, error, refetch } = useEndpoint(
    teamQueueEndpoints.getTeamQueue,
    {},
    { topics: ['tickets', 'members'] },
  );
  useRefetchEvery(minute, refetch);
  const named = members.flatMap(({ uid, displayName }) => {
    const load = data?.members.find(({ assigneeUid }) => assigneeUid === uid);
    return load ? { ...load, id: uid, name: displayName } : [];
  });
  return {
    data: data && [{ ...data.unassigned, id: unassignedId, name: 'Unassigned' }, ...named],
    error,
    refetch,
  };
}

export function useHeldTickets(id: string): Pages<Ticket> {
  const query = id === unassignedId ? {} : { assigneeUid: id };
  return usePages(teamQueueEndpoints.listQueuedTickets, { query }, { topics: ['tickets'] });
}
