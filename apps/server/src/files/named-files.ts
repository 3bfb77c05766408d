import type { Db } from '../db/database';
import { untyped } from '../db/tables';
import type { ShelfName } from './store';

export interface ShelvedFile {
  shelf: ShelfName;
  hash: string;
}

/** Where the database names the files of each shelf. */
export const namedIn = {
  attachments: { table: 'attachments', column: 'hash' },
  originals: { table: 'received_mails', column: 'fileHash' },
} satisfies Record<ShelfName, object>;

/** In any workspace, since equal files are kept once. */
export async function isNamed(db: Db, { shelf, hash }: ShelvedFile): Promise<boolean> {
  const { table, column } = namedIn[shelf];
  const rows = untyped(db).selectFrom(table).select('id').where(column, '=', hash);
  return (await rows.limit(1).executeTakeFirst()) !== undefined;
}

export async function* namedHashes(db: Db, shelf: ShelfName): AsyncIterable<string> {
  const { table, column } = namedIn[shelf];
  for (let after: string | undefined = ''; after !== undefined;) {
    const hashes = untyped(db).selectFrom(table).select(column).distinct().orderBy(column).limit(1000);
    const page: string[] = (await hashes.where(column, '>', after).execute()).map((row) =>
      String(row[column]),
    );
    yield* page;
    after = page.at(-1);
  }
}
