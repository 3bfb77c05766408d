import type { Page } from '@playwright/test';
import { password, workspace } from '../tests/support/desk-process';
import { button, field } from './fixtures';

/** Sends the sign-in form that is open, whatever comes of it. */
export async function submitSignIn(
  page: Page,
  given: { email: string; workspace?: string; password?: string },
): Promise<void> {
  await field(page, 'Workspace').fill(given.workspace ?? workspace);
  await field(page, 'Email').fill(given.email);
  await field(page, 'Password').fill(given.password ?? password);
  await button(page, 'Sign in').click();
}

export async function submitCode(page: Page, code: string, label = 'Code'): Promise<void> {
  await field(page, label).fill(code);
  await button(page, 'Verify').click();
}
