import { useState, type ReactNode } from 'react';
import { pushEndpoints } from '@desk/core/api/push';
import type { PushSettings, PushSettingsChanges } from '@desk/core/model/push';
import { change, useAction } from '../../../data/change';
import { useEndpoint } from '../../../data/queries';
import { Stack } from '../../../ui/layout';
import { Group, Row } from '../../../ui/row';
import { Body } from '../../../ui/screen';
import { Loaded } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { Toggle } from '../../../ui/toggle';
import { ExpoSheet, WebPushSheet } from './channel-sheets';
import { PushFailures } from './push-failures';

const topics = ['push'];

export default function PushAdministration(): ReactNode {
  const query = useEndpoint(pushEndpoints.getPushSettings, {}, { topics });
  return <Loaded query={query}>{(settings) => <Settings {...settings} />}</Loaded>;
}

function save(body: PushSettingsChanges): Promise<unknown> {
  return change(pushEndpoints.changePushSettings, { body }, { topics, done: 'Saved' });
}

function Settings({ previews, expo, web }: PushSettings): ReactNode {
  const [editing, setEditing] = useState<'expo' | 'web'>();
  const { run } = useAction(save);
  const sheet = { save, onClose: () => setEditing(undefined) };
  return (
    <Body width="form">
      <Text color="muted">
        An open app shows its own notifications. Reaching a closed one takes an outside push service.
      </Text>
      <Stack gap="l">
        <Group title="Browsers">
          <Toggle
            label="Web Push"
            detail="Encrypted, through each browser's own service. Needs HTTPS."
            value={web !== null}
            onChange={(on) => (on ? setEditing('web') : run({ web: null }))}
          />
          {web && (
            <Row title="Contact address" detail={web.contactEmail} leads onPress={() => setEditing('web')} />
          )}
        </Group>
        <Group title="Phones">
          <Toggle
            label="Expo push"
            detail="Through Expo, then Apple or Google. Needs your own build of the app."
            value={expo !== null}
            onChange={(on) => (on ? setEditing('expo') : run({ expo: null }))}
          />
          {expo && (
            <Row
              title="Service"
              detail={`${expo.url}, ${expo.hasAccessToken ? 'with' : 'without'} an access token`}
              leads
              onPress={() => setEditing('expo')}
            />
          )}
        </Group>
        <Group title="Privacy">
          <Toggle
            label="Show previews"
            detail="Pushes also carry names and the ticket's subject. When off, only the kind and ticket number."
            value={previews}
            onChange={(on) => run({ previews: on })}
          />
        </Group>
      </Stack>
      <PushFailures />
      {editing === 'web' && <WebPushSheet web={web} {...sheet} />}
      {editing === 'expo' && <ExpoSheet expo={expo} {...sheet} />}
    </Body>
  );
}
