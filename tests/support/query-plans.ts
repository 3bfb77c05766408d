import type Sqlite from 'better-sqlite3';

interface Reference {
  child: string;
  parent: string;
  columns: string;
}

interface Step {
  parent: number;
  detail: string;
}

const growingByThemselves = ['contacts', 'tickets', 'jobs', 'audit_entries', 'received_mails'];
// Its rows lapse within the hour.
const fleeting = 'presences';

/** Those named above, and every table that refers to a growing one. */
export function growingTables(db: Sqlite.Database): string[] {
  const growing = new Set(growingByThemselves);
  const references = referencesIn(db);
  for (const table of growing)
    for (const { child, parent } of references)
      if (parent === table && child !== fleeting) growing.add(child);
  return [...growing];
}

/** Deleting a parent row reads the whole child table unless an index finds the children. */
export function unindexedReferences(db: Sqlite.Database): string[] {
  const growing = growingTables(db);
  const lookUps = referencesIn(db)
    .filter(({ parent }) => growing.includes(parent))
    .map(({ child, columns }) => `select 1 from "${child}" where ${columns}`);
  return scansIn(db, lookUps);
}

/** The steps that read all of a growing table, or all of a workspace's part of it, each with its statement. */
export function scansIn(db: Sqlite.Database, statements: string[]): string[] {
  const growing = growingTables(db);
  const partial = db
    .prepare(`select name from sqlite_schema where type = 'index' and sql like '% where %'`)
    .pluck()
    .all();
  return statements
    .filter((statement) => /^\s*(select|insert|update|delete|with)\b/i.test(statement))
    .flatMap((statement) => {
      const plan = planOf(db, statement);
      const subqueries = plan.flatMap(
        ({ detail }) => /^(?:CO-ROUTINE|MATERIALIZE) (\S+)/.exec(detail)?.[1] ?? [],
      );
      const isScan = ({ parent, detail }: Step): boolean => {
        const [, verb, name = '', index, terms] =
          /^(SCAN|SEARCH) (\S+)(?: USING .*?INDEX (\S+))?(?: \((.*)\))?/.exec(detail) ?? [];
        const table =
          new RegExp(`"?(\\w+)"? as "?${name.replace(/\W/g, '')}\\b`).exec(statement)?.[1] ?? name;
        if (!growing.includes(table) || (verb === 'SCAN' && !index && subqueries.includes(name)))
          return false;
        if (detail.includes('AUTOMATIC')) return true;
        // A partial index holds only the few rows that its readers are after.
        if (partial.includes(index) || (verb === 'SEARCH' && terms !== 'workspaceId=?')) return false;
        const sorts = plan.some(
          (step) => step.parent === parent && step.detail.startsWith('USE TEMP B-TREE'),
        );
        const stopsEarly = /\blimit\b|\b(max|min)\(/i.test(statement) && !sorts;
        return !stopsEarly || (verb === 'SCAN' && /\bwhere\b/i.test(statement));
      };
      return plan.filter(isScan).map(({ detail }) => `${detail}: ${statement}`);
    });
}

function planOf(db: Sqlite.Database, statement: string): Step[] {
  const gaps = statement.replace(/'[^']*'/g, '').split('?').length - 1;
  return db.prepare<unknown[], Step>(`explain query plan ${statement}`).all(Array(gaps).fill(null));
}

function referencesIn(db: Sqlite.Database): Reference[] {
  const references = `select tables.name as child, keys."table" as parent,
      group_concat('"' || keys."from" || '" = ?', ' and ') as columns
    from pragma_table_list as tables, pragma_foreign_key_list(tables.name) as keys group by tables.name, keys.id`;
  return db.prepare<[], Reference>(references).all();
}
