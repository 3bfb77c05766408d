import { addTicket, button, expect, field, shown, signIn, test } from '../fixtures';
import { untilReadyForOffline } from '../offline-steps';

test('12. Removed member @desktop', async ({ page, otherPage, desk, ada }) => {
  const sam = await desk.addMember('Sam', 'agent');
  await addTicket(sam, { assigneeUid: sam.uid });
  await signIn(page, desk.url, sam);
  await expect(button(page, /^Printer is jammed/)).toBeVisible();
  await untilReadyForOffline(page);
  // An open app would sign Sam out before any refresh.
  await page.goto('about:blank');

  await signIn(otherPage, `${desk.url}/admin/members`, ada);
  await button(otherPage, /^Sam/).click();
  await button(otherPage, 'Remove').click();
  await button(otherPage, 'Remove member').click();
  await expect(shown(otherPage, 'Former members')).toBeVisible();

  await page.goto(desk.url);
  await expect(shown(page, 'Access removed')).toBeVisible();
  await expect(field(page, 'Password')).toBeVisible();
  await expect(page.getByText('Printer is jammed')).toHaveCount(0);
});
