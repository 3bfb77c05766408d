import { hour } from '@desk/core/model/time';
import type { Feature } from '../../desk/feature';
import { forgetLapsed } from './presences';
import { presenceRoutes } from './routes';

export const presence: Feature = {
  routes: presenceRoutes,
  chores: [{ name: 'forget lapsed presence', everyMs: hour, run: forgetLapsed }],
};
