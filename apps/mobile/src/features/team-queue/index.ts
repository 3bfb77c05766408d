import Gauge from 'lucide-react-native/icons/gauge';
import { lazy } from 'react';
import { gates } from '@desk/core/rules/permissions';
import { screen, section, type AppFeature } from '../../extend/feature';
import { heldPlace, teamQueuePlace } from './places';

const forLeads = { title: 'Team queue', gate: gates.lead };

export const teamQueue: AppFeature = {
  sections: [
    section({
      place: teamQueuePlace,
      icon: Gauge,
      beside: 'Choose whose tickets to see',
      ...forLeads,
      Component: lazy(() => import('./team-list')),
    }),
  ],
  screens: [
    screen({
      place: heldPlace,
      within: teamQueuePlace,
      ...forLeads,
      Component: lazy(() => import('./held-screen')),
    }),
  ],
};
