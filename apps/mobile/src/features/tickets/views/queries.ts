import type { UseQueryResult } from '@tanstack/react-query';
import { queueEndpoints } from '@desk/core/api/queues';
import type { Page } from '@desk/core/model/page';
import { queueLimits, type NeedsReply, type SavedView } from '@desk/core/model/queue';
import { useEndpoint } from '../../../data/queries';
import { formatNumber } from '../../../ui/format';

export function useSavedViews(): UseQueryResult<Page<SavedView>> {
  return useEndpoint(queueEndpoints.listViews, {}, { topics: ['views'] });
}

export function useNeedsReply(): (NeedsReply & { shown: string }) | undefined {
  const { data } = useEndpoint(queueEndpoints.getNeedsReply, {}, { topics: ['tickets'] });
  if (!data) return undefined;
  return {
    ...data,
    shown: data.count < queueLimits.counted ? formatNumber(data.count) : `${formatNumber(data.count - 1)}+`,
  };
}
