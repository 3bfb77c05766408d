import ChartColumn from 'lucide-react-native/icons/chart-column';
import { lazy } from 'react';
import { gates } from '@desk/core/rules/permissions';
import { section, type AppFeature } from '../../extend/feature';
import { reportsPlace } from './places';

export const reports: AppFeature = {
  sections: [
    section({
      place: reportsPlace,
      title: 'Reports',
      icon: ChartColumn,
      gate: gates.readReports,
      Component: lazy(() => import('./reports-screen')),
    }),
  ],
};
