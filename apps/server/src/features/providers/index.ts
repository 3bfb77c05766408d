import { hour } from '@desk/core/model/time';
import { allowedMethods } from '@desk/core/rules/sign-in';
import type { Feature } from '../../desk/feature';
import { mountCallbacks } from './callback-routes';
import { forgetIdentities } from './identities';
import { providerRoutes } from './routes';
import { forgetOldTrips } from './trips';
import { requireWayIn } from './way-in';

export const providers: Feature = {
  routes: providerRoutes,
  mount: mountCallbacks,
  reactions: {
    async workspaceSaved(write, { before, workspace }) {
      const kept = allowedMethods(workspace);
      if (before && allowedMethods(before).some((method) => !kept.includes(method)))
        await requireWayIn(write);
    },
    async memberSaved(write, { before, member }) {
      if (before?.role === 'admin' && member.role !== 'admin') await requireWayIn(write);
    },
    async memberRemoved(write, { member }) {
      await forgetIdentities(write, { memberUid: member.uid });
      if (member.role === 'admin') await requireWayIn(write);
    },
  },
  chores: [{ name: 'forget old provider trips', everyMs: hour, run: forgetOldTrips }],
};
