import { randomUUID } from 'node:crypto';
import { Unreachable } from '@desk/core/api/client';
import type { Endpoint } from '@desk/core/api/endpoint';
import type { LocalFile } from '@desk/core/model/attachment';
import { Refusal, refusals } from '@desk/core/model/refusal';
import type { Ticket } from '@desk/core/model/ticket';
import type { MessageKind } from '@desk/core/model/timeline';
import { plainText, textToHtml } from '@desk/core/rules/rich-text';
import type { MessageDraft } from '../../../apps/mobile/src/data/drafts/format';
import { UnsentStore } from '../../../apps/mobile/src/data/drafts/unsent-store';
import { inOrder } from '../../../apps/mobile/src/data/outbox/order';
import { Outbox } from '../../../apps/mobile/src/data/outbox/outbox';
import { memoryStorage } from '../../../apps/mobile/src/testing/memory-storage';
import { timelineOf, type Team } from '../../../apps/server/src/testing/team';

export const faults = [
  'none',
  'requestLost',
  'answerLost',
  'faultBefore',
  'faultAfter',
  'killBefore',
  'killAfter',
] as const;
export type Fault = (typeof faults)[number];

/** The agent's device: the real store and outbox, with a wire to the real server that the test can cut. */
export class Device {
  readonly disk = new Map<string, string>();
  readonly told: string[] = [];
  readonly released: LocalFile[] = [];
  readonly requests: string[] = [];
  /** What the app believes. */
  online = true;
  faultFor: (endpoint: Endpoint) => Fault = () => 'none';
  killsAtWrite: () => boolean = () => false;
  upload: (file: LocalFile) => Promise<void> = async () => undefined;

  constructor(readonly team: Team) {}

  async open(): Promise<Tab> {
    const tab = new Tab(this);
    await tab.store.sync();
    return tab;
  }

  async stored(ticket: Ticket): Promise<string[]> {
    const items = await timelineOf(this.team.agent, ticket);
    return items
      .filter(({ kind, authorId }) => kind !== 'event' && authorId === this.team.agent.uid)
      .map(({ bodyHtml }) => plainText(bodyHtml));
  }
}

/** One run of the app. Once killed, it can reach neither the disk nor the network. */
export class Tab {
  readonly store: UnsentStore;
  readonly outbox: Outbox;
  killed = false;

  constructor(private readonly device: Device) {
    const disk = memoryStorage(device.disk);
    const update: typeof disk.update = async (prefix, decide) => {
      if (device.killsAtWrite()) this.kill();
      if (this.killed) throw new Error('The app is gone');
      await disk.update(prefix, decide);
    };
    this.store = new UnsentStore({ ...disk, update }, 'sam/', (files) => device.released.push(...files));
    this.outbox = new Outbox({
      store: this.store,
      call: (endpoint, input) => this.overTheWire(endpoint, () => device.team.agent.call(endpoint, input)),
      upload: (file) => device.upload(file),
      isOnline: () => device.online,
      tell: (news) => device.told.push(news),
      newId: randomUUID,
      now: () => Date.parse(device.team.desk.now()),
      after: () => () => undefined,
    });
  }

  get rows() {
    return inOrder(this.store.snapshot());
  }

  get draftTexts(): string[] {
    return Object.values(this.store.snapshot().drafts).map((draft) =>
      plainText((draft as MessageDraft).bodyHtml),
    );
  }

  kill(): void {
    this.killed = true;
    this.outbox.stop();
  }

  type(ticket: Ticket, text: string, more: Partial<MessageDraft> = {}): void {
    const { id, number, subject } = ticket;
    this.store.saveDraft({
      kind: 'agent_reply',
      ticket: { id, number, subject },
      bodyHtml: textToHtml(text),
      files: [],
      lastSeenItemId: null,
      updatedAt: this.device.team.desk.now(),
      ...more,
    });
  }

  async send(ticket: Ticket, text: string, kind: MessageKind = 'agent_reply'): Promise<void> {
    this.type(ticket, text, { kind });
    await this.outbox.queue(kind, ticket.id);
    await this.outbox.flush();
  }

  /** Lets time pass, flushing as the outbox's own timer would. */
  async wait(seconds: number, step: number = 5): Promise<void> {
    for (let passed = 0; passed < seconds; passed += step) {
      this.device.team.advance(step * 1000);
      await this.outbox.flush();
    }
  }

  private async overTheWire<Answer>(endpoint: Endpoint, ask: () => Promise<Answer>): Promise<Answer> {
    if (this.killed) throw new Unreachable('The app is gone');
    this.device.requests.push(`${endpoint.method} ${endpoint.path}`);
    const fault = this.device.faultFor(endpoint);
    if (fault === 'none') return ask();
    if (['answerLost', 'faultAfter', 'killAfter'].includes(fault)) await ask().catch(() => undefined);
    if (fault.startsWith('kill')) this.kill();
    throw fault.startsWith('fault') ? new Refusal(refusals.fault) : new Unreachable(fault);
  }
}
