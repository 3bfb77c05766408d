import type { Read, Write } from '../../desk/desk';
import type { Sample } from '../../desk/feature';

export async function hasSampleData({ db, workspaceId }: Read): Promise<boolean> {
  const ticket = await db
    .selectFrom('tickets')
    .select('key')
    .where('workspaceId', '=', workspaceId)
    .where((eb) => eb('sample', '=', eb.lit(1)))
    .executeTakeFirst();
  return ticket !== undefined;
}

export async function removeSampleData(write: Write, samples: Sample[]): Promise<void> {
  for (const sample of samples.toReversed()) await sample.remove(write);
  write.announce({ topic: 'workspace' });
}
