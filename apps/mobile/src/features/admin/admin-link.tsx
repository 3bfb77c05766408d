import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { allows, gates } from '@desk/core/rules/permissions';
import { useSession, useViewer } from '../../data/session/store';
import { open } from '../../navigation/navigate';
import { Row } from '../../ui/row';
import { adminPlace } from './places';

export function AdminLink(): ReactNode {
  const viewer = useViewer();
  const server = useSession((session) => session.server);
  if (!allows({ ...viewer, client: 'web' }, gates.administer)) return null;
  const go = (): void =>
    allows(viewer, gates.administer)
      ? open(adminPlace)
      : void Linking.openURL(`${server}/${adminPlace.path}`);
  return <Row leads icon={ExternalLink} title="Workspace administration (web)" onPress={go} />;
}
