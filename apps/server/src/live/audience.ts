import { setTimeout as sleep } from 'node:timers/promises';
import { liveLimits, type Update } from '@desk/core/model/live';
import type { Desk } from '../desk/desk';
import { changesAfter, updateFor, updatesFrom } from './change-log';

export interface Listener {
  memberUid: string;
  tell(update: Update): void;
  /** Resolves to false, having closed the connection, when the member may no longer listen. */
  recheck(): Promise<boolean>;
}

// These may have taken someone's access away, so their listeners are checked before they hear more.
const accessTopics = ['members', 'workspace', 'sessions'];

// Telling a listener takes time, so a very large audience hears of many commits at once.
const rest = { aboveListeners: 200, msPerListener: 0.8 };

/** Those who listen to one workspace. All that they hear comes from its change log, in order. */
export class Audience {
  private readonly listeners = new Set<Listener>();
  private cursor: number | undefined;
  private turn: Promise<void> = Promise.resolve();
  private readIsWaiting = false;
  private restsUntil = 0;

  constructor(
    private readonly desk: Desk,
    private readonly workspaceId: string,
  ) {}

  get paceMs(): number {
    return this.listeners.size * liveLimits.paceMsPerApp;
  }

  /** First tells the listener what it has missed. */
  join(listener: Listener, after: number | undefined): void {
    this.inTurn(async () => {
      const missed = await changesAfter(this.desk.read(this.workspaceId), after);
      if (this.listeners.size === 0) this.cursor = missed.cursor;
      this.listeners.add(listener);
      listener.tell(updateFor(listener.memberUid, missed));
    });
  }

  leave(listener: Listener): void {
    this.inTurn(async () => void this.listeners.delete(listener));
  }

  /** However many commits arrive during a read, one more read covers them. */
  catchUp(): void {
    if (this.readIsWaiting || this.listeners.size === 0) return;
    this.readIsWaiting = true;
    this.inTurn(async () => {
      const restMs = this.restsUntil - performance.now();
      if (restMs >= 1) await sleep(restMs);
      this.readIsWaiting = false;
      return this.tellNews();
    });
  }

  idle(): Promise<void> {
    return this.turn;
  }

  private async tellNews(): Promise<void> {
    const logged = await changesAfter(this.desk.read(this.workspaceId), this.cursor);
    if (logged.cursor === this.cursor) return;
    this.cursor = logged.cursor;
    this.restsUntil = performance.now() + (this.listeners.size - rest.aboveListeners) * rest.msPerListener;
    const updateOf = updatesFrom(logged);
    for (const listener of this.listeners) {
      const update = updateOf(listener.memberUid);
      if (update.changes?.length === 0) continue;
      if (!mayEndAccess(update, listener) || (await listener.recheck())) listener.tell(update);
    }
  }

  private inTurn(step: () => Promise<void>): void {
    this.turn = this.turn.then(step).catch((err: unknown) => {
      this.desk.log.warn({ err }, 'live updates could not be read');
    });
  }
}

function mayEndAccess({ changes }: Update, { memberUid }: Listener): boolean {
  const concernsThem = (topic: string, id: string = memberUid): boolean =>
    topic !== 'members' || id === memberUid;
  return changes?.some(({ topic, id }) => accessTopics.includes(topic) && concernsThem(topic, id)) ?? true;
}
