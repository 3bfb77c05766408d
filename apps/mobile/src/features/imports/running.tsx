import type { ReactNode } from 'react';
import { importEndpoints } from '@desk/core/api/imports';
import type { Import } from '@desk/core/model/import';
import { change, useAction } from '../../data/change';
import { Button } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import { Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ProgressBar } from './progress-bar';
import { topics } from './queries';

export function Running({ of: { id, dryRun, progress } }: { of: Import }): ReactNode {
  const stop = useAction(async () => {
    const sure = await confirm({
      title: dryRun ? 'Stop the dry run?' : 'Stop the import?',
      message: `The uploaded files are deleted.${dryRun ? '' : ' What has been stored stays, and importing the same files again adds the rest.'}`,
      yes: 'Stop',
      no: 'Go on',
      danger: true,
    });
    if (sure) await change(importEndpoints.deleteImport, { params: { id } }, { topics, done: 'Stopped' });
  });
  return (
    <>
      <Text color="muted">
        {dryRun ? 'The dry run stores nothing.' : 'The desk stays in use meanwhile.'} It goes on if you close
        this page, or if the server restarts.
      </Text>
      <ProgressBar {...(progress ?? { step: 'Waiting to start', share: 0 })} />
      <Inline>
        <Button label="Stop" onPress={() => stop.run()} />
      </Inline>
    </>
  );
}
