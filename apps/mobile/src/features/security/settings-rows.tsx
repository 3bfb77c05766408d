import Lock from 'lucide-react-native/icons/lock';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import QrCode from 'lucide-react-native/icons/qr-code';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useAction } from '../../data/change';
import { open } from '../../navigation/navigate';
import { client } from '../../platform/device';
import { Row } from '../../ui/row';
import { Toggle } from '../../ui/toggle';
import { turnLock, useLock } from './lock/lock';
import { connectPlace, devicesPlace, secondStepPlace } from './places';

export function AccountRows(): ReactNode {
  const lockIsOn = useLock(({ on }) => on);
  const turn = useAction(turnLock);
  return (
    <>
      <Row leads icon={ShieldCheck} title="Second step" onPress={() => open(secondStepPlace)} />
      <Row leads icon={MonitorSmartphone} title="Devices" onPress={() => open(devicesPlace)} />
      {client === 'phone' && (
        <Toggle
          label="Lock the app"
          icon={Lock}
          detail="Ask for your face, fingerprint or passcode after a minute away"
          value={lockIsOn}
          disabled={turn.busy}
          onChange={turn.run}
        />
      )}
    </>
  );
}

export function ConnectRow(): ReactNode {
  return <Row leads icon={QrCode} title="Connect a phone" onPress={() => open(connectPlace)} />;
}
