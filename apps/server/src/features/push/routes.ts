import { pushEndpoints } from '@desk/core/api/push';
import { serve, type Route } from '../../http/route';
import { raiseTestAlert } from '../alerts';
import { forgetDevice, registerDevice } from './devices';
import { deliveryOf, listFailures } from './pushes';
import { changePushSettings, loadPushSettings, pushOffer } from './settings';

export const pushRoutes: Route[] = serve(pushEndpoints, {
  getPushOffer: ({ read }) => pushOffer(read),
  registerPushDevice: ({ write, caller, body }) =>
    write((it) => registerDevice(it, caller, body)).then(() => ({})),
  forgetPushDevice: ({ write, caller }) => write((it) => forgetDevice(it, caller.sessionId)).then(() => ({})),
  sendTestAlert: ({ write }) => write(raiseTestAlert),
  explainAlert: ({ read, caller, params }) => deliveryOf(read, caller.member.uid, params.id),
  getPushSettings: ({ read }) => loadPushSettings(read),
  changePushSettings: ({ write, body }) => write((it) => changePushSettings(it, body)),
  listPushFailures: ({ read, query }) => listFailures(read, query),
});
