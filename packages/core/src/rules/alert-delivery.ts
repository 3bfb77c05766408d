import { alertTitles, type Alert } from '../model/alert';
import type { AlertDelivery, DeliveryStep, Push, PushState } from '../model/push';

const pushResults: Record<PushState, [DeliveryStep['result'], string]> = {
  waiting: ['waiting', 'Waiting to be sent.'],
  retrying: ['waiting', 'Not sent yet, and will be tried again.'],
  accepted: ['passed', 'The push service accepted it.'],
  confirmed: ['passed', 'The push service handed it to Apple or Google.'],
  refused: ['failed', 'Refused.'],
  gone: ['failed', 'The device was removed. Open the app on it to register it again.'],
  dropped: ['stopped', 'Not sent.'],
};

/** What became of an alert, step by step, ending where it stopped. */
export function explainAlert(alert: Alert, pushes: Push[], workspacePushes: boolean): AlertDelivery {
  const steps = [step('Server', 'passed', 'Stored in your Alerts list.'), preferenceStep(alert)];
  if (alert.notice === 'muted') return { outcome: 'muted', steps };
  if (alert.notice === 'sample') return { outcome: 'not_sent', steps };
  if (pushes.length > 0) return { outcome: outcomeOf(pushes), steps: [...steps, ...pushes.map(pushStep)] };
  const why = workspacePushes
    ? 'None of your devices was registered for push.'
    : 'An administrator has not turned push on.';
  const noDevice = step('Push', 'stopped', `${why} Notifications come only while the app is open.`);
  return { outcome: 'no_device', steps: [...steps, noDevice] };
}

export function pushStep({ deviceName, state, reason }: Push): DeliveryStep {
  const [result, text] = pushResults[state];
  return step(`Push to ${deviceName}`, result, reason ? `${text} ${reason}` : text);
}

function preferenceStep({ notice, kind }: Alert): DeliveryStep {
  if (notice === 'sample') return step('Sample data', 'stopped', 'Sample tickets cause no notification.');
  if (notice === 'muted') return step('Preferences', 'stopped', `“${alertTitles[kind]}” was turned off.`);
  const text =
    notice === 'silent' ? 'It came in your quiet hours, so it makes no sound.' : 'Allowed, with sound.';
  return step('Preferences', 'passed', text);
}

function outcomeOf(pushes: Push[]): AlertDelivery['outcome'] {
  const having = (result: DeliveryStep['result']): Push[] =>
    pushes.filter(({ state }) => pushResults[state][0] === result);
  if (having('passed').some(({ silent }) => !silent)) return 'pushed';
  if (having('passed').length > 0) return 'quiet_hours';
  if (having('waiting').length > 0) return 'waiting';
  return having('failed').length > 0 ? 'refused' : 'not_sent';
}

function step(name: string, result: DeliveryStep['result'], text: string): DeliveryStep {
  return { name, result, text };
}
