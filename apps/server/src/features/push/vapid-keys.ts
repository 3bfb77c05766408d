import { createECDH } from 'node:crypto';
import type { Keys } from '../../config/keys';

/** Browsers' subscriptions are tied to this pair. Derived from the desk's secret, it outlives restarts and restores. */
export function vapidKeys(keys: Keys): { publicKey: string; privateKey: string } {
  const privateKey = keys.derive('web push');
  const pair = createECDH('prime256v1');
  pair.setPrivateKey(privateKey);
  return { publicKey: pair.getPublicKey('base64url'), privateKey: privateKey.toString('base64url') };
}
