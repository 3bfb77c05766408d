import { pushEndpoints } from '@desk/core/api/push';
import type { Alert } from '@desk/core/model/alert';
import type { DeliveryStep, PushOffer } from '@desk/core/model/push';
import { second } from '@desk/core/model/time';
import { call } from '../../data/call';
import { change } from '../../data/change';
import { localChannel, localMessageOf, remoteChannel } from './channels';
import { permissionTexts } from './permission-banner';
import { alertTopics } from './queries';
import { askPermission, chooseChannel, useThisDevice, type ThisDevice } from './this-device';

/** The steps that only the device can see. The server's own come between `before` and `arrival`. */
export interface TestRun {
  before: DeliveryStep[];
  alertId?: string;
  arrival?: DeliveryStep;
  finished?: boolean;
}

const patienceMs = 30 * second;

export async function runTestAlert(report: (run: TestRun) => void): Promise<void> {
  let run: TestRun = { before: [] };
  const note = (changes: Partial<TestRun>): void => report((run = { ...run, ...changes }));
  note({
    before: [{ name: 'Permission', result: 'waiting', text: 'Allow notifications if you are asked.' }],
  });
  await askPermission();
  try {
    const offer = await call(pushEndpoints.getPushOffer, {});
    await chooseChannel(offer);
    const device = useThisDevice.getState();
    note({ before: deviceSteps(device) });
    const pushed = device.channel === 'remote' ? arrivalOfPush(offer) : undefined;
    const alert = await change(pushEndpoints.sendTestAlert, {}, alertTopics);
    note({ alertId: alert.id });
    if (device.permission !== 'granted') return;
    note({ arrival: arrival('waiting', 'Waiting for it to arrive.') });
    note({ arrival: await (pushed ?? arrivalOfLocal(alert)) });
  } catch (error) {
    note({ arrival: { name: 'Server', result: 'failed', text: (error as Error).message } });
  } finally {
    note({ finished: true });
  }
}

function deviceSteps({ permission = 'undecided', channel, problem }: ThisDevice): DeliveryStep[] {
  const text =
    permission === 'undecided' ? 'Notifications have not been allowed yet.' : permissionTexts[permission];
  const steps: DeliveryStep[] = [
    { name: 'Permission', result: permission === 'granted' ? 'passed' : 'failed', text },
  ];
  if (problem) steps.push({ name: 'Registration', result: 'failed', text: problem });
  else if (channel === 'remote')
    steps.push({ name: 'Registration', result: 'passed', text: 'This device is registered for push.' });
  return steps;
}

// It listens from before the alert is sent, because the push can outrun the server's answer.
function arrivalOfPush(offer: PushOffer): Promise<DeliveryStep> {
  return new Promise((resolve) => {
    const end = (step: DeliveryStep): void => {
      clearTimeout(timer);
      stopListening();
      resolve(step);
    };
    const late = `Nothing came in ${patienceMs / second} seconds. Check this device's connection and battery saving.`;
    const timer = setTimeout(() => end(arrival('failed', late)), patienceMs);
    const stopListening = remoteChannel(offer).onReceive(({ kind }) => {
      if (kind === 'test') end(arrival('passed', 'The push reached this device.'));
    });
  });
}

async function arrivalOfLocal(alert: Alert): Promise<DeliveryStep> {
  const [result] = await localChannel.send([localMessageOf(alert, 0)]);
  if (result && result.state !== 'accepted') return arrival('failed', result.reason);
  return arrival('passed', 'The app showed it. If you saw nothing, check Do Not Disturb.');
}

function arrival(result: DeliveryStep['result'], text: string): DeliveryStep {
  return { name: 'This device', result, text };
}
