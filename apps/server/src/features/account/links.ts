import { randomBytes } from 'node:crypto';
import { later } from '@desk/core/model/time';
import { digestOf } from '../../config/secrets';
import type { Read } from '../../desk/desk';

export interface NewLink {
  link: string;
  /** All that is stored, so a copy of the database holds no working link. */
  tokenHash: string;
  expiresAt: string;
}

/** The address comes from the configuration and never from a request, whose Host header anyone can set. */
export function newLink({ config, now }: Read, path: string, lifeMs: number): NewLink {
  // In hex, because mail programs leave a final "-" or "_" out of a link.
  const token = randomBytes(24).toString('hex');
  return {
    link: `${config.url}/${path}?token=${token}`,
    tokenHash: digestOf(token),
    expiresAt: later(now, lifeMs),
  };
}
