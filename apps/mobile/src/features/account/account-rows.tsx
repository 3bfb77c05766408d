import KeyRound from 'lucide-react-native/icons/key-round';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactNode } from 'react';
import { useViewer } from '../../data/session/store';
import { open } from '../../navigation/navigate';
import { Row } from '../../ui/row';
import { namePlace, passwordPlace } from './places';

export function AccountRows(): ReactNode {
  const { allowedSignIn } = useViewer().workspace;
  return (
    <>
      <Row leads icon={UserPen} title="Change name" onPress={() => open(namePlace)} />
      {allowedSignIn.includes('password') && (
        <Row leads icon={KeyRound} title="Change password" onPress={() => open(passwordPlace)} />
      )}
    </>
  );
}
