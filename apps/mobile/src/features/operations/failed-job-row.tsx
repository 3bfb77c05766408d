import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import type { FailedJob } from '@desk/core/model/operations';
import { Button } from '../../ui/button';
import { capitalized, formatCount, formatMoment } from '../../ui/format';
import { Divider, Inline, Stack } from '../../ui/layout';
import { Mark } from '../../ui/marks';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';

// The kinds whose own name would not tell an administrator what was left undone.
const titles: Record<string, string> = {
  'send reply': 'Mail a reply',
  'send notice': 'Send an automatic mail',
  push: 'Send a push',
  'push receipts': 'Check that pushes arrived',
  'loosen files': 'Clear away deleted files',
  'sla-retiming': 'Recalculate due times',
  'sla-warning': 'Warn of a due time',
};

interface Props {
  job: FailedJob;
  disabled: boolean;
  onRetry: () => void;
}

export function FailedJobRow({ job, disabled, onRetry }: Props): ReactNode {
  const title = titles[job.kind] ?? capitalized(job.kind);
  return (
    <>
      <Inline gap="m" style={{ paddingHorizontal: space.l, paddingVertical: space.m }}>
        <Stack grow gap="xs">
          <Text strong>{title}</Text>
          <Text size="small" selectable>
            {job.reason}
          </Text>
          <Inline wrap gap="s">
            <Prospect {...job} />
            <Mark label={`Last failed ${formatMoment(job.failedAt)}`} />
          </Inline>
        </Stack>
        <Button
          label="Retry"
          aria-label={`Retry: ${title}`}
          busy={job.state === 'running'}
          disabled={disabled}
          onPress={onRetry}
        />
      </Inline>
      <Divider />
    </>
  );
}

function Prospect({ state, attempts, retryAt }: FailedJob): ReactNode {
  if (state !== 'given_up')
    return (
      <Mark icon={Clock} color="note" label={retryAt ? `Next try ${formatMoment(retryAt)}` : 'Trying now'} />
    );
  const label = `Given up after ${formatCount(attempts, 'try', 'tries')}`;
  return <Mark icon={CircleAlert} color="danger" label={label} />;
}
