import { useEffect, type ReactNode } from 'react';
import { accountOf, useSession } from '../../data/session/store';
import { stayInSync } from '../../data/stay-in-sync';

export function StayInSync(): ReactNode {
  const account = useSession(accountOf);
  useEffect(() => (account ? stayInSync(account) : undefined), [account]);
  return null;
}
