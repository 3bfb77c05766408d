import type { Answer, Endpoint, Input } from '@desk/core/api/endpoint';
import type { LocalFile } from '@desk/core/model/attachment';
import { second } from '@desk/core/model/time';
import type { Outgoing } from '../drafts/format';
import type { UnsentStore } from '../drafts/unsent-store';

export const outboxLimits = {
  attempts: 3,
  firstRetryMs: 2 * second,
  /** How long to wait when the server is away or asks for patience. */
  pauseMs: 5 * second,
  /** A tab's hold on a row lapses after this, so a closed tab blocks nothing for long. */
  holdMs: 4 * second,
};

export type OutboxNews = 'sent' | 'held' | 'failed' | 'takenBack' | 'merged' | 'tooLate';

/** All that the outbox needs from the app around it. */
export interface OutboxWorld {
  store: UnsentStore;
  call<E extends Endpoint>(endpoint: E, input: Input<E>): Promise<Answer<E>>;
  /** Must bear a repeat. */
  upload(file: LocalFile): Promise<void>;
  isOnline(): boolean;
  tell(news: OutboxNews, row: Outgoing): void;
  newId(): string;
  now(): number;
  /** Runs `work` after a delay, and returns how to cancel it. */
  after(milliseconds: number, work: () => void): () => void;
}
