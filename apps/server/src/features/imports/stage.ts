import Sqlite from 'better-sqlite3';

export interface Group<Value> {
  key: string;
  values: [Value, ...Value[]];
}

/** Values filed under keys. A key may have many, which keep the order in which they were added. */
export interface Shelf<Value> {
  add(key: string, value: Value): void;
  first(key: string): Value | undefined;
  all(key: string): Value[];
  /** In the order of the keys. */
  groups(): Generator<Group<Value>>;
  lastKey(below: string): string | undefined;
  size(): number;
}

const keysAtOnce = 500;

/**
 * Where records wait between reading and storing, so that the order of files and records does not
 * matter and memory does not grow. SQLite keeps a nameless database in a file that goes with the process.
 */
export class Stage {
  private readonly sqlite = new Sqlite('');

  constructor() {
    this.sqlite.pragma('cache_size = -8000');
    this.sqlite.exec('begin');
  }

  shelf<Value>(name: string): Shelf<Value> {
    this.sqlite.exec(
      `create table "${name}" (key text, value text); create index "${name} by key" on "${name}" (key)`,
    );
    const select = <Cell>(what: string, how: string): Sqlite.Statement<string[], Cell> =>
      this.sqlite.prepare<string[], Cell>(`select ${what} from "${name}" ${how}`).pluck();
    const insert = this.sqlite.prepare(`insert into "${name}" values (?, ?)`);
    const values = select<string>('value', 'where key = ? order by rowid');
    const keys = select<string>('distinct key', `where key > ? order by key limit ${keysAtOnce}`);
    const parse = (json: string): Value => JSON.parse(json) as Value;
    const all = (key: string): Value[] => values.all(key).map(parse);
    return {
      all,
      add: (key, value) => void insert.run(key, JSON.stringify(value)),
      first(key) {
        const json = values.get(key);
        return json === undefined ? undefined : parse(json);
      },
      *groups() {
        for (let page = keys.all(''); page.length > 0; page = keys.all(page.at(-1) ?? ''))
          for (const key of page) yield { key, values: all(key) as Group<Value>['values'] };
      },
      lastKey: (below) => select<string | null>('max(key)', 'where key < ?').get(below) ?? undefined,
      size: () => select<number | null>('max(rowid)', '').get() ?? 0,
    };
  }

  /** Keeps nothing of work that throws. */
  async whole(work: () => Promise<void>): Promise<void> {
    this.sqlite.exec('savepoint whole');
    try {
      await work();
      this.sqlite.exec('release whole');
    } catch (error) {
      if (this.sqlite.inTransaction) this.sqlite.exec('rollback to whole; release whole');
      throw error;
    }
  }

  close(): void {
    this.sqlite.close();
  }
}

/** A key that sorts as the number does. */
export function sortable(number: number | string): string {
  return String(number).padStart(20, '0');
}
