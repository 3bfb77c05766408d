import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { healthEndpoints } from '@desk/core/api/health';
import { operationEndpoints } from '@desk/core/api/operations';
import { second } from '@desk/core/model/time';
import { change, useAction } from '../../data/change';
import { useOffline } from '../../data/connection';
import { useEndpoint, usePages } from '../../data/queries';
import { useRefetchEvery } from '../../data/refetch-every';
import { Button } from '../../ui/button';
import { Row, Group } from '../../ui/row';
import { Body } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { FailedJobRow } from './failed-job-row';
import { HealthRows } from './health-rows';

// The worker announces nothing, since nobody but this page would listen.
const refreshMs = 2 * second;
const topics = ['jobs'];

export default function HealthSection(): ReactNode {
  const health = useEndpoint(healthEndpoints.getHealth, {}, { topics, kept: false });
  const jobs = usePages(operationEndpoints.listFailedJobs, { query: {} }, { topics });
  useRefetchEvery(refreshMs, health.refetch);
  useRefetchEvery(refreshMs, jobs.refetch);
  const offline = useOffline();
  const retry = useAction((id?: string) =>
    change(operationEndpoints.retryFailedJobs, { body: { id } }, { topics, done: 'Trying again' }),
  );
  const retryAll = (jobs.data?.length ?? 0) > 1 && (
    <Button look="quiet" label="Retry all" disabled={offline} onPress={() => retry.run(undefined)} />
  );
  return (
    <Body>
      <Group title="The server">
        <Loaded query={health}>{(parts) => <HealthRows {...parts} />}</Loaded>
      </Group>
      <Group title="Failed jobs" action={retryAll}>
        <Loaded query={jobs}>
          {(items) =>
            items.length === 0 ? (
              <Row
                icon={CircleCheck}
                title="No failed jobs"
                detail="A mail, push or other background job that fails is listed here, with the reason."
              />
            ) : (
              items.map((job) => (
                <FailedJobRow key={job.id} job={job} disabled={offline} onRetry={() => retry.run(job.id)} />
              ))
            )
          }
        </Loaded>
      </Group>
      {jobs.hasMore && <Button label="Show more" onPress={jobs.loadMore} />}
    </Body>
  );
}
