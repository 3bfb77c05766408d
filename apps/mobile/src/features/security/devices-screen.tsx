import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { authEndpoints } from '@desk/core/api/auth';
import type { Device } from '@desk/core/model/session';
import { methodNames } from '@desk/core/rules/sign-in';
import { change, useAction } from '../../data/change';
import { usePages } from '../../data/queries';
import { Button } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import { formatMoment } from '../../ui/format';
import { Mark } from '../../ui/marks';
import { Group, Row } from '../../ui/row';
import { Body, Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';

const topics = ['sessions'];

export default function DevicesScreen(): ReactNode {
  const devices = usePages(authEndpoints.listDevices, { query: {} }, { topics });
  const signOut = useAction(signOutRemotely);
  return (
    <Screen title="Devices">
      <Loaded query={devices}>
        {(all) => (
          <Body width="form" refresh={() => devices.refetch()}>
            <Group title="Where you are signed in">
              {[...all]
                .sort((a, b) => Number(b.current) - Number(a.current))
                .map((device) => (
                  <Row
                    key={device.id}
                    icon={device.client === 'web' ? Monitor : Smartphone}
                    title={device.name}
                    detail={`${methodNames[device.method]} · ${device.address}\nLast active ${device.current ? 'now' : formatMoment(device.lastSeenAt)}`}
                    trailing={
                      device.current ? (
                        <Mark label="This device" color="accent" />
                      ) : (
                        <Button
                          look="quiet"
                          label="Sign out"
                          aria-label={`Sign out ${device.name}`}
                          onPress={() => signOut.run(device)}
                        />
                      )
                    }
                  />
                ))}
            </Group>
            {devices.hasMore && <Button label="Show more" onPress={devices.loadMore} />}
            {all.length > 1 && (
              <Button
                look="danger"
                label="Sign out all other devices"
                onPress={() => signOut.run(undefined)}
              />
            )}
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}

/** One device, or without it all but this one. */
async function signOutRemotely(device: Device | undefined): Promise<void> {
  const agreed = await confirm({
    title: `Sign out ${device?.name ?? 'all other devices'}?`,
    message: 'Alerts stop there at once, and using the desk takes a new sign-in.',
    yes: 'Sign out',
    danger: true,
  });
  if (!agreed) return;
  const effects = { topics, done: 'Signed out' };
  await (device
    ? change(authEndpoints.signOutDevice, { params: { id: device.id } }, effects)
    : change(authEndpoints.signOutOtherDevices, {}, effects));
}
