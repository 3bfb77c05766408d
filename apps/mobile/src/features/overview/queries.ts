import type { UseQueryResult } from '@tanstack/react-query';
import { overviewEndpoints, type Overview } from '@desk/core/api/overview';
import { useEndpoint } from '../../data/queries';
import { deviceTimeZone } from '../../platform/device';

export function useOverview(): UseQueryResult<Overview> {
  return useEndpoint(
    overviewEndpoints.getOverview,
    { query: { timeZone: deviceTimeZone() } },
    { topics: ['tickets', 'calendar'] },
  );
}
