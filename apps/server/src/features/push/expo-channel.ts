import { isIP } from 'node:net';
import type { Expo, ExpoPushMessage, ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';
import { z } from 'zod';
import { androidChannels, pushLimits, type PushMessage, type SendResult } from '@desk/core/model/push';
import { second } from '@desk/core/model/time';
import type { Config } from '../../config/config';
import { allowedAddress } from '../../net';
import { resultOfSilence, resultOfStatus, type Sender } from './sender';
import type { ExpoService } from './settings';

const messagesPerRequest = 100;
const requestError = z.object({ statusCode: z.number(), code: z.string().optional() });

const advice: Record<string, string> = {
  UNAUTHORIZED: "The Expo project's access token is missing or wrong.",
  InvalidCredentials: "The Expo project's Apple or Google credentials are missing or revoked.",
  MismatchSenderId: "The app was built for another Firebase project than the one in Expo's credentials.",
  MessageTooBig: 'The notification was larger than 4,096 bytes.',
};

export function expoChannel(config: Config, service: ExpoService): Sender {
  async function sendTogether(messages: PushMessage[]): Promise<SendResult[]> {
    try {
      const send = (expo: Expo): Promise<ExpoPushTicket[]> =>
        expo.sendPushNotificationsAsync(messages.map(expoMessage));
      return (await withExpo(config, service, send)).map(resultOf);
    } catch (error) {
      const { data: answer } = requestError.safeParse(error);
      // One member with another build of the app must not cost everyone else their push.
      if (answer?.code === 'PUSH_TOO_MANY_EXPERIENCE_IDS' && messages.length > 1) return sendIn(1, messages);
      const result = answer
        ? resultOfStatus(answer.statusCode, reasonFor(answer.code ?? String(answer.statusCode)))
        : resultOfSilence(error);
      return messages.map(() => result);
    }
  }
  async function sendIn(size: number, messages: PushMessage[]): Promise<SendResult[]> {
    const results: SendResult[] = [];
    while (results.length < messages.length)
      results.push(...(await sendTogether(messages.slice(results.length, results.length + size))));
    return results;
  }
  return { send: (messages) => sendIn(messagesPerRequest, messages) };
}

export function expoReceipts(
  config: Config,
  service: ExpoService,
  receiptIds: string[],
): Promise<Map<string, SendResult>> {
  return withExpo(config, service, async (expo) => {
    const results = new Map<string, SendResult>();
    for (const ids of expo.chunkPushNotificationReceiptIds(receiptIds)) {
      const receipts = await expo.getPushNotificationReceiptsAsync(ids);
      for (const [id, receipt] of Object.entries(receipts)) results.set(id, resultOf(receipt));
    }
    return results;
  });
}

function expoMessage({ to, title, body, data, badge }: PushMessage): ExpoPushMessage {
  return {
    to,
    title,
    body,
    data,
    badge,
    ...(data.silent
      ? { channelId: androidChannels.silent }
      : { channelId: androidChannels.audible, sound: 'default' }),
    priority: 'high',
    ttl: pushLimits.freshMs / second,
    // A repeat, ours or Expo's, replaces the first: one name does that on iOS, the other on Android.
    collapseId: data.alertId,
    tag: data.alertId,
  };
}

function resultOf(answer: ExpoPushTicket | ExpoPushReceipt): SendResult {
  if (answer.status === 'ok') return { state: 'accepted', receiptId: 'id' in answer ? answer.id : undefined };
  // Expo's own sentence quotes the device's token, so only the code is kept.
  const code = answer.details?.error ?? 'an error without a code';
  const state =
    code === 'DeviceNotRegistered' ? 'gone' : code === 'MessageRateExceeded' ? 'retrying' : 'refused';
  return { state, reason: reasonFor(code) };
}

function reasonFor(code: string): string {
  return `Expo answered ${code}. ${advice[code] ?? ''}`.trim();
}

// The SDK has no deadline and no setting for its address, so the connection that it is given sees to both.
async function withExpo<Result>(
  config: Config,
  { url, accessToken }: ExpoService,
  work: (expo: Expo) => Promise<Result>,
): Promise<Result> {
  const [{ Expo }, { default: undici }] = await Promise.all([import('expo-server-sdk'), import('undici')]);
  const address = await allowedAddress(config, new URL(url).hostname);
  const agent = new undici.Agent({
    maxResponseSize: 1024 * 1024,
    connect: {
      autoSelectFamily: true,
      lookup: (_host, _options, answer) =>
        process.nextTick(answer, null, [{ address, family: isIP(address) }]),
    },
  });
  const httpAgent = agent.compose((send) => (request, handler) => send({ ...request, origin: url }, handler));
  const deadline = setTimeout(() => void agent.destroy(new Error('timed out')), pushLimits.answerMs);
  try {
    return await work(new Expo({ accessToken, httpAgent }));
  } finally {
    clearTimeout(deadline);
    await agent.destroy();
  }
}
