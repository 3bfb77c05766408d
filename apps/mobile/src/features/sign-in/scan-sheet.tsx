import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { QrCamera } from '../../platform/qr-camera';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { destinationIn, type Destination } from './connect-link';

export function ScanSheet({
  onFound,
  onClose,
}: {
  onFound: (destination: Destination) => void;
  onClose: () => void;
}): ReactNode {
  const [problem, setProblem] = useState<string>();
  function read(text: string): void {
    const destination = destinationIn(text);
    if (!destination) return setProblem("That is not a desk's QR code");
    onFound(destination);
    onClose();
  }
  return (
    <Sheet title="Scan the QR code" onClose={onClose}>
      <Text color="muted">Anyone who is signed in finds it under Settings, Connect a phone.</Text>
      <QrCamera
        onScan={read}
        refused={
          <Notice tone="warning" message="The app may not use the camera. Allow it, or type the address.">
            <Button look="quiet" label="Settings" onPress={() => void Linking.openSettings()} />
          </Notice>
        }
      />
      <Notice tone="error" message={problem} />
    </Sheet>
  );
}
