import type { LinkOwner } from '@desk/core/model/account';
import { useSession } from '../../data/session/store';
import { navigation } from '../../navigation/navigate';
import { toast } from '../../platform/toast';
import { signInPlace, signInWithPassword } from '../sign-in';

/** Also takes a used link out of the address bar, or signing in would open it again. */
export function leaveToSignIn(): void {
  navigation.resetRoot({ index: 0, routes: [{ name: signInPlace.name }] });
}

/** Signs in with the password just chosen. Without one, or if that fails, the form is there and filled in. */
export async function enter({ workspace, email }: LinkOwner, password: string | undefined): Promise<void> {
  useSession.setState({ workspace, email, notice: undefined });
  leaveToSignIn();
  if (!password) return toast('You have joined. Sign in to start');
  await signInWithPassword(useSession.getState().server, { workspace, email, password }).catch(() =>
    toast('Password saved. Sign in with it'),
  );
}
