import { sql } from 'kysely';
import type { Database, Db } from '../db/database';

export interface NextJob {
  kind: string;
  runAt: string;
}

/** The first in line of each kind. It steps through the index from kind to kind, since jobs may be many. */
export async function nextJobs(db: Db): Promise<NextJob[]> {
  const firsts: NextJob[] = [];
  for (;;) {
    const first = await db
      .selectFrom('jobs')
      .select(['kind', 'runAt'])
      .where('kind', '>', firsts.at(-1)?.kind ?? '')
      .where('runAt', 'is not', null)
      .orderBy('kind')
      .orderBy('runAt')
      .limit(sql.lit(1))
      .$narrowType<NextJob>()
      .executeTakeFirst();
    if (!first) return firsts;
    firsts.push(first);
  }
}

export async function countDueJobs(db: Db, kind: string, now: string): Promise<number> {
  const { count } = await db
    .selectFrom('jobs')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('kind', '=', kind)
    .where('runAt', '<=', now)
    .executeTakeFirstOrThrow();
  return count;
}

export function countGivenUpJobs(
  { db, dialect }: Database,
  since: string = '',
): Promise<{ kind: string; count: number }[]> {
  return db
    .selectFrom(dialect.through('jobs', 'jobs_by_failure').as('jobs'))
    .select((eb) => ['kind', eb.fn.countAll<number>().as('count')])
    .where('failedAt', '>', since)
    .where('runAt', 'is', null)
    .groupBy('kind')
    .execute();
}
