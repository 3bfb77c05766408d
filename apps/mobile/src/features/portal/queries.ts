import type { UseQueryResult } from '@tanstack/react-query';
import type { Answer } from '@desk/core/api/endpoint';
import { portalEndpoints } from '@desk/core/api/portal';
import { useEndpoint } from '../../data/queries';

export const portalTopics = ['portal'];

export function usePortal(): UseQueryResult<Answer<typeof portalEndpoints.getPortal>> {
  return useEndpoint(portalEndpoints.getPortal, {}, { topics: portalTopics });
}
