import pLimit from 'p-limit';
import { create } from 'zustand';
import { pushEndpoints } from '@desk/core/api/push';
import type { PushOffer } from '@desk/core/model/push';
import { call } from '../../data/call';
import { accountOf, useSession } from '../../data/session/store';
import { notifications } from '../../platform/notifications';
import type { Permission } from '../../platform/notifications-types';
import { preferences } from '../../platform/preferences';
import { localChannel, remoteChannel } from './channels';

export interface ThisDevice {
  permission?: Permission;
  /** A device has one channel, so that no alert is shown twice. Undefined until it is chosen. */
  channel?: 'local' | 'remote';
  /** Why the last try at registering for push failed. */
  problem?: string;
}

/** Outlives the app, and is shared by a browser's tabs. */
interface Memory {
  account?: string;
  /** Set from the moment that a push service may know this device. */
  subscribed?: boolean;
  /** Set while the server pushes to it. */
  registered?: boolean;
  /** The newest alert that the local channel has dealt with. */
  upToId?: string;
  /** Alerts that were opened here, of which the server has not heard yet. */
  readIds?: string[];
}

const key = 'notifications';

export const useThisDevice = create<ThisDevice>(() => ({}));

export function recall(): Memory {
  return JSON.parse(preferences.get(key) ?? '{}') as Memory;
}

export function remember(changes: Memory): void {
  preferences.set(key, JSON.stringify({ ...recall(), ...changes }));
}

export async function checkPermission(): Promise<void> {
  useThisDevice.setState({ permission: await notifications.permission() });
}

export async function askPermission(): Promise<void> {
  useThisDevice.setState({ permission: await notifications.askPermission() });
}

// A sign-out's unsubscribing must not overtake the next member's subscribing.
const inTurn = pLimit(1);

/** Registers for push where it is offered and allowed, and otherwise settles on the local channel. */
export function chooseChannel(offer: PushOffer): Promise<void> {
  return inTurn(async () => {
    const account = accountOf(useSession.getState());
    if (!account) return;
    if (recall().account !== account) await forgetMember(account);
    const problem = await register(offer).then(
      () => undefined,
      ({ message }: Error) => message,
    );
    // After a failure the server still has what it had, so the channel stays what it was.
    useThisDevice.setState({ channel: recall().registered ? 'remote' : 'local', problem });
  });
}

export function leaveDevice(): void {
  useThisDevice.setState({ channel: undefined, problem: undefined });
  void inTurn(() => forgetMember(undefined));
}

async function register(offer: PushOffer): Promise<void> {
  const allowed = (await notifications.permission()) === 'granted';
  const device = await (allowed ? remoteChannel(offer) : localChannel).register();
  if (device) {
    remember({ subscribed: true });
    await call(pushEndpoints.registerPushDevice, { body: device });
    remember({ registered: true });
  } else if (recall().registered) {
    await call(pushEndpoints.forgetPushDevice, {});
    // What came meanwhile was pushed, so the local channel starts afresh.
    remember({ registered: false, upToId: undefined });
  }
}

// Offline, unsubscribing fails, and is tried again when the next member signs in.
async function forgetMember(nextAccount: string | undefined): Promise<void> {
  const { account, subscribed } = recall();
  remember({ account: nextAccount, registered: false, upToId: undefined, readIds: undefined });
  if (account) notifications.setBadge(0);
  if (account ?? subscribed) await notifications.dismiss();
  if (!subscribed) return;
  await notifications.unsubscribe().then(
    () => remember({ subscribed: false }),
    () => undefined,
  );
}
