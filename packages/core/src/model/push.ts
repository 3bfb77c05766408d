import { z } from 'zod';
import { emailField, requiredText } from './fields';
import type { Reason } from './refusal';
import { day, second } from './time';

export const pushLimits = {
  address: 2000,
  accessToken: 500,
  /** A push that could not be delivered in this time is no longer news. */
  freshMs: day,
  answerMs: 10 * second,
  attempts: 10,
};

/** Android ties sound to a channel, so the sender picks one of two that the app creates. */
export const androidChannels = { audible: 'alerts', silent: 'alerts-quiet' };

export const remoteChannels = ['expo', 'web'] as const;
export type RemoteChannel = (typeof remoteChannels)[number];

export const pushDataSchema = z.object({
  alertId: z.string(),
  kind: z.string(),
  ticketId: z.string().nullable(),
  recipientUid: z.string(),
  silent: z.boolean(),
});
export type PushData = z.infer<typeof pushDataSchema>;

export interface PushMessage {
  /** An Expo token, a Web Push endpoint, or for the local channel the member's uid. */
  to: string;
  title: string;
  body: string;
  data: PushData;
  /** How many alerts are unread. */
  badge: number;
}

export type SendResult =
  { state: 'accepted'; receiptId?: string } | { state: 'retrying' | 'refused' | 'gone'; reason: string };

/**
 * A way for an alert to become a notification. The local channel lives wholly in the app. Expo push and
 * Web Push have two ends: the app registers and receives, and the server sends.
 */
export interface PushChannel<Message extends PushMessage = PushMessage> {
  /** Readies this device. Gives what the server needs in order to reach it, if the server is to. */
  register(): Promise<PushDevice | null>;
  /** Hears of each notification that reaches the running app. Returns how to stop. */
  onReceive(listener: (data: PushData) => void): () => void;
  /** One result for each message, in order. */
  send(messages: Message[]): Promise<SendResult[]>;
}

/** Plain HTTP only where it never leaves the machine. */
function serviceAddress(label: string): z.ZodString {
  return requiredText(label, pushLimits.address).refine(
    (address) =>
      /^(https:\/\/|http:\/\/(127\.0\.0\.1|localhost)[:/])[^@]*$/.test(address) &&
      z.url().safeParse(address).success,
    `${label} must start with https://`,
  );
}

export const browserKeysSchema = z.object({
  p256dh: z.string().regex(/^B[\w-]{86}=?$/, 'Key p256dh must be 65 bytes in base64url'),
  auth: z.string().regex(/^[\w-]{22}(==)?$/, 'Key auth must be 16 bytes in base64url'),
});
export type BrowserKeys = z.infer<typeof browserKeysSchema>;

export const pushDeviceSchema = z.discriminatedUnion('channel', [
  z.object({
    channel: z.literal('expo'),
    token: z.string().regex(/^Expo(nent)?PushToken\[[!-Z^-~]{1,200}\]$/, 'Token is not an Expo push token'),
  }),
  z.object({
    channel: z.literal('web'),
    endpoint: serviceAddress('Endpoint'),
    keys: browserKeysSchema,
  }),
]);
export type PushDevice = z.infer<typeof pushDeviceSchema>;

export const pushOfferSchema = z.object({
  expo: z.boolean(),
  webPushKey: z.string().nullable().describe('The VAPID public key, or null while Web Push is off'),
});
export type PushOffer = z.infer<typeof pushOfferSchema>;

export const expoAddress = 'https://exp.host';

export const pushSettingsSchema = z.object({
  previews: z.boolean().describe("Whether a push carries the alert's text, with its subject and names"),
  expo: z.object({ url: z.string(), hasAccessToken: z.boolean() }).nullable(),
  web: z.object({ contactEmail: z.string() }).nullable(),
});
export type PushSettings = z.infer<typeof pushSettingsSchema>;

export const expoSettingsSchema = z.object({
  url: serviceAddress('Address').refine(
    (url) => /^\w+:\/\/[^/?#]+\/?$/.test(url),
    'Address must have no path',
  ),
  accessToken: requiredText('Access token', pushLimits.accessToken)
    .regex(/^[!-~]+$/, 'Access token can have only letters, digits and punctuation')
    .nullable()
    .optional()
    .describe('Left out, the stored one stays for as long as the address does'),
});

export const webSettingsSchema = z.object({ contactEmail: emailField });

export const pushSettingsChangesSchema = z
  .object({
    previews: z.boolean(),
    expo: expoSettingsSchema.nullable(),
    web: webSettingsSchema.nullable(),
  })
  .partial();
export type PushSettingsChanges = z.infer<typeof pushSettingsChangesSchema>;

/** `confirmed`: Apple or Google took it from Expo. `gone`: the device no longer exists. `dropped`: not sent after all. */
const pushStates = ['waiting', 'retrying', 'accepted', 'confirmed', 'refused', 'gone', 'dropped'] as const;
export type PushState = (typeof pushStates)[number];

/** One alert on its way to one device. */
export const pushSchema = z.object({
  id: z.string(),
  recipientUid: z.string(),
  deviceName: z.string(),
  channel: z.enum(remoteChannels),
  state: z.enum(pushStates),
  silent: z.boolean(),
  reason: z.string().nullable(),
  updatedAt: z.string(),
});
export type Push = z.infer<typeof pushSchema>;

const deliveryStepSchema = z.object({
  name: z.string(),
  result: z.enum(['passed', 'waiting', 'stopped', 'failed']).describe('Stopped on purpose, or failed'),
  text: z.string(),
});
export type DeliveryStep = z.infer<typeof deliveryStepSchema>;

export const alertDeliverySchema = z.object({
  outcome: z.enum(['pushed', 'quiet_hours', 'waiting', 'refused', 'no_device', 'muted', 'not_sent']),
  steps: z.array(deliveryStepSchema),
});
export type AlertDelivery = z.infer<typeof alertDeliverySchema>;

export const pushRefusals = {
  channelOff: {
    status: 409,
    code: 'push_off',
    message: 'An administrator has not turned this kind of push on',
  },
} satisfies Record<string, Reason>;
