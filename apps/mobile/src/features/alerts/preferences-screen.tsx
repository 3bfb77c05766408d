import pLimit from 'p-limit';
import { useState, type ReactNode } from 'react';
import { alertEndpoints } from '@desk/core/api/alerts';
import { alertTitles, routedKinds, type NotificationPrefs, type PrefsChanges } from '@desk/core/model/alert';
import { planIncludes } from '@desk/core/rules/plans';
import { change, useAction } from '../../data/change';
import { useOffline } from '../../data/connection';
import { useViewer } from '../../data/session/store';
import { Stack } from '../../ui/layout';
import { Group } from '../../ui/row';
import { Body, Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { Toggle } from '../../ui/toggle';
import { lookOf } from './kinds';
import { PermissionBanner } from './permission-banner';
import { prefsTopics, usePrefs } from './queries';
import { QuietHours } from './quiet-hours';
import { TestAlert } from './test-alert';
import { useThisDevice } from './this-device';

export default function PreferencesScreen(): ReactNode {
  return (
    <Screen title="Notification preferences">
      <Loaded query={usePrefs()}>{(stored) => <Preferences stored={stored} />}</Loaded>
    </Screen>
  );
}

function Preferences({ stored }: { stored: NotificationPrefs }): ReactNode {
  const { plan } = useViewer().workspace;
  const offline = useOffline();
  const [prefs, save] = useSavedAtOnce(stored);
  const kinds = routedKinds.filter((kind) => kind !== 'sla_warning' || planIncludes(plan, 'sla'));
  return (
    <Body width="form">
      <PermissionBanner />
      <Stack gap="s">
        <Group title="Notify me about">
          {kinds.map((kind) => (
            <Toggle
              key={kind}
              label={alertTitles[kind]}
              detail={lookOf(kind).detail}
              value={prefs[kind]}
              disabled={offline}
              onChange={(on) => save({ [kind]: on })}
            />
          ))}
        </Group>
        <Text size="small" color="muted">
          What you turn off still appears in Alerts.
        </Text>
      </Stack>
      <QuietHours prefs={prefs} save={save} disabled={offline} />
      <Stack gap="s">
        <TestAlert />
        <ChannelLine />
      </Stack>
    </Body>
  );
}

function ChannelLine(): ReactNode {
  const { permission, channel } = useThisDevice();
  if (permission !== 'granted' || !channel) return null;
  return (
    <Text size="small" color="muted">
      {channel === 'remote'
        ? 'This device gets notifications also while the app is closed.'
        : 'This device gets notifications only while the app is open.'}
    </Text>
  );
}

/** A switch moves under the finger, and moves back if the save fails. Saves go out in the order of the taps. */
function useSavedAtOnce(stored: NotificationPrefs): [NotificationPrefs, (changes: PrefsChanges) => void] {
  const [unsaved, setUnsaved] = useState<PrefsChanges[]>([]);
  const [inTurn] = useState(() => pLimit(1));
  const { run } = useAction((body: PrefsChanges) =>
    inTurn(() => change(alertEndpoints.changeNotificationPrefs, { body }, prefsTopics)).finally(() =>
      setUnsaved((all) => all.filter((one) => one !== body)),
    ),
  );
  function save(changes: PrefsChanges): void {
    setUnsaved((all) => [...all, changes]);
    run(changes);
  }
  return [unsaved.reduce<NotificationPrefs>((prefs, changes) => ({ ...prefs, ...changes }), stored), save];
}
