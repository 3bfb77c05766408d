import { use } from 'react';
import { allows } from '@desk/core/rules/permissions';
import { useViewer } from '../../data/session/store';
import type { AdminSection } from '../../extend/feature';
import { Features } from '../../extend/slots';

export function useAdminSections(): AdminSection[] {
  const viewer = useViewer();
  return use(Features)
    .flatMap(({ adminSections = [] }) => adminSections)
    .filter(({ gate = {} }) => allows(viewer, gate));
}
