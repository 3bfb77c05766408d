import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { LinkOwner } from '@desk/core/model/account';
import { isRefusal } from '@desk/core/model/refusal';
import { useSession } from '../../data/session/store';
import { open } from '../../navigation/navigate';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/field';
import { Doorway } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { useColors } from '../../ui/tokens';
import { settingsPlace } from '../settings';
import { leaveToSignIn } from './leave';

interface Props<Owner> {
  token: string | undefined;
  read: (token: string) => Promise<Owner>;
  children: (owner: Owner, token: string) => ReactNode;
}

/** What a mailed link opens. It says so at once if the link is dead, before anyone types a password. */
export function LinkPage<Owner>({ token = '', read, children }: Props<Owner>): ReactNode {
  const viewer = useSession((session) => session.viewer);
  const owner = useQuery({
    queryKey: ['link', token],
    queryFn: () => read(token),
    staleTime: Infinity,
    gcTime: 0,
  });
  if (isRefusal(owner.error) && [400, 409, 410].includes(owner.error.status)) {
    return (
      <Doorway
        title="This link does not work"
        intro={token ? owner.error.message : 'Part of it is missing. Copy the whole link'}
      >
        {!viewer && <Button label="Go to sign-in" look="primary" onPress={leaveToSignIn} />}
      </Doorway>
    );
  }
  if (viewer) {
    return (
      <Doorway
        title="You are signed in"
        intro={`This browser is signed in as ${viewer.member.email}. Sign out in Settings and open the link again, or use a private window.`}
      >
        <Button label="Open Settings" look="primary" onPress={() => open(settingsPlace)} />
      </Doorway>
    );
  }
  return <Loaded query={owner}>{(data) => children(data, token)}</Loaded>;
}

/** Also tells a password manager whose password it is saving. */
export function OwnerField({ email }: LinkOwner): ReactNode {
  const { sunken, line } = useColors();
  return (
    <TextField
      readOnly
      style={{ backgroundColor: sunken, borderColor: line }}
      label="Email"
      autoComplete="username"
      value={email}
      onChange={() => undefined}
    />
  );
}
