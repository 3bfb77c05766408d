import type { UseQueryResult } from '@tanstack/react-query';
import { importEndpoints } from '@desk/core/api/imports';
import type { Import, Sheet } from '@desk/core/model/import';
import { useEndpoint } from '../../data/queries';

export const topics = ['imports'];

export function useImports(): UseQueryResult<{ items: Import[] }> {
  return useEndpoint(importEndpoints.listImports, {}, { topics });
}

export function useSheet(id: string, name: string): UseQueryResult<Sheet> {
  return useEndpoint(importEndpoints.previewSheet, { params: { id }, query: { name } }, { topics });
}
