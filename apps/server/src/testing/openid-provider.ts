import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { decodeJwt, exportJWK, generateKeyPair, SignJWT, UnsecuredJWT, type JWTPayload } from 'jose';
import Provider from 'oidc-provider';

export const openIdClient = { clientId: 'the-desk', clientSecret: 'secret-of-the-desk' };

export interface OpenIdOptions {
  callbackUrl: string;
  /** Claims by the name that is typed to sign in, which is also `sub`. */
  accounts: Record<string, Record<string, unknown>>;
  /** The issuer's path, such as Microsoft's /TENANT/v2.0. */
  path?: string;
  /** Leaves the address out of the ID token, as the standard allows. Google and Microsoft put it in. */
  thinTokens?: boolean;
}

export interface OpenIdServer {
  issuer: string;
  origin: string;
  /** Set it to spoil the ID tokens that follow. */
  fault?: { claims?: JWTPayload; signature?: 'none' | 'foreign' };
  stop(): Promise<void>;
}

const signInPage = `<!doctype html><title>Identity provider</title>
<form><label>Account <input name="account"></label><button>Continue</button></form>`;

/** oidc-provider on loopback. Its sign-in page asks only for the account's name. */
export async function startOpenIdProvider({
  callbackUrl,
  accounts,
  path = '',
  thinTokens = false,
}: OpenIdOptions): Promise<OpenIdServer> {
  const http = createServer().listen(0, '127.0.0.1');
  await once(http, 'listening');
  const origin = `http://127.0.0.1:${(http.address() as AddressInfo).port}`;
  const server: OpenIdServer = {
    origin,
    issuer: origin + path,
    async stop() {
      http.close().closeAllConnections();
      await once(http, 'close');
    },
  };
  const { privateKey } = await generateKeyPair('RS256', { extractable: true });
  const provider = new Provider(server.issuer, {
    clients: [
      {
        client_id: openIdClient.clientId,
        client_secret: openIdClient.clientSecret,
        redirect_uris: [callbackUrl],
      },
    ],
    jwks: { keys: [{ ...(await exportJWK(privateKey)), kid: 'ours' }] },
    cookies: { keys: ['for tests'] },
    claims: { email: ['email', 'email_verified', 'hd', 'xms_edov'], profile: ['tid', 'oid'] },
    conformIdTokenClaims: thinTokens,
    pkce: { required: () => true },
    features: { devInteractions: { enabled: false } },
    interactions: { url: (_context, { uid }) => `/interaction/${uid}` },
    ttl: { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 },
    findAccount: (_context, sub) => ({ accountId: sub, claims: () => ({ sub, ...accounts[sub] }) }),
  });

  provider.use(async (context, next) => {
    await next();
    const body = context.body as { id_token?: string } | undefined;
    if (!server.fault || !body?.id_token) return;
    const { claims, signature } = server.fault;
    const payload = { ...decodeJwt(body.id_token), ...claims };
    const key = signature === 'foreign' ? (await generateKeyPair('RS256')).privateKey : privateKey;
    body.id_token =
      signature === 'none'
        ? new UnsecuredJWT(payload).encode()
        : await new SignJWT(payload).setProtectedHeader({ alg: 'RS256', kid: 'ours' }).sign(key);
  });

  async function interact(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const accountId = new URL(request.url ?? '', origin).searchParams.get('account');
    if (!accountId) return void response.setHeader('content-type', 'text/html').end(signInPage);
    const grant = new provider.Grant({ accountId, clientId: openIdClient.clientId });
    grant.addOIDCScope('openid email profile');
    const result =
      accountId in accounts
        ? { login: { accountId }, consent: { grantId: await grant.save() } }
        : { error: 'access_denied' };
    await provider.interactionFinished(request, response, result);
  }

  const handle = provider.callback();
  http.on('request', (request, response) => {
    const { url = '' } = request;
    if (url.startsWith('/interaction/')) return void interact(request, response);
    if (!url.startsWith(`${path}/`)) return void response.writeHead(404).end();
    // Google and Microsoft offer an account chooser. Here the one page serves as that too.
    const asked = url.replace('prompt=select_account', 'prompt=login');
    void handle(Object.assign(request, { originalUrl: asked, url: asked.slice(path.length) }), response);
  });
  return server;
}
