import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';
import { open } from '../../navigation/navigate';
import { Row } from '../../ui/row';
import { signaturePlace } from './places';

export function SignatureRow(): ReactNode {
  return <Row leads icon={Signature} title="Signature" onPress={() => open(signaturePlace)} />;
}
