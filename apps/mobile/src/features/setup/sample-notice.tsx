import type { ReactNode } from 'react';
import { setupEndpoints } from '@desk/core/api/setup';
import { gates } from '@desk/core/rules/permissions';
import { cache } from '../../data/cache';
import { change, useAction } from '../../data/change';
import { useEndpoint } from '../../data/queries';
import { useAllowed } from '../../data/session/store';
import { Button } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import { Notice } from '../../ui/notice';

export function SampleNotice(): ReactNode {
  const { data } = useEndpoint(setupEndpoints.getSampleState, {}, { topics: ['workspace'] });
  const mayRemove = useAllowed(gates.administer);
  const remove = useAction(async () => {
    const message = 'Everything marked Sample goes, with what you added to it. The rest stays.';
    if (!(await confirm({ title: 'Remove sample data?', message, yes: 'Remove sample data', danger: true })))
      return;
    await change(setupEndpoints.removeSampleData, {}, { topics: [], done: 'Sample data removed' });
    await cache.invalidateQueries();
  });
  if (!data?.present) return null;
  return (
    <Notice message="This workspace has sample data. None of it is ever mailed.">
      {mayRemove && <Button look="quiet" label="Remove" busy={remove.busy} onPress={() => remove.run()} />}
    </Notice>
  );
}
