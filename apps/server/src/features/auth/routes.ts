import type { CookieSerializeOptions } from '@fastify/cookie';
import { authEndpoints } from '@desk/core/api/auth';
import { isChallenge, sessionLimits, type Admission } from '@desk/core/model/session';
import { second } from '@desk/core/model/time';
import type { Config } from '../../config/config';
import { requireOwnOrigin } from '../../http/guards';
import { serve, type PublicCall, type Route } from '../../http/route';
import { signInWithPassword, type Origin } from './admit';
import { deviceNameFrom, listDevices, signOutDevice, signOutOtherDevices } from './devices';
import { refreshSession, signOut } from './sessions';

export const authRoutes: Route[] = serve(authEndpoints, {
  signInWithPassword: async (call) =>
    handOver(call, await signInWithPassword(call.desk, call.body, originOf(call, call.body.device))),
  refresh: async (call) =>
    handOver(call, await refreshSession(call.desk, call.body?.refreshToken ?? cookieOf(call))),
  async signOut(call) {
    await signOut(call.desk, call.body?.refreshToken ?? cookieOf(call));
    const { name, options } = sessionCookie(call.desk.config);
    call.reply.clearCookie(name, options);
    return {};
  },
  getViewer: ({ caller }) => caller,
  listDevices: ({ read, caller, query }) => listDevices(read, caller, query),
  async signOutDevice({ write, caller, params }) {
    await write((it) => signOutDevice(it, caller, params.id));
    return {};
  },
  async signOutOtherDevices({ write, caller }) {
    await write((it) => signOutOtherDevices(it, caller));
    return {};
  },
});

export function originOf({ request }: PublicCall, device?: string): Origin {
  return { name: device ?? deviceNameFrom(request.headers['user-agent']), address: request.ip };
}

/** Moves a web client's refresh token into a cookie, so that its scripts never see it. */
export function handOver<Answer extends Admission>(
  { desk, request, reply }: PublicCall,
  answer: Answer,
): Answer {
  if (isChallenge(answer) || answer.client !== 'web' || !answer.refreshToken) return answer;
  requireOwnOrigin(request, desk.config);
  const { name, options } = sessionCookie(desk.config);
  reply.setCookie(name, answer.refreshToken, { ...options, maxAge: sessionLimits.idleMs / second });
  return { ...answer, refreshToken: undefined };
}

function cookieOf({ desk, request }: PublicCall): string | undefined {
  requireOwnOrigin(request, desk.config);
  return request.cookies[sessionCookie(desk.config).name];
}

// Over plain HTTP a browser drops a cookie that is Secure or has the __Host- prefix.
function sessionCookie({ url }: Config): { name: string; options: CookieSerializeOptions } {
  const secure = url.startsWith('https:');
  return {
    name: secure ? '__Host-desk-session' : 'desk-session',
    options: { httpOnly: true, sameSite: 'strict', path: '/', secure },
  };
}
