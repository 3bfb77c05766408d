import type { ReactNode } from 'react';
import { useSession, useViewer } from '../../data/session/store';
import { CopyField } from '../../ui/copy-field';
import { Notice } from '../../ui/notice';
import { QrCode } from '../../ui/qr-code';
import { Body, Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { connectLink } from '../sign-in';

const loopback = /^https?:\/\/(localhost|127(\.\d+){3}|\[::1\])(:|$)/;

export default function ConnectScreen(): ReactNode {
  const server = useSession((session) => session.server);
  const workspace = useViewer().workspace.id;
  return (
    <Screen title="Connect a phone">
      <Body width="form">
        <Text color="muted">
          Scan this from the app&apos;s sign-in screen, or with the phone&apos;s camera. It fills in the
          server address and the workspace, and signs nobody in.
        </Text>
        {loopback.test(server) && (
          <Notice
            tone="warning"
            message="This address works only on this computer. Open the desk at its network address, and show the code from there."
          />
        )}
        <QrCode
          label="QR code with the server address and workspace"
          text={connectLink({ server, workspace })}
        />
        <CopyField label="Server address" value={server} />
        <CopyField label="Workspace" value={workspace} />
      </Body>
    </Screen>
  );
}
