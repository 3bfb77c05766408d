import proxy from '@fastify/http-proxy';
import concurrently from 'concurrently';
import Fastify from 'fastify';
import { serverRoutes } from '../apps/mobile/src/platform/worker-scope';
import { expoSettings } from './expo';

// One address in front of both, so that the session's cookie works as it does in production.
const port = Number(process.env.DESK_PORT ?? 4000);
const [serverPort, bundlerPort] = [port + 1, port + 2];

const front = Fastify();
const forward = (prefix: string, to: number): unknown =>
  front.register(proxy, {
    upstream: `http://localhost:${to}`,
    prefix,
    rewritePrefix: prefix,
    websocket: true,
  });
for (const path of serverRoutes) await forward(path, serverPort);
await forward('/', bundlerPort);
await front.listen({ port, host: 'localhost' });

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'tsx watch --clear-screen=false apps/server/src/cli/main.ts serve',
      env: { DESK_HOST: 'localhost', DESK_PORT: serverPort, DESK_URL: `http://localhost:${port}` },
    },
    { name: 'app', command: `expo start apps/mobile --port ${bundlerPort}`, env: expoSettings },
  ],
  { killOthersOn: ['success', 'failure'] },
);
// Each part has already printed why it ended.
await result.catch(() => (process.exitCode = 1));
await front.close();
