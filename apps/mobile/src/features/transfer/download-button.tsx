import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import type { Input } from '@desk/core/api/endpoint';
import { exportEndpoints } from '@desk/core/api/exports';
import { call } from '../../data/call';
import { useAction } from '../../data/change';
import { useSession } from '../../data/session/store';
import { downloads } from '../../platform/files/downloads';
import { toast } from '../../platform/toast';
import { Button, type ButtonProps } from '../../ui/button';
import { Inline } from '../../ui/layout';

interface Props extends Pick<ButtonProps, 'label' | 'look'> {
  choice: Input<typeof exportEndpoints.linkExport>['body'];
}

/** The browser fetches the file itself, so it goes straight to disk however large it is. */
export function DownloadButton({ choice, ...button }: Props): ReactNode {
  const { run, busy } = useAction(async () => {
    const { path } = await call(exportEndpoints.linkExport, { body: choice });
    await downloads.open(useSession.getState().server + path, { name: '', contentType: '' });
    toast('The download has begun');
  });
  return (
    <Inline>
      <Button {...button} icon={Download} busy={busy} onPress={() => run()} />
    </Inline>
  );
}
