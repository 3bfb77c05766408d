import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Whether the phone has a face, a fingerprint or a passcode to ask for. */
export async function canCheckOwner(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

export async function isOwner(promptMessage: string): Promise<boolean> {
  return (await authenticateAsync({ promptMessage })).success;
}

/** Lies above everything, open sheets too. iOS would not present a second modal over one. */
export function Topmost({ children }: { children: ReactNode }): ReactNode {
  if (Platform.OS === 'ios')
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent>
      {children}
    </Modal>
  );
}
