import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { allowedAddress, guardedFetch } from '.';

async function ownServer() {
  const seen = [];
  const server = createServer((request, response) => {
    seen.push(`${request.headers.host}${request.url}`);
    if (request.url === '/hop') response.writeHead(302, { location: `http://127.0.0.1:${port}/inside` });
    response.end('hello');
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  onTestFinished(() => void server.close().closeAllConnections());
  return { port, seen };
}

it('refuses a private host however it is written, and names the setting', async () => {
  const { port, seen } = await ownServer();
  const send = guardedFetch({ allowedPrivateHosts: [] });
  for (const host of ['127.0.0.1', 'localhost', '127.1', '2130706433', '[::ffff:127.0.0.1]']) {
    await expect(send(`http://${host}:${port}/`)).rejects.toThrow(/DESK_ALLOW_PRIVATE_HOSTS/);
  }
  await expect(allowedAddress({ allowedPrivateHosts: [] }, 'localhost')).rejects.toMatchObject({
    body: { code: 'private_host' },
  });
  expect(seen).toEqual([]);
});

it('connects to a listed host under its own name', async () => {
  const { port, seen } = await ownServer();
  const rules = { allowedPrivateHosts: ['localhost'] };
  expect(await (await guardedFetch(rules)(`http://localhost:${port}/`)).text()).toBe('hello');
  expect(seen).toEqual([`localhost:${port}/`]);
  expect(await allowedAddress(rules, 'localhost')).toBe('127.0.0.1');
});

it('checks where a redirect leads', async () => {
  const { port, seen } = await ownServer();
  const send = guardedFetch({ allowedPrivateHosts: ['localhost'] });
  await expect(send(`http://localhost:${port}/hop`)).rejects.toThrow(/127.0.0.1 is on a private network/);
  expect(seen).toEqual([`localhost:${port}/hop`]);
});
