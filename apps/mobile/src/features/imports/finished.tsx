import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { importEndpoints } from '@desk/core/api/imports';
import type { Import } from '@desk/core/model/import';
import { change, useAction } from '../../data/change';
import { Button } from '../../ui/button';
import { Inline } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { topics } from './queries';
import { ImportReport } from './report';

export function Finished({ of: finished, onNext }: { of: Import; onNext: () => void }): ReactNode {
  const forget = useAction(() =>
    change(importEndpoints.deleteImport, { params: { id: finished.id } }, { topics, done: 'Report deleted' }),
  );
  return (
    <>
      <Notice icon={CircleCheck} message="The import is done. Its report is kept for a week." />
      <ImportReport of={finished} />
      <Inline wrap>
        <Button label="Import more" look="primary" onPress={onNext} />
        <Button label="Delete the report" busy={forget.busy} onPress={() => forget.run()} />
      </Inline>
    </>
  );
}
