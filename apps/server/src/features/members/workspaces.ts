import type { Selectable } from 'kysely';
import { found, invalidField } from '@desk/core/model/refusal';
import type { SignInMethod, Workspace } from '@desk/core/model/workspace';
import type { Db } from '../../db/database';
import { findRow } from '../../db/rows';
import type { Schema } from '../../db/schema';
import type { Read, Write } from '../../desk/desk';

type WorkspaceRow = Selectable<Schema['workspaces']>;

export async function createWorkspace(
  write: Write,
  given: Pick<Workspace, 'name' | 'timeZone'>,
): Promise<Workspace> {
  if (await findWorkspace(write))
    throw invalidField('workspace', `Workspace ${write.workspaceId} already exists`);
  const workspace: Workspace = {
    id: write.workspaceId,
    name: given.name,
    timeZone: given.timeZone,
    plan: 'enterprise',
    mfaRequired: false,
    ssoEnabled: false,
    aiEnabled: true,
    allowedSignIn: ['password'],
    closeAfterDays: null,
  };
  await write.db.insertInto('workspaces').values(rowOf(workspace)).execute();
  await write.happened('workspaceSaved', { before: null, workspace });
  return workspace;
}

export async function saveWorkspace(
  write: Write,
  changes: Partial<Omit<Workspace, 'id'>>,
): Promise<Workspace> {
  const before = await loadWorkspace(write);
  const workspace = { ...before, ...changes };
  // Setting the id, even to itself, makes SQLite check every row that refers to it.
  const { id, ...columns } = rowOf(workspace);
  await write.db.updateTable('workspaces').set(columns).where('id', '=', id).execute();
  await write.happened('workspaceSaved', { before, workspace });
  write.announce({ topic: 'workspace' });
  return workspace;
}

export async function loadWorkspace(read: Read): Promise<Workspace> {
  return found(await findWorkspace(read));
}

export async function findWorkspace(read: Read): Promise<Workspace | undefined> {
  const row = await findRow(read, 'workspaces', { id: read.workspaceId });
  return row && presentWorkspace(row);
}

export async function workspaceIds(db: Db): Promise<string[]> {
  return (await db.selectFrom('workspaces').select('id').execute()).map(({ id }) => id);
}

export function presentWorkspace(row: WorkspaceRow): Workspace {
  return {
    id: row.id,
    name: row.name,
    plan: row.plan,
    mfaRequired: row.mfaRequired === 1,
    ssoEnabled: row.ssoEnabled === 1,
    aiEnabled: row.aiEnabled === 1,
    allowedSignIn: row.allowedSignIn.split(',').filter(Boolean) as SignInMethod[],
    timeZone: row.timeZone,
    closeAfterDays: row.closeAfterDays,
  };
}

function rowOf(workspace: Workspace): WorkspaceRow {
  return {
    ...workspace,
    mfaRequired: Number(workspace.mfaRequired),
    ssoEnabled: Number(workspace.ssoEnabled),
    aiEnabled: Number(workspace.aiEnabled),
    allowedSignIn: workspace.allowedSignIn.join(),
  };
}
