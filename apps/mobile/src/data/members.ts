import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { authEndpoints } from '@desk/core/api/auth';
import { memberEndpoints } from '@desk/core/api/members';
import type { Member } from '@desk/core/model/member';
import { minute } from '@desk/core/model/time';
import { useEndpoint } from './queries';
import { allItemsOf, type Reading } from './reads';
import { useSession } from './session/store';

const nobody: Member[] = [];

export const membersQuery: Reading<Member[]> = {
  queryKey: ['members'],
  queryFn: allMembers,
  meta: { topics: ['members', 'workspace'], kept: true },
  gcTime: Infinity,
};

/** Everyone who is or was a member, by name. */
export function useMembers(): Member[] {
  return useQuery({ ...membersQuery, staleTime: minute }).data ?? nobody;
}

/** Keeps the session's role, permissions and plan in step with the server's. */
export function FollowViewer(): ReactNode {
  const { data: viewer, isFetchedAfterMount } = useEndpoint(
    authEndpoints.getViewer,
    {},
    { topics: ['members', 'workspace'], kept: false },
  );
  useEffect(() => {
    if (viewer && isFetchedAfterMount && useSession.getState().viewer) useSession.setState({ viewer });
  }, [viewer, isFetchedAfterMount]);
  return null;
}

async function allMembers(): Promise<Member[]> {
  const members = await allItemsOf(memberEndpoints.listMembers);
  return members.sort((a, b) => a.displayName.localeCompare(b.displayName));
}
