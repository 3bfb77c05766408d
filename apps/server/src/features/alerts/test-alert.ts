import { systemActor } from '@desk/core/model/actor';
import { alertLimits, type Alert } from '@desk/core/model/alert';
import { found, Refusal, refusals } from '@desk/core/model/refusal';
import type { Write } from '../../desk/desk';
import { countAgainst } from '../../desk/throttle';
import { raiseAlert } from './raise-alert';

export async function raiseTestAlert(write: Write): Promise<Alert> {
  const uid = write.actor.id;
  if (!(await countAgainst(write, { name: `test alerts ${uid}`, ...alertLimits.tests })))
    throw new Refusal(refusals.tooFast);
  // The desk sends it, because nobody is alerted about their own action.
  const [alert] = await raiseAlert(
    { ...write, actor: systemActor() },
    { kind: 'test', recipientUids: [uid], text: 'This is how an alert reaches you' },
  );
  return found(alert);
}
