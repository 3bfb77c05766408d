import { alertSchema } from '../model/alert';
import { idParams } from '../model/fields';
import { pageOf, pageQuery } from '../model/page';
import {
  alertDeliverySchema,
  pushDeviceSchema,
  pushOfferSchema,
  pushSchema,
  pushSettingsChangesSchema,
  pushSettingsSchema,
} from '../model/push';
import { gates } from '../rules/permissions';
import { done, type Endpoints } from './endpoint';

export const pushEndpoints = {
  getPushOffer: {
    method: 'GET',
    path: '/api/push',
    summary: 'The kinds of push that a device can register for',
    access: gates.anyMember,
    response: pushOfferSchema,
  },
  registerPushDevice: {
    method: 'PUT',
    path: '/api/push/device',
    summary: 'Push to this device for as long as its session lasts',
    access: gates.anyMember,
    body: pushDeviceSchema,
    response: done,
  },
  forgetPushDevice: {
    method: 'DELETE',
    path: '/api/push/device',
    summary: 'Stop pushing to this device',
    access: gates.anyMember,
    response: done,
  },
  sendTestAlert: {
    method: 'POST',
    path: '/api/alerts/test',
    summary: 'Send oneself an alert that takes the way of any other',
    access: gates.anyMember,
    response: alertSchema,
    status: 201,
  },
  explainAlert: {
    method: 'GET',
    path: '/api/alerts/:id/delivery',
    summary: "What became of one of one's alerts",
    access: gates.anyMember,
    params: idParams,
    response: alertDeliverySchema,
  },
  getPushSettings: {
    method: 'GET',
    path: '/api/push-settings',
    summary: "The workspace's push settings",
    access: gates.administer,
    response: pushSettingsSchema,
  },
  changePushSettings: {
    method: 'PATCH',
    path: '/api/push-settings',
    summary: 'Turn Expo push, Web Push or previews on or off',
    access: gates.administer,
    body: pushSettingsChangesSchema,
    response: pushSettingsSchema,
  },
  listPushFailures: {
    method: 'GET',
    path: '/api/push-failures',
    summary: 'Pushes that were refused or are being retried, newest first',
    access: gates.administer,
    query: pageQuery,
    response: pageOf(pushSchema),
  },
} satisfies Endpoints;
