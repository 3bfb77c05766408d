import type { Folder } from '@desk/core/model/ticket';
import { prepared } from '../../db/prepared';
import type { Read } from '../../desk/desk';

/** Zero for an empty folder. */
export async function latestActivity(
  read: Read,
  folder: Folder,
  before: number = Number.MAX_SAFE_INTEGER,
): Promise<number> {
  const [row] = await latestBefore(read, { workspaceId: read.workspaceId, folder, before });
  return row?.latest ?? 0;
}

const latestBefore = prepared(
  ({ db }, { workspaceId, folder, before }: { workspaceId: string; folder: Folder; before: number }) =>
    db
      .selectFrom('tickets')
      .select((eb) => eb.fn.max<number | null>('activity').as('latest'))
      .where('workspaceId', '=', workspaceId)
      .where('folder', '=', folder)
      .where('activity', '<', before),
);
