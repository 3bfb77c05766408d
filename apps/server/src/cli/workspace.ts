import type { Command } from 'commander';
import { setupSchema } from '@desk/core/api/setup';
import { parsed } from '@desk/core/model/fields';
import { nameOrLocalPart } from '@desk/core/rules/imported-contact';
import { foundWorkspace } from '../features/setup';
import { passwordFromStdin, withDesk } from './with-desk';

interface CreateOptions {
  name: string;
  admin: string;
  adminName?: string;
  timeZone: string;
}

export function addWorkspaceCommands(program: Command): void {
  program
    .command('workspace')
    .description('Manage workspaces')
    .command('create')
    .description('Create a workspace and its first administrator')
    .argument('<id>', 'what members type to sign in: letters, digits and hyphens')
    .requiredOption('--name <name>', "the workspace's name")
    .requiredOption('--admin <email>', "the administrator's address")
    .requiredOption('--password-stdin', "read the administrator's password from standard input")
    .option('--admin-name <name>', "the administrator's name (default: the address up to the @)")
    .option('--time-zone <zone>', 'an IANA time zone', 'UTC')
    .action(async (id: string, { name, admin, adminName, timeZone }: CreateOptions) => {
      const founding = parsed(setupSchema.omit({ token: true, sampleData: true }), {
        workspace: id,
        workspaceName: name,
        email: admin,
        displayName: adminName ?? nameOrLocalPart({ name: '', email: admin }),
        password: await passwordFromStdin(),
        timeZone,
      });
      await withDesk((desk) => foundWorkspace(desk, founding));
      console.log(`Created workspace ${founding.workspace} with administrator ${founding.email}`);
    });
}
