import { prepared } from '../../db/prepared';
import type { Read } from '../../desk/desk';

export async function lastErasureAt(read: Read): Promise<string | null> {
  const [last] = await lastFinished(read, { workspaceId: read.workspaceId });
  return last?.at ?? null;
}

const lastFinished = prepared(({ db }, { workspaceId }: { workspaceId: string }) =>
  db
    .selectFrom('erasures')
    .select((eb) => eb.fn.max('finishedAt').as('at'))
    .where('workspaceId', '=', workspaceId),
);
