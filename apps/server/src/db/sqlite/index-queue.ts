import type Sqlite from 'better-sqlite3';

export interface IndexChange {
  table: string;
  key: number;
  text: string;
  removes: boolean;
}

/**
 * FTS5 writes a segment whenever a savepoint begins or a rowid fails to rise, which costs more than
 * the words do. So changes to the search indexes wait here, and are made together just before the commit.
 */
export class IndexQueue {
  readonly changes: IndexChange[] = [];
  private readonly statements = new Map<string, Sqlite.Statement>();

  constructor(private readonly sqlite: Sqlite.Database) {}

  /** Each round takes a row's next removal and the addition after it, by rising key, and makes one segment. */
  flush(): void {
    const latest = new Map<string, IndexChange & { round: number }>();
    const inRounds = this.changes.splice(0).flatMap((change) => {
      const row = `${change.table} ${change.key}`;
      const before = latest.get(row);
      // The index is a set of words, so like changes in succession are as good as one.
      if (before?.removes === change.removes) {
        before.text += ` ${change.text}`;
        return [];
      }
      const next = { ...change, round: before ? before.round + Number(change.removes) : 0 };
      latest.set(row, next);
      return [next];
    });
    // FTS5 counts its insertions and removals, and takes an excess of removals for corruption.
    for (const last of latest.values())
      if (last.removes) inRounds.push({ ...last, text: '', removes: false });
    for (const { table, key, text, removes } of inRounds.sort((a, b) => a.round - b.round || a.key - b.key)) {
      this.statementFor(table).run(removes ? 'delete' : null, BigInt(key), text);
    }
  }

  private statementFor(table: string): Sqlite.Statement {
    const statement =
      this.statements.get(table) ??
      this.sqlite.prepare(`insert into ${table}_search (${table}_search, rowid, words) values (?, ?, ?)`);
    this.statements.set(table, statement);
    return statement;
  }
}
