import { backupEndpoints } from '@desk/core/api/backups';
import { serve, type Route } from '../../http/route';
import { readBackupState } from './schedule';

export const backupRoutes: Route[] = serve(backupEndpoints, {
  getBackupStatus: ({ desk }) => readBackupState(desk),
});
