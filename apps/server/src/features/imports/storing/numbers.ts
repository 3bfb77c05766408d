import { z } from 'zod';
import { readSetting, saveSetting, type Setting } from '../../../desk/settings';
import { reserveNumbers } from '../../tickets';
import type { Run } from '../run';
import { sortable } from '../stage';

// Far above any real desk's, and far below what the column holds.
const tooHigh = 100_000_000;

/** Numbers that an import has set aside, and that no ticket of this desk has ever had. */
const reserved: Setting<{ above: number; upTo: number }> = {
  name: 'imported numbers',
  schema: z.object({ above: z.int(), upTo: z.int() }),
  initial: { above: 0, upTo: 0 },
};

/** Customers quote their ticket's number, so it is kept unless this desk has used it. Returns the one to ask for. */
export async function keepNumbers(run: Run): Promise<(id: string) => number | undefined> {
  const highest = Number(/^\d+$/.exec(run.shelves.ticketIds.lastKey(sortable(tooHigh)) ?? '')?.[0] ?? 0);
  const { above, upTo } = await run.write(async (write) => {
    const [last, earlier] = [await reserveNumbers(write, highest), await readSetting(write, reserved)];
    if (highest <= last) return earlier;
    const range = { above: earlier.upTo === last ? earlier.above : last, upTo: highest };
    await saveSetting(write, reserved, range);
    return range;
  });
  return (id) => (/^\d+$/.test(id) && Number(id) > above && Number(id) <= upTo ? Number(id) : undefined);
}
