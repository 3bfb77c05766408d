import type { Feature } from '../../desk/feature';
import type { ImportSource } from '../imports';
import { manifestName } from './format';
import { exportRoutes, mountExports } from './routes';

export { openExport } from './open-export';

export const dataExport: Feature = { routes: exportRoutes, mount: mountExports };

export const exportSource: ImportSource = {
  format: 'Support Ticket Desk export',
  recognises: (head) => head.toString('latin1', 0, 4) === 'PK\x03\x04' && looksOurs(head.toString('latin1')),
  store: async (run, file) => (await import('./reading/store-export')).storeExport(run, file),
};

// A zip that was unpacked and packed again may start with any of its entries.
function looksOurs(head: string): boolean {
  return (
    head.includes(manifestName) || /(files|mails)\/[0-9a-f]{64}|(tickets|audit|members)\.jsonl/.test(head)
  );
}
