import { slaEndpoints } from '@desk/core/api/sla';
import { day, later } from '@desk/core/model/time';
import {
  addTicket,
  button,
  choose,
  expect,
  expectAccessible,
  field,
  goTo,
  shown,
  signIn,
  test,
} from './fixtures';

test('sets targets, hours and a holiday, which a ticket then explains @desktop', async ({
  page,
  desk,
  ada,
}) => {
  const { id } = await addTicket(ada, { assigneeUid: ada.uid });
  await signIn(page, `${desk.url}/admin/sla`, ada);
  await field(page, 'Normal reply hours').fill('1,5');
  await field(page, 'Normal resolution hours').fill('100');
  await field(page, 'Low reply hours').fill('');
  await button(page, 'Around the clock').click();
  await button(page, 'Add a holiday').click();
  await field(page, 'Holiday').fill('Founding day');
  await field(page, 'Date').fill(later(new Date().toISOString(), 2 * day).slice(0, 10));
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, 'SLA saved')).toBeVisible();
  expect((await ada.call(slaEndpoints.getSlaPolicy, {})).targets).toMatchObject({
    normal: { reply: 90, resolution: 6000 },
    low: { reply: null },
  });

  await page.goto(`${desk.url}/tickets/${id}`);
  await button(page, 'Due in 1h').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(
    /Reply within 1h 30m.*Resolution within 100h.*Founding day.*Mon–Sun 00:00–24:00/,
  );
  await expectAccessible(page);
  await button(sheet, 'Close').click();

  await choose(page, 'Status', 'Pending');
  await button(page, 'Due date').click();
  await expect(sheet).toContainText(/Paused, 1h \d+m left.*not counted/);
});

test('names what is wrong with a policy, where it is', async ({ page, desk, ada }) => {
  await signIn(page, `${desk.url}/admin/sla`, ada);
  await field(page, 'High reply hours').fill('1,000');
  await button(page, 'Save').click();
  await expect(shown(page, 'A target must be a number of hours')).toBeVisible();
  await field(page, 'High reply hours').fill('2');
  for (const name of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'])
    await button(page, `Remove ${name} hours`).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Business hours need at least one open day')).toBeVisible();

  await button(page, 'Add hours on Tuesday').click();
  await field(page, 'Tuesday opens').fill('18');
  await button(page, 'Save').click();
  await expect(field(page, 'Tuesday closes')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Tuesday opens').fill('830');
  await button(page, 'Save').click();
  await expect(field(page, 'Tuesday opens')).toHaveValue('08:30');
});

test('a lead hands out work from the team queue @desktop', async ({ page, otherPage, desk, ada }) => {
  const [lena, sam] = [await desk.addMember('Lena', 'lead'), await desk.addMember('Sam', 'agent')];
  await addTicket(ada, { subject: 'Till is down', dueAt: later(new Date().toISOString(), -day) });
  await signIn(page, desk.url, lena);
  await goTo(page, 'Team queue');
  await expectAccessible(page);
  await button(page, /^Unassigned.*1 active.*1 overdue.*Oldest wait/).click();
  await button(page, 'Assign #1').click();
  await page.getByRole('radio', { name: /^Sam.*No tickets/ }).click();
  await expect(shown(page, 'No unresolved tickets here')).toBeVisible();

  await goTo(page, 'Team queue');
  await button(page, /^Sam.*1 active.*1 overdue/).click();
  await expect(button(page, 'Reassign #1')).toBeVisible();
  await expectAccessible(page);

  await signIn(otherPage, `${desk.url}/team`, sam);
  await expect(shown(otherPage, 'Not permitted').first()).toBeVisible();
});
