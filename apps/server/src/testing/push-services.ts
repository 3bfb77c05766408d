import {
  createDecipheriv,
  createECDH,
  createPublicKey,
  hkdfSync,
  randomBytes,
  randomUUID,
  verify,
  type ECDH,
} from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import type { ExpoPushMessage } from 'expo-server-sdk';
import type { PushDevice, PushMessage } from '@desk/core/model/push';

// Stand-ins on loopback, written from Expo's guide and from RFCs 8030, 8291 and 8292.

type Answer = [status: number, json?: unknown];

interface Service {
  url: string;
  /** How the next requests end instead: with a status, a cut connection, or never. */
  failures: (number | 'cut' | 'hang')[];
  requests: number;
  close(this: void): void;
}

async function serve(answer: (request: IncomingMessage, body: Buffer) => Answer): Promise<Service> {
  const server = createServer((request, response) => {
    void buffer(request).then((body) => {
      service.requests += 1;
      const failure = service.failures.shift();
      if (failure === 'cut') response.destroy();
      if (typeof failure === 'string') return;
      const [status, json] = failure ? [failure] : answer(request, body);
      response.writeHead(status).end(JSON.stringify(json));
    });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const service: Service = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    failures: [],
    requests: 0,
    close: () => server.close().closeAllConnections(),
  };
  return service;
}

export interface ExpoStandIn extends Service {
  accepted: (ExpoPushMessage & { to: string })[];
  /** Error codes by token. A receipt of `later` is not ready yet. */
  ticketErrors: Record<string, string>;
  receiptErrors: Record<string, string>;
  accessToken?: string;
}

/** A token's project is what precedes a slash in it. */
export async function expoStandIn(): Promise<ExpoStandIn> {
  const tokensByReceipt = new Map<string, string>();
  const refusal = (status: number, code: string): Answer => [status, { errors: [{ code, message: code }] }];
  const failure = (to: string, error: string): object => ({
    status: 'error',
    message: `"${to}" could not be reached`,
    details: { error, expoPushToken: to },
  });

  function send(messages: ExpoStandIn['accepted']): Answer {
    if (messages.length > 100) return refusal(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    if (new Set(messages.map(({ to }) => /\[(.*)\//.exec(to)?.[1])).size > 1)
      return refusal(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS');
    const data = messages.map((message) => {
      const error = JSON.stringify(message).length > 4096 ? 'MessageTooBig' : expo.ticketErrors[message.to];
      if (error) return failure(message.to, error);
      const id = randomUUID();
      expo.accepted.push(message);
      tokensByReceipt.set(id, message.to);
      return { status: 'ok', id };
    });
    return [200, { data }];
  }

  function receipts({ ids }: { ids: string[] }): Answer {
    const ready = ids.flatMap((id): [string, object][] => {
      const to = tokensByReceipt.get(id) ?? '';
      const error = expo.receiptErrors[to];
      return error === 'later' ? [] : [[id, error ? failure(to, error) : { status: 'ok' }]];
    });
    return [200, { data: Object.fromEntries(ready) }];
  }

  const service = await serve(({ url, headers }, body) => {
    if (expo.accessToken && headers.authorization !== `Bearer ${expo.accessToken}`)
      return refusal(401, 'UNAUTHORIZED');
    const json = JSON.parse(
      String(headers['content-encoding'] === 'gzip' ? gunzipSync(body) : body),
    ) as never;
    if (url === '/--/api/v2/push/send') return send(json);
    return url === '/--/api/v2/push/getReceipts' ? receipts(json) : [404];
  });
  const expo: ExpoStandIn = Object.assign(service, { accepted: [], ticketErrors: {}, receiptErrors: {} });
  return expo;
}

export interface WebPushStandIn extends Service {
  /** As the browser reads them, after decrypting. */
  accepted: { message: Omit<PushMessage, 'to'>; headers: IncomingHttpHeaders; subject: string }[];
  subscribe(serverKey: string): PushDevice & { channel: 'web' };
}

export async function webPushStandIn(): Promise<WebPushStandIn> {
  const browsers = new Map<string | undefined, { pair: ECDH; auth: Buffer; serverKey: string }>();
  const service = await serve(({ url, headers }, body) => {
    const browser = browsers.get(url);
    if (!browser) return [404];
    if (!headers.ttl || headers['content-encoding'] !== 'aes128gcm') return [400];
    if (!/^[\w-]{0,32}$/.test(String(headers.topic ?? ''))) return [400];
    if (body.length > 4096) return [413];
    const subject = vapidSubject(headers.authorization ?? '', browser.serverKey, service.url);
    if (!subject || subject.includes('localhost')) return [403];
    web.accepted.push({ message: JSON.parse(decrypt(body, browser)) as PushMessage, headers, subject });
    return [201];
  });
  const web: WebPushStandIn = Object.assign(service, {
    accepted: [],
    subscribe(serverKey: string) {
      const [path, pair, auth] = [`/${randomUUID()}`, createECDH('prime256v1'), randomBytes(16)];
      const keys = { p256dh: pair.generateKeys('base64url'), auth: auth.toString('base64url') };
      browsers.set(path, { pair, auth, serverKey });
      return { channel: 'web' as const, endpoint: service.url + path, keys };
    },
  });
  return web;
}

function vapidSubject(authorization: string, serverKey: string, origin: string): string | undefined {
  const [, head = '', claims = '', signature = '', given] =
    /^vapid t=([\w-]+)\.([\w-]+)\.([\w-]+), ?k=([\w-]+)$/.exec(authorization) ?? [];
  if (given !== serverKey) return undefined;
  const [x, y] = [1, 33].map((at) => Buffer.from(serverKey, 'base64url').toString('base64url', at, at + 32));
  const key = createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
  const signed = verify(
    'sha256',
    Buffer.from(`${head}.${claims}`),
    { key, dsaEncoding: 'ieee-p1363' },
    Buffer.from(signature, 'base64url'),
  );
  const { aud, exp, sub } = JSON.parse(Buffer.from(claims, 'base64url').toString()) as Record<string, string>;
  const secondsLeft = Number(exp) - Date.now() / 1000;
  return signed && aud === origin && secondsLeft > 0 && secondsLeft <= 86_400 ? sub : undefined;
}

function decrypt(body: Buffer, { pair, auth }: { pair: ECDH; auth: Buffer }): string {
  const [salt, senderKey, record] = [body.subarray(0, 16), body.subarray(21, 86), body.subarray(86)];
  const info = Buffer.concat([Buffer.from('WebPush: info\0'), pair.getPublicKey(), senderKey]);
  const secret = Buffer.from(hkdfSync('sha256', pair.computeSecret(senderKey), auth, info, 32));
  const derive = (name: string, length: number): Buffer =>
    Buffer.from(hkdfSync('sha256', secret, salt, `Content-Encoding: ${name}\0`, length));
  const cipher = createDecipheriv('aes-128-gcm', derive('aes128gcm', 16), derive('nonce', 12));
  cipher.setAuthTag(record.subarray(-16));
  const padded = Buffer.concat([cipher.update(record.subarray(0, -16)), cipher.final()]);
  return padded.subarray(0, padded.lastIndexOf(2)).toString();
}
