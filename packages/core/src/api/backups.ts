import { backupStatusSchema } from '../model/backup';
import { gates } from '../rules/permissions';
import type { Endpoints } from './endpoint';

export const backupEndpoints = {
  getBackupStatus: {
    method: 'GET',
    path: '/api/backups',
    summary: "How the desk's daily backup last went",
    access: gates.administer,
    response: backupStatusSchema,
  },
} satisfies Endpoints;
