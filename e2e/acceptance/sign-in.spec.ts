import { mfaEndpoints } from '@desk/core/api/mfa';
import { codeFor, enrol } from '../../tests/support/authenticator';
import { expect, expectAccessible, shown, test } from '../fixtures';
import { submitCode, submitSignIn } from '../sign-in-form';

test('1. Sign-in with multi-factor @desktop', async ({ page, desk, ada }) => {
  const { key } = await enrol(ada);
  await ada.call(mfaEndpoints.saveMfaPolicy, { body: { mfaRequired: true } });

  await page.goto(desk.url);
  await expect(shown(page, 'Continue with Google')).toBeVisible();
  await expect(page).toHaveURL(`${desk.url}/sign-in`);
  await expectAccessible(page);
  await submitSignIn(page, ada);
  await expect(page.getByRole('heading', { name: 'Enter your code' })).toBeVisible();
  await expectAccessible(page);
  expect(await page.context().cookies()).toEqual([]);

  await submitCode(page, codeFor(key, 1));
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Assigned to me')).toBeVisible();
});
