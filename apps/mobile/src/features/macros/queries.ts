import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { macroEndpoints } from '@desk/core/api/macros';
import type { Macro } from '@desk/core/model/macro';
import { hour } from '@desk/core/model/time';
import { allItemsOf, type Reading } from '../../data/reads';
import { joinWorkingSet } from '../../data/working-set/working-set';

export const topics = ['macros'];

// The device holds them all, so finding one waits for nothing and works offline.
const allMacros: Reading<Macro[]> = {
  queryKey: ['macros'],
  meta: { topics, kept: true },
  gcTime: Infinity,
  queryFn: () => allItemsOf(macroEndpoints.listMacros),
};

export function holdMacros(): void {
  joinWorkingSet(topics, (keep) => keep.query(allMacros));
}

export function useMacros(): UseQueryResult<Macro[]> {
  return useQuery({ ...allMacros, staleTime: hour });
}
