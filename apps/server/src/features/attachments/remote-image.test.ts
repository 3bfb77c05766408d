import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { filePaths } from '@desk/core/api/attachments';
import { pathOf } from '@desk/core/api/client';
import type { Environment } from '../../config/config';
import { sanitizeMailHtml } from '../../html/sanitize-mail';
import { png } from '../../testing/files';
import { addTicket, teamDesk } from '../../testing/team';
import { addCustomerMessage, loadTicket } from '../tickets';

async function mailWithImages(settings: Environment) {
  const asked: string[] = [];
  const host = createServer(({ url = '' }, response) => {
    asked.push(url);
    response
      .writeHead(url === '/gone' ? 404 : 200, { 'content-type': 'image/png' })
      .end(url === '/page' ? '<script>' : png);
  }).listen(0, '127.0.0.1');
  await once(host, 'listening');
  onTestFinished(() => void host.close());
  const origin = `http://127.0.0.1:${(host.address() as AddressInfo).port}`;
  const team = await teamDesk(settings);
  const { id } = await addTicket(team.agent);
  const { html } = sanitizeMailHtml(
    ["/it's.png?a=1&amp;b=2", '/page', '/gone'].map((path) => `<img src="${origin}${path}">`).join(''),
  );
  await team.write(async (write) =>
    addCustomerMessage(write, await loadTicket(write, id), { id: 'mail', bodyHtml: html }, 'mail'),
  );
  const load = async (path: string) =>
    team.http.inject({
      url: pathOf(filePaths.remoteImage, { params: { id, itemId: 'mail' }, query: { url: origin + path } }),
      headers: { authorization: `Bearer ${await team.agent.token()}` },
    });
  return { asked, load };
}

it('fetches only a picture that the message names, and only when asked', async () => {
  const { asked, load } = await mailWithImages({ DESK_ALLOW_PRIVATE_HOSTS: '127.0.0.1' });
  expect(asked).toEqual([]);

  expect((await load("/it's.png?a=1&b=2")).rawPayload).toEqual(png);
  expect((await load('/page')).json()).toMatchObject({ code: 'image_unavailable' });
  expect((await load('/gone')).json()).toMatchObject({ code: 'image_unavailable' });
  expect((await load('/other.png')).json()).toMatchObject({ code: 'not_found' });
  expect(asked).toEqual(["/it's.png?a=1&b=2", '/page', '/gone']);
});

it("does not let a mail reach into the server's own network", async () => {
  const { asked, load } = await mailWithImages({});

  expect((await load('/page')).json().message).toContain('DESK_ALLOW_PRIVATE_HOSTS');
  expect(asked).toEqual([]);
});
