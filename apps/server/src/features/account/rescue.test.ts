import { expect, it } from 'vitest';
import { accountEndpoints } from '@desk/core/api/account';
import { authEndpoints } from '@desk/core/api/auth';
import { enrolled } from '../../testing/authenticator-app';
import { teamDesk } from '../../testing/team';
import { callerWith, password, signIn } from '../../testing/test-client';
import { loadMember } from '../members';
import { rescueAdministrator } from '.';

async function rescue(team, { uid }) {
  const { link, turnedPasswordsOn } = await team.write(async (write) =>
    rescueAdministrator(write, await loadMember(write, uid)),
  );
  const useLink = () =>
    callerWith(team)(accountEndpoints.resetPassword, { body: { token: link.split('=')[1], password } });
  return { useLink, turnedPasswordsOn };
}

it('lets in an administrator whose provider broke and whose authenticator is lost', async () => {
  const team = await teamDesk();
  await enrolled(team, team.admin);
  await team.write(({ db }) =>
    db.updateTable('workspaces').set({ allowedSignIn: 'sso', ssoEnabled: 1 }).execute(),
  );
  await expect(signIn(team, team.admin)).rejects.toMatchObject({ status: 403 });

  const { useLink, turnedPasswordsOn } = await rescue(team, team.admin);
  expect(turnedPasswordsOn).toBe(true);
  await expect(signIn(team, team.admin)).rejects.toThrow('Wrong email or password');
  await expect(team.admin.call(authEndpoints.getViewer, {})).rejects.toThrow('Sign in again');
  await useLink();
  const { workspace } = await (await signIn(team, team.admin, 'web')).call(authEndpoints.getViewer, {});
  expect(workspace.allowedSignIn).toEqual(['password', 'sso']);
});

it('makes an administrator of an agent', async () => {
  const team = await teamDesk();
  const { useLink, turnedPasswordsOn } = await rescue(team, team.agent);
  expect(turnedPasswordsOn).toBe(false);
  await useLink();
  expect(await signIn(team, team.agent)).toMatchObject({
    role: 'admin',
    permissions: team.admin.permissions,
  });
});
