import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { helloSchema, liveLimits, socketPath, socketRefused, type Hello } from '@desk/core/model/live';
import { isRefusal } from '@desk/core/model/refusal';
import { second } from '@desk/core/model/time';
import type { Desk } from '../desk/desk';
import type { Authenticate, Caller } from '../http/route';
import type { Listener } from './audience';
import { gatherAudiences, type Audiences } from './audiences';

const helloWithinMs = 10 * second;
const longestHello = 2048;
// Signing out and a token's expiry announce nothing, so tokens are also checked by the clock.
const recheckMs = 3 * second;
const closeCodes = { badHello: 1008, fault: 1011 };

type Admit = (accessToken: string) => Promise<Caller>;

export async function mountSocket(
  http: FastifyInstance,
  desk: Desk,
  authenticate: Authenticate,
): Promise<void> {
  const audiences = gatherAudiences(desk);
  await http.register(websocket, {
    options: { maxPayload: longestHello },
    // A phone in a tunnel never answers a polite close, and would hold up the shutdown.
    preClose: async () => http.websocketServer.clients.forEach((socket) => socket.terminate()),
    errorHandler: (_error, socket) => socket.terminate(),
  });
  http.addHook('onClose', audiences.stop);
  http.get(socketPath, { websocket: true, config: { access: 'public' } }, (socket) => {
    const impatience = setTimeout(() => socket.terminate(), helloWithinMs);
    socket.once('close', () => clearTimeout(impatience));
    socket.once('message', (message: Buffer) => {
      clearTimeout(impatience);
      const hello = helloIn(message);
      if (hello) void keepInformed(socket, hello, audiences, (token) => authenticate(desk, token));
      else socket.close(closeCodes.badHello, 'The first message must be {"accessToken": "…"}');
    });
  });
}

async function keepInformed(
  socket: WebSocket,
  hello: Hello,
  audiences: Audiences,
  admit: Admit,
): Promise<void> {
  const check = (): Promise<Caller | void> =>
    admit(hello.accessToken).catch((error: unknown) =>
      isRefusal(error) ? socket.close(socketRefused, error.body.code) : socket.close(closeCodes.fault),
    );
  const caller = await check();
  if (!caller || socket.readyState !== socket.OPEN) return;

  const audience = audiences.of(caller.workspace.id);
  let cursor: number | undefined;
  const listener: Listener = {
    memberUid: caller.member.uid,
    recheck: async () => Boolean(await check()),
    tell(update) {
      cursor = update.cursor;
      socket.send(JSON.stringify({ ...update, paceMs: audience.paceMs }));
    },
  };
  audience.join(listener, hello.after);

  // Pings tell us that the app is there. A browser cannot see them, so it gets an empty update too.
  let answered = true;
  socket.on('pong', () => (answered = true));
  function beat(): void {
    if (!answered || cursor === undefined) return socket.terminate();
    answered = false;
    socket.ping();
    listener.tell({ cursor, changes: [] });
  }
  const timers = [setInterval(beat, liveLimits.heartbeatMs), setInterval(() => void check(), recheckMs)];
  socket.once('close', () => {
    timers.forEach(clearInterval);
    audience.leave(listener);
  });
}

function helloIn(message: Buffer): Hello | undefined {
  try {
    return helloSchema.parse(JSON.parse(message.toString()));
  } catch {
    return undefined;
  }
}
