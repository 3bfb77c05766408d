import { insertMissing } from '../../../db/insert-rows';
import { saveWorkspace } from '../../members';
import { exportedSettings } from '../tables';
import type { Reading } from './reading';

/** What the workspace has chosen for itself stays. */
export async function storeSettings(reading: Reading): Promise<void> {
  const { workspaceId } = reading;
  await reading.run.write(async (write) => {
    const tickets = write.db
      .selectFrom('tickets')
      .select('id')
      .where((eb) => eb.and({ workspaceId, sample: 0 }));
    const { timeZone, closeAfterDays, aiEnabled } = reading.manifest.workspace;
    if (!(await tickets.limit(1).executeTakeFirst()))
      await saveWorkspace(write, { timeZone, closeAfterDays, aiEnabled });
  });

  for await (const batch of reading.batches('settings', 'other')) {
    for (const { name, value } of batch) {
      const { data } =
        (Object.hasOwn(exportedSettings, name) && exportedSettings[name]?.safeParse(value)) || {};
      if (data === undefined) {
        reading.skip('other', `the setting ${name}`, 'This desk has no such setting, or not with that value');
        continue;
      }
      const row = { workspaceId, name, value: JSON.stringify(data) };
      const added = await reading.run.write((write) => insertMissing(write, 'settings', [row]));
      reading.tally('other', added, 1);
    }
  }
}
