import { administrationEndpoints } from '@desk/core/api/administration';
import type { WorkspaceEdit } from '@desk/core/model/workspace';
import { change } from '../../data/change';

export async function editWorkspace(body: WorkspaceEdit): Promise<void> {
  await change(administrationEndpoints.editWorkspace, { body }, { topics: ['workspace'], done: 'Saved' });
}
