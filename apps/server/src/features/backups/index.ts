import { hour } from '@desk/core/model/time';
import { forgetOldSnapshots } from '../../db/snapshot/before-upgrade';
import type { Feature } from '../../desk/feature';
import { keepSchedule } from './keep-schedule';
import { backupRoutes } from './routes';

export { makeBackup } from './make-backup';
export { restoreBackup } from './restore';
export { readBackupState } from './schedule';
export { verifyBackup } from './verify';

export const backups: Feature = {
  routes: backupRoutes,
  start: keepSchedule,
  chores: [
    {
      name: 'forget old snapshots',
      everyMs: hour,
      run: (desk) => forgetOldSnapshots(desk.config, desk.now()),
    },
  ],
};
