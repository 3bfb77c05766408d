import { writeFile } from 'node:fs/promises';
import type { Command } from 'commander';
import { systemActor } from '@desk/core/model/actor';
import { OperatorError } from '../config/operator-error';
import { openExport } from '../features/data-export';
import { writeWhole } from '../files/write-whole';
import { withWorkspace } from './with-desk';

export function addExportCommand(program: Command): void {
  program
    .command('export')
    .description('Write a workspace, without its secrets, to a zip that `import` reads back')
    .argument('<workspace>')
    .argument('<file>', 'one that ends in .csv gets the contacts alone')
    .action(exportTo);
}

function exportTo(workspace: string, file: string): Promise<void> {
  return withWorkspace(workspace, async (desk, workspaceId) => {
    const of = /\.csv$/i.test(file) ? 'contacts' : 'workspace';
    const [lost, ...more] = await writeWhole(desk.config, file, async (draft) => {
      const scope = { workspaceId, actor: systemActor('The operator') };
      const { content, missing } = await openExport(desk, scope, { of, notes: 'with' });
      await writeFile(draft, content, { mode: 0o600, flush: true });
      return missing;
    });
    if (lost)
      throw new OperatorError(
        `${file} is written, but lacks ${lost}${more.length > 0 ? ` and ${more.length} more` : ''}, which the data folder has lost`,
      );
    console.log(`Wrote the ${of === 'contacts' ? 'contacts of' : 'workspace'} ${workspaceId} to ${file}`);
  });
}
