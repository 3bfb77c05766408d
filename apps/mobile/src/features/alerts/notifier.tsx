import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { PushData } from '@desk/core/model/push';
import { hour, minute } from '@desk/core/model/time';
import { refresh } from '../../data/cache';
import { onWake } from '../../data/connection';
import { useSession, useViewer } from '../../data/session/store';
import { onSessionEnd } from '../../data/session/tokens';
import { client } from '../../platform/device';
import { notifications } from '../../platform/notifications';
import { openAlert, useTapped } from './open-alert';
import { postNewAlerts } from './post-new-alerts';
import { useFreshUnread, usePushOffer, useUnreadCount } from './queries';
import { sendReadMarks } from './read-marks';
import { askPermission, checkPermission, chooseChannel, leaveDevice, useThisDevice } from './this-device';

const admitted = new Set<string>();

// These are set as the app starts, before anyone is signed in, because a tap may be what started it.
notifications.onTap((data) => useTapped.setState({ data }));
notifications.screenWith(isNews);
// After an expired session the notifications stay, so that a tap can lead through signing in.
onSessionEnd((ending) =>
  ending === 'expired' ? useThisDevice.setState({ channel: undefined }) : leaveDevice(),
);

/** Keeps the device's notifications in step with the member's alerts. */
export function Notifier(): ReactNode {
  usePermission();
  useChannel();
  useTap();
  useReadMarks();
  const count = useUnreadCount();
  useEffect(() => notifications.setBadge(count), [count]);
  return useThisDevice(({ channel }) => channel) === 'local' && <LocalNotifier />;
}

function LocalNotifier(): ReactNode {
  const unread = useFreshUnread();
  useEffect(() => {
    const post = (): void => void (unread && postNewAlerts(unread));
    post();
    const timer = setInterval(() => void refresh({ topic: 'alerts' }).then(post), minute);
    return () => clearInterval(timer);
  }, [unread]);
  return null;
}

function usePermission(): void {
  useEffect(() => {
    // A browser asks only after a click, which the banner on Alerts invites.
    void checkPermission().then(async () => {
      if (client === 'phone' && useThisDevice.getState().permission === 'undecided') await askPermission();
    });
    const watch = AppState.addEventListener(
      'change',
      (state) => state === 'active' && void checkPermission(),
    );
    return () => watch.remove();
  }, []);
}

// Push services change their tokens, so the device registers again now and then, and sooner after a failure.
function useChannel(): void {
  const offer = usePushOffer();
  const permission = useThisDevice((device) => device.permission);
  useEffect(() => {
    if (!offer || !permission) return;
    let chosenAt = 0;
    function choose(): void {
      if (!offer || (Date.now() < chosenAt + hour && !useThisDevice.getState().problem)) return;
      chosenAt = Date.now();
      void chooseChannel(offer);
    }
    choose();
    const timer = setInterval(choose, 5 * minute);
    const watch = AppState.addEventListener('change', (state) => state === 'active' && choose());
    const stopListening = notifications.onReceive(() => void refresh({ topic: 'alerts' }));
    return () => {
      clearInterval(timer);
      watch.remove();
      stopListening();
    };
  }, [offer, permission]);
}

function useReadMarks(): void {
  useEffect(() => {
    void sendReadMarks();
    return onWake(() => void sendReadMarks());
  }, []);
}

function useTap(): void {
  const { uid } = useViewer().member;
  const { data } = useTapped();
  useEffect(() => {
    if (!data) return;
    useTapped.setState({ data: undefined });
    notifications.tapHandled();
    if (data.recipientUid === uid) openAlert(data);
  }, [data, uid]);
}

/** Push services repeat themselves, and may still hold something for whoever was signed in before. */
function isNews({ alertId, recipientUid }: PushData): boolean {
  if (recipientUid !== useSession.getState().viewer?.member.uid || admitted.has(alertId)) return false;
  admitted.add(alertId);
  return true;
}
