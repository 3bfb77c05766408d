import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { providerEndpoints } from '@desk/core/api/providers';
import { signInMethods, type SignInMethod } from '@desk/core/model/workspace';
import { destinationSchema, type Destination } from './connect-link';
import { ask } from './sign-in';

const pauseMs = 400;

/** What the typed workspace allows. While that is not known, everything is offered and the server decides. */
export function useOfferedMethods({ server, workspace }: Destination): readonly SignInMethod[] {
  const [settled, setSettled] = useState({ server, workspace });
  useEffect(() => {
    const timer = setTimeout(() => setSettled({ server, workspace }), pauseMs);
    return () => clearTimeout(timer);
  }, [server, workspace]);

  const valid = destinationSchema.safeParse(settled).data;
  const { data } = useQuery({
    queryKey: ['sign-in options', valid],
    queryFn: valid
      ? () => ask(valid.server, providerEndpoints.getSignInOptions, { query: { workspace: valid.workspace } })
      : skipToken,
    staleTime: 0,
  });
  return data?.methods ?? signInMethods;
}
