import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { button, expect, expectAccessible, field, goTo, shown, signIn, test } from './fixtures';
import { picture, receive, widthOf } from './mail-samples';

test('a wide table scrolls inside its message, and a long link wraps', async ({ page, desk, ada }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  const row = (name: string) =>
    `<tr>${Array.from({ length: 12 }, (_, at) => `<td width="116">${name} column ${at + 1}</td>`).join('')}</tr>`;
  const link = `https://shop.example/${'a'.repeat(280)}`;
  const id = await receive(desk, {
    html: `<table width="1400">${row('Top')}${row('Bottom')}</table><p><a href="${link}">${link}</a></p>`,
  });
  await signIn(page, `${desk.url}/tickets/${id}`, ada);
  const table = page.getByRole('article').locator('table');

  await expect(shown(table, 'Bottom column 12')).not.toBeInViewport();
  await table.evaluate((element) => element.scrollBy(10_000, 0));
  await expect(shown(table, 'Bottom column 12')).toBeInViewport({ ratio: 0.9 });
  for (const part of [
    page.getByRole('article'),
    page.getByRole('link', { name: link }),
    button(page, 'Reply'),
  ]) {
    const { x, width } = (await part.boundingBox())!;
    expect([x >= 0, x + width <= 360]).toEqual([true, true]);
  }
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(360);
  await expectAccessible(page);
});

test('forced colours can be read in both themes', async ({ page, desk, ada }) => {
  const id = await receive(desk, {
    html: `<style>.dark { background: #000 }</style>
      <p style="color:#000">Forced black</p>
      <div style="background:#102040;color:#fff">White on dark <a href="https://shop.example">with a link</a><blockquote>and a quote</blockquote></div>
      <div class="dark"><font color="white">White on a fill that is dropped</font></div>
      <p><span style="background:yellow">Marked</span> <font color="red">In red</font> <font color="#00ff00">In green</font></p>`,
  });
  await signIn(page, `${desk.url}/tickets/${id}`, ada);
  const message = page.getByRole('article');

  for (const [colorScheme, text] of [
    ['light', 'rgb(22, 27, 26)'],
    ['dark', 'rgb(236, 239, 238)'],
  ] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(shown(message, 'Forced black')).toHaveCSS('color', text);
    await expect(shown(message, 'fill that is dropped')).toHaveCSS('color', text);
    await expect(shown(message, 'White on dark')).toHaveCSS('background-color', 'rgb(16, 32, 64)');
    await expect(shown(message, 'with a link')).toHaveCSS('color', 'rgb(255, 255, 255)');
    await expect(shown(message, 'In red')).not.toHaveCSS('color', text);
    await expectAccessible(page);
  }
});

test.describe('with an image host of our own', () => {
  test.use({ settings: { DESK_ALLOW_PRIVATE_HOSTS: '127.0.0.1' } });

  test('an embedded picture shows at once, and a remote one only when asked', async ({ page, desk, ada }) => {
    const [banner, screenshot] = [await picture(page, 200, 50), await picture(page, 900, 600)];
    const asked: string[] = [];
    const host = createServer(({ url = '' }, response) => response.end((asked.push(url), banner)));
    await once(host.listen(0, '127.0.0.1').unref(), 'listening');
    const origin = `http://127.0.0.1:${(host.address() as AddressInfo).port}`;
    const id = await receive(desk, {
      html: `<link rel="stylesheet" href="${origin}/sheet"><div style="background:url(${origin}/fill)">Look:</div>
        <img src="${origin}/banner" alt="Banner"><img src="${origin}/pixel" width="1" height="1">
        ${'<img src="cid:shot" alt="Screenshot">'.repeat(43)}`,
      attachments: [{ filename: 'shot.png', cid: 'shot', content: screenshot }],
    });
    const fetched: string[] = [];
    page.on(
      'request',
      (request) => request.url().includes('/api/attachments/') && fetched.push(request.url()),
    );
    await signIn(page, `${desk.url}/tickets/${id}`, ada);

    await expect.poll(() => widthOf(page.getByAltText('Screenshot').last())).toBe(900);
    expect([asked, fetched.length]).toEqual([[], 1]);
    await button(page, 'Load images').click();
    await expect.poll(() => widthOf(page.getByAltText('Banner'))).toBe(200);
    expect(asked).toEqual(['/banner']);
    host.close();
  });
});

test('mail in other character sets can be read and found', async ({ page, desk, ada }) => {
  const mails = [
    ['ISO-2022-JP', '1b2442467c4b5c386c1b2842', '日本語'],
    ['windows-1250', '50f8ed6c699a209e6c759d6f75e86bfd', 'Příliš žluťoučký'],
    ['UTF-8', Buffer.from('Здравствуйте').toString('hex'), 'Здравствуйте'],
  ] as const;
  for (const [charset, hex] of mails) {
    const head = `From: casey@customer.test\r\nSubject: In ${charset}\r\nContent-Type: text/plain; charset=${charset}\r\n\r\n`;
    await receive(desk, Buffer.concat([Buffer.from(head), Buffer.from(hex, 'hex')]));
  }
  await signIn(page, desk.url, ada);

  for (const [charset, , text] of mails) {
    await goTo(page, 'Tickets');
    await field(page, 'Search tickets').fill(text);
    await expect(button(page, /^In /)).toHaveText([new RegExp(charset)]);
    await button(page, /^In /).click();
    await expect(page.getByRole('article')).toContainText(text);
  }
});

test('a very long mail is drawn a part at a time', async ({ page, desk, ada }) => {
  const id = await receive(desk, { html: `${'<p>A line &amp; more</p>'.repeat(6000)}<p>The end</p>` });
  await signIn(page, `${desk.url}/tickets/${id}`, ada);
  await expect(button(page, 'Show more of this message')).toBeVisible();
  await expect(page.getByRole('article')).not.toContainText('The end');
  await button(page, 'Show more of this message').click();
  await expect(page.getByRole('article')).toContainText('The end');
});
