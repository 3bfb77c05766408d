import type { Selectable } from 'kysely';
import type { Import } from '@desk/core/model/import';
import { found } from '@desk/core/model/refusal';
import { findRow, insertRow } from '../../db/rows';
import type { Schema } from '../../db/schema';
import type { Read, Write } from '../../desk/desk';

const latest = 20;

export async function loadImport(read: Read, id: string): Promise<Import> {
  return found(await findImport(read, id));
}

export async function findImport(read: Read, id: string): Promise<Import | undefined> {
  const row = await findRow(read, 'imports', { workspaceId: read.workspaceId, id });
  return row && presentImport(row);
}

export async function listImports({ db, workspaceId }: Read): Promise<Import[]> {
  const rows = await db
    .selectFrom('imports')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .orderBy('id', 'desc')
    .limit(latest)
    .execute();
  return rows.map(presentImport);
}

export async function saveImport(write: Write, saved: Import): Promise<Import> {
  const row = {
    ...saved,
    workspaceId: write.workspaceId,
    dryRun: Number(saved.dryRun),
    files: JSON.stringify(saved.files),
    progress: saved.progress && JSON.stringify(saved.progress),
    report: saved.report && JSON.stringify(saved.report),
  };
  await insertRow(write, 'imports', row, { replacing: ['id'] });
  write.announce({ topic: 'imports', id: saved.id });
  return saved;
}

function presentImport({ id, createdAt, state, problem, ...row }: Selectable<Schema['imports']>): Import {
  return {
    id,
    createdAt,
    state,
    problem,
    dryRun: row.dryRun === 1,
    files: JSON.parse(row.files) as Import['files'],
    progress: JSON.parse(row.progress ?? 'null') as Import['progress'],
    report: JSON.parse(row.report ?? 'null') as Import['report'],
  };
}
