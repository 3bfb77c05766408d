import { current } from 'immer';
import type { MessageKind, TimelineItem } from '@desk/core/model/timeline';
import type { Outgoing, Unsent } from '../drafts/format';
import { send, withdraw } from './attempt';
import { followMerge, markSent, queueDraft, retry, sendAnyway, takeBack } from './moves';
import { inOrder, isBeingTakenBack, pastUndoing, undoEndsAt, upNext } from './order';
import { outboxLimits, type OutboxNews, type OutboxWorld } from './outbox-world';

/** Sends replies and notes. Every step is on disk before the next begins, so it may be stopped anywhere. */
export class Outbox {
  private readonly tab: string;
  private readonly working = new Map<string, Promise<void>>();
  private cancelWake: (() => void) | undefined;
  private stopped = false;

  constructor(private readonly world: OutboxWorld) {
    this.tab = world.newId();
  }

  /** Resolves once the message is safe on the device, not once it is sent. */
  async queue(kind: MessageKind, ticketId: string): Promise<void> {
    await this.world.store.change((unsent) => queueDraft(unsent, kind, ticketId, this.world.newId()));
    void this.flush();
  }

  retry(id: string): Promise<void> {
    return this.decide(id, retry);
  }

  sendAnyway(id: string, lastSeenItemId: string | null): Promise<void> {
    return this.decide(id, (row, unsent) => sendAnyway(unsent, row, lastSeenItemId));
  }

  /** Edit and Undo: the text returns to the composer. Who edits a held reply has read what held it. */
  recall(id: string, lastSeenItemId: string | null = null): Promise<void> {
    return this.decide(id, (row, unsent) => {
      if (row.state === 'held') row.lastSeenItemId = lastSeenItemId;
      takeBack(unsent, row, 'recalling');
    });
  }

  discard(id: string): Promise<void> {
    return this.decide(id, (row, unsent) => takeBack(unsent, row, 'discarding'));
  }

  async followMerge(ticketId: string, survivor: Outgoing['ticket']): Promise<void> {
    await this.world.store.change((unsent) => followMerge(unsent, ticketId, survivor));
    void this.flush();
  }

  /** A timeline may show that a message arrived although its answer never did. */
  async confirm(items: TimelineItem[]): Promise<void> {
    const { outbox } = this.world.store.snapshot();
    for (const item of items.filter(({ id }) => outbox[id]?.item === null && !this.working.has(id))) {
      await this.decide(item.id, (row) => markSent(row, item));
    }
  }

  /** Resolves when nothing more can be done right now. */
  async flush(): Promise<void> {
    if (this.stopped) return;
    let taken: Outgoing[] = [];
    try {
      await this.world.store.change((unsent) => (taken = this.takeDueRows(unsent)));
    } catch {
      // The store shows that it cannot write. Nothing leaves that could not be recorded.
      return this.wakeIn(outboxLimits.pauseMs);
    }
    for (const row of taken) this.working.set(row.id, this.work(row));
    this.planWake();
    await Promise.all(this.working.values());
  }

  stop(): void {
    this.stopped = true;
    this.cancelWake?.();
  }

  private takeDueRows(unsent: Unsent): Outgoing[] {
    const now = this.world.now();
    for (const row of inOrder(unsent)) {
      if (row.state === 'sent' && undoEndsAt(row) <= now) delete unsent.outbox[row.id];
      if (this.working.has(row.id) && row.holder === this.tab) row.busyUntil = now + outboxLimits.holdMs;
    }
    if (!this.world.isOnline()) return [];
    const due = upNext(inOrder(unsent)).filter((row) => !this.working.has(row.id) && waitOf(row, now) === 0);
    for (const row of due) Object.assign(row, { holder: this.tab, busyUntil: now + outboxLimits.holdMs });
    return due.map((row) => current(row));
  }

  private async work(taken: Outgoing): Promise<void> {
    const { world } = this;
    const result = await (isBeingTakenBack(taken)
      ? withdraw(world, taken)
      : send(world, taken, () => this.recordLeaving(taken.id)));
    let told: [OutboxNews, Outgoing] | undefined;
    try {
      await this.changeHeld(taken.id, (row, unsent) => {
        Object.assign(row, { holder: null, busyUntil: 0 });
        const news = result(row, unsent);
        told = news && [news, current(row)];
      });
      if (told && !this.stopped) world.tell(...told);
    } catch {
      // The hold lapses and the step is repeated, which the server bears.
    }
    this.working.delete(taken.id);
    await this.flush();
  }

  private async recordLeaving(id: string): Promise<boolean> {
    let mayLeave = false;
    await this.changeHeld(id, (row) => {
      mayLeave = row.state === 'queued';
      if (mayLeave && row.leftAt !== pastUndoing) row.leftAt = this.world.now();
    });
    return mayLeave && !this.stopped;
  }

  // Wakes to renew this tab's holds, to try again, and to forget what can no longer be undone.
  private planWake(): void {
    const now = this.world.now();
    const rows = inOrder(this.world.store.snapshot());
    const waiting = this.world.isOnline() ? upNext(rows).filter(({ id }) => !this.working.has(id)) : [];
    const waits = [
      ...(this.working.size > 0 ? [outboxLimits.holdMs / 2] : []),
      ...waiting.map((row) => waitOf(row, now)),
      ...rows.filter(({ state }) => state === 'sent').map((row) => undoEndsAt(row) - now),
    ];
    if (waits.length > 0) this.wakeIn(Math.min(...waits));
  }

  private wakeIn(milliseconds: number): void {
    this.cancelWake?.();
    if (!this.stopped) this.cancelWake = this.world.after(milliseconds, () => void this.flush());
  }

  private async decide(id: string, step: (row: Outgoing, unsent: Unsent) => void): Promise<void> {
    await this.world.store.change((unsent) => unsent.outbox[id] && step(unsent.outbox[id], unsent));
    void this.flush();
  }

  private changeHeld(id: string, step: (row: Outgoing, unsent: Unsent) => void): Promise<void> {
    return this.world.store.change((unsent) => {
      const row = unsent.outbox[id];
      if (row?.holder === this.tab) step(row, unsent);
    });
  }
}

// No wait is ever longer than a pause, so a longer one means that the device's clock was set back.
function waitOf({ busyUntil }: Outgoing, now: number): number {
  return busyUntil > now && busyUntil - now <= outboxLimits.pauseMs ? busyUntil - now : 0;
}
