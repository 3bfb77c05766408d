import { CameraView, useCameraPermissions } from 'expo-camera';
import type { ReactNode } from 'react';

export interface QrCameraProps {
  /** Called many times a second while a code is in view. */
  onScan: (text: string) => void;
  /** Shown when the user has refused the camera. */
  refused: ReactNode;
}

export function QrCamera({ onScan, refused }: QrCameraProps): ReactNode {
  const [permission] = useCameraPermissions({ request: true });
  if (!permission) return null;
  if (!permission.granted) return refused;
  return (
    <CameraView
      style={{ width: '100%', aspectRatio: 1 }}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}
