import type { Command } from 'commander';
import { systemActor } from '@desk/core/model/actor';
import { parsed } from '@desk/core/model/fields';
import { newMemberSchema, roles, type Member } from '@desk/core/model/member';
import { newPasswordField } from '@desk/core/model/session';
import { nameOrLocalPart } from '@desk/core/rules/imported-contact';
import { OperatorError } from '../config/operator-error';
import type { Read } from '../desk/desk';
import { rescueAdministrator } from '../features/account';
import { hashPassword, setPassword } from '../features/auth';
import { addMember, findMemberByEmail, removeMember } from '../features/members';
import { passwordFromStdin, withWorkspace } from './with-desk';

const operator = systemActor('The operator');

export function addMemberCommands(program: Command): void {
  const member = program.command('member').description('Manage members');
  member
    .command('add')
    .description('Add a member to a workspace')
    .argument('<workspace>')
    .argument('<email>')
    .requiredOption('--role <role>', roles.join(', '))
    .requiredOption('--password-stdin', "read the member's password from standard input")
    .option('--name <name>', "the member's name (default: the address up to the @)")
    .action(add);
  member
    .command('remove')
    .description('Remove a member; their unresolved tickets become unassigned')
    .argument('<workspace>')
    .argument('<email>')
    .action(remove);
  member
    .command('rescue')
    .description(
      'Let a locked-out administrator back in: allow passwords, drop their second factor, print a reset link',
    )
    .argument('<workspace>')
    .argument('<email>')
    .option('--promote', 'make the member an administrator, if no administrator is left to rescue')
    .action(rescue);
}

async function add(
  workspace: string,
  email: string,
  { role, name }: { role: string; name?: string },
): Promise<void> {
  const given = parsed(newMemberSchema, {
    email,
    role,
    displayName: name ?? nameOrLocalPart({ name: '', email }),
  });
  const passwordHash = await hashPassword(parsed(newPasswordField, await passwordFromStdin()), [
    given.email,
    given.displayName,
    workspace,
  ]);
  await withWorkspace(workspace, (desk, workspaceId) =>
    desk.write({ workspaceId, actor: operator }, async (write) => {
      await setPassword(write, (await addMember(write, given)).uid, passwordHash);
    }),
  );
  console.log(`Added ${given.email} to ${workspace} as ${given.role}`);
}

async function remove(workspace: string, email: string): Promise<void> {
  await withWorkspace(workspace, (desk, workspaceId) =>
    desk.write({ workspaceId, actor: operator }, async (write) => {
      await removeMember(write, await memberAt(write, email));
    }),
  );
  console.log(`Removed ${email} from ${workspace}`);
}

function rescue(workspace: string, email: string, { promote }: { promote?: boolean }): Promise<void> {
  return withWorkspace(workspace, async (desk, workspaceId) => {
    const { link, turnedPasswordsOn } = await desk.write({ workspaceId, actor: operator }, async (write) => {
      const member = await memberAt(write, email);
      if (member.role !== 'admin' && !promote)
        throw new OperatorError(`${email} is not an administrator. Add --promote to make them one`);
      return rescueAdministrator(write, member);
    });
    console.log(
      `${email} can choose a new password with this link, once and within the hour:\n\n  ${link}\n`,
    );
    if (turnedPasswordsOn)
      console.log(
        `Password sign-in is now on for every member of ${workspace}. To turn it off again, open Administration → Sign-in.`,
      );
  });
}

async function memberAt(read: Read, email: string): Promise<Member> {
  const member = await findMemberByEmail(read, email);
  if (!member || member.removed) throw new OperatorError(`${email} is not a member of ${read.workspaceId}`);
  return member;
}
