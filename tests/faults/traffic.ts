import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { filePaths } from '@desk/core/api/attachments';
import { pathOf, Unreachable } from '@desk/core/api/client';
import { rawMailPaths } from '@desk/core/api/mail';
import { ticketEndpoints } from '@desk/core/api/tickets';
import type { Receipt } from '@desk/core/model/mail';
import { isRefusal, Refusal, refusals, type RefusalBody } from '@desk/core/model/refusal';
import { sessionLimits } from '@desk/core/model/session';
import { multipartMail, rawMail } from '../../apps/server/src/testing/raw-mail';
import type { DeskProcess, RestAgent } from '../support/desk-process';
import type { Dovecot } from '../support/dovecot';

export type Kind = 'mail' | 'upload' | 'message' | 'edit';

/** What the server has acknowledged of one ticket. Each message is known by a word that no other has. */
export interface Story {
  subject: string;
  messages: { word: string; fileHashes: string[] }[];
  isResolved?: boolean;
}

export const hashOf = (bytes: Uint8Array): string => createHash('sha256').update(bytes).digest('hex');
export const wordPattern = /w\d{6}x/g;

/** Customers and agents who, like the app, repeat a write under its id until it is acknowledged, and never after. */
export class Traffic {
  readonly stories: Story[] = [];
  readonly uploads = new Map<string, string>();
  readonly acknowledged: Record<Kind, number> = { mail: 0, upload: 0, message: 0, edit: 0 };
  /** Such as "upload: 507" or "mail: no answer". */
  readonly setbacks = new Set<string>();
  private readonly people: Promise<void>[] = [];
  private readonly surprises: unknown[] = [];
  private state: 'working' | 'finishing' | 'abandoned' = 'working';
  private signedInAt = Date.now();
  private words = 0;
  private inMailbox = 0;

  constructor(
    private readonly desk: DeskProcess,
    private readonly dovecot: Dovecot,
    public agent: RestAgent,
  ) {}

  /** Some do one thing only, so that every kind of write meets a fault, at whatever step it stops the stories. */
  async start(): Promise<void> {
    const [story, id] = await this.openTicket();
    for (let count = 0; count < 4; count++) this.repeat(0, () => this.workTicket());
    this.repeat(20, () => this.write(story, id, 'internal_note', [], 'More to say. '.repeat(600)));
    this.repeat(20, () => this.upload());
    this.repeat(500, () => this.openTicket());
    this.repeat(100, () => this.fillMailbox());
  }

  /** Resolves once `count` more writes have been acknowledged. */
  async progress(count: number): Promise<void> {
    const total = (): number => Object.values(this.acknowledged).reduce((sum, each) => sum + each);
    const goal = total() + count;
    await this.until(() => total() >= goal);
    if (Date.now() - this.signedInAt < sessionLimits.accessMs / 3) return;
    [this.agent, this.signedInAt] = [await this.desk.signIn(this.agent.email), Date.now()];
  }

  async until(holds: () => boolean): Promise<void> {
    for (const deadline = Date.now() + 120_000; !holds(); await sleep(5)) {
      if (this.surprises.length > 0) throw this.surprises[0];
      if (Date.now() > deadline) throw new Error(`Stuck after ${[...this.setbacks]}: ${this.desk.output}`);
    }
  }

  async finish(): Promise<void> {
    this.state = 'finishing';
    await Promise.all(this.people);
    if (this.surprises.length > 0) throw this.surprises[0];
  }

  async abandon(): Promise<void> {
    this.state = 'abandoned';
    await Promise.all(this.people);
  }

  private repeat(pauseMs: number, work: () => Promise<unknown>): void {
    const person = async (): Promise<void> => {
      for (; this.state === 'working'; await sleep(pauseMs)) await work();
    };
    this.people.push(person().catch((error: unknown) => void this.surprises.push(error)));
  }

  private async workTicket(): Promise<void> {
    const [story, id] = await this.openTicket();
    await this.write(story, id, 'agent_reply', [await this.upload()]);
    const word = this.newWord();
    await this.post(rawMail({ ...senderOf(story), 'In-Reply-To': `<${story.subject}@customer.test>` }, word));
    story.messages.push({ word, fileHashes: [] });
    if (this.stories.indexOf(story) % 2 === 0) return this.write(story, id, 'internal_note');
    await this.persist('edit', async () => {
      const { version, status } = await this.agent.call(ticketEndpoints.getTicket, { params: { id } });
      if (status === 'resolved') return;
      const body = { version, status: 'resolved', resolutionNote: 'Done' } as const;
      await this.agent.call(ticketEndpoints.editTicket, { params: { id }, body });
    });
    story.isResolved = true;
  }

  // It keeps pace with the rest, so that a slow machine does not get more mail.
  private async fillMailbox(): Promise<void> {
    if (this.inMailbox > this.acknowledged.mail / 4) return;
    this.inMailbox++;
    await this.dovecot.deliver([this.firstMail()[1]]);
  }

  private async openTicket(): Promise<[Story, string]> {
    const [story, mail] = this.firstMail();
    return [story, await this.post(mail)];
  }

  // Every tenth is large enough to be read in a thread.
  private firstMail(): [Story, Buffer] {
    const [subject, word] = [this.newWord(), this.newWord()];
    const file = randomBytes(this.stories.length % 10 === 9 ? 40_000 : 2000);
    const story = { subject, messages: [{ word, fileHashes: [hashOf(file)] }] };
    this.stories.push(story);
    const mail = multipartMail({ ...senderOf(story), 'Message-ID': `<${subject}@customer.test>` }, 'mixed', [
      `Content-Type: text/plain\n\nEverywhere ${word}`,
      `Content-Disposition: attachment; filename=log.bin\nContent-Type: application/octet-stream\nContent-Transfer-Encoding: base64\n\n${file.toString('base64')}`,
    ]);
    return [story, mail];
  }

  private async post(mail: Buffer): Promise<string> {
    const receipt = (await this.persist('mail', () => this.send('POST', rawMailPaths.post, mail))) as Receipt;
    if (!receipt.ticketId) throw new Error(`A good mail was set aside: ${receipt.reason}`);
    return receipt.ticketId;
  }

  private async upload(): Promise<string> {
    const [id, bytes] = [randomUUID(), randomBytes(this.uploads.size % 10 === 9 ? 300_000 : 10_000)];
    const path = pathOf(filePaths.attachment, { params: { id }, query: { name: 'file.bin' } });
    await this.persist('upload', () => this.send('PUT', path, bytes));
    this.uploads.set(id, hashOf(bytes));
    return id;
  }

  private async write(
    story: Story,
    id: string,
    kind: 'agent_reply' | 'internal_note',
    attachmentIds: string[] = [],
    more: string = '',
  ): Promise<void> {
    const word = this.newWord();
    const body = { id: randomUUID(), kind, bodyHtml: `<p>${word} ${more}</p>`, attachmentIds };
    await this.persist('message', () =>
      this.agent.call(ticketEndpoints.addMessage, { params: { id }, body }),
    );
    story.messages.push({ word, fileHashes: attachmentIds.map((file) => this.uploads.get(file) ?? '') });
  }

  private async persist<Result>(kind: Kind, attempt: () => Promise<Result>): Promise<Result> {
    for (; this.state !== 'abandoned'; await sleep(100)) {
      try {
        const result = await attempt();
        this.acknowledged[kind]++;
        return result;
      } catch (error) {
        if (error instanceof Unreachable) this.setbacks.add(`${kind}: no answer`);
        else if (isRefusal(error) && error.status > 500) this.setbacks.add(`${kind}: ${error.status}`);
        else if (!isRefusal(error, refusals.changed))
          throw new Error(`${kind}: ${String(error)}\n${this.desk.output.slice(-3000)}`);
      }
    }
    throw new Error('The test is over');
  }

  private async send(method: string, path: string, body: Buffer): Promise<unknown> {
    const headers = { authorization: `Bearer ${this.agent.accessToken}` };
    const [status, answer] = await fetch(this.desk.url + path, { method, headers, body })
      .then(async (response) => [response.status, (await response.json()) as RefusalBody] as const)
      .catch((error: unknown) => Promise.reject(new Unreachable(error)));
    if (status !== 200) throw new Refusal({ status, ...answer });
    return answer;
  }

  private newWord(): string {
    return `w${String(++this.words).padStart(6, '0')}x`;
  }
}

// A domain each, since a flood from one is taken for a mail loop.
function senderOf({ subject }: Story): Record<string, string> {
  return { From: `casey@${subject.toUpperCase()}.test`, Subject: subject };
}
