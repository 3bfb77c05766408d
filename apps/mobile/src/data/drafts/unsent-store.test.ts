import { expect, it } from 'vitest';
import { memoryStorage } from '../../testing/memory-storage';
import type { MessageDraft } from './format';
import { UnsentStore } from './unsent-store';

const draft: MessageDraft = {
  kind: 'agent_reply',
  ticket: { id: 't1', number: 12, subject: 'Printer' },
  bodyHtml: '<p>Hello</p>',
  files: [],
  lastSeenItemId: null,
  updatedAt: '2027-01-06T10:00:00.000Z',
};

async function opened(disk: Map<string, string>, prefix = 'sam/', storage = memoryStorage(disk)) {
  const store = new UnsentStore(storage, prefix, () => undefined);
  await store.sync();
  return store;
}

it('keeps a reply and a note apart, for their author alone, across a restart', async () => {
  const disk = new Map<string, string>();
  const store = await opened(disk);
  store.saveDraft(draft);
  store.saveDraft({ ...draft, kind: 'internal_note', bodyHtml: '<p>Psst</p>' });
  await store.sync();
  expect((await opened(disk)).snapshot().drafts).toMatchObject({
    'agent_reply:t1': { bodyHtml: '<p>Hello</p>' },
    'internal_note:t1': { bodyHtml: '<p>Psst</p>' },
  });
  expect((await opened(disk, 'lena/')).snapshot().drafts).toEqual({});
});

it('forgets a draft that was emptied', async () => {
  const disk = new Map<string, string>();
  const store = await opened(disk);
  store.saveDraft(draft);
  await store.sync();
  store.saveDraft({ ...draft, bodyHtml: '<p> <br></p>' });
  await store.sync();
  expect(disk.size).toBe(0);
});

it('says when the device is full, and stores the text once there is room', async () => {
  const disk = new Map<string, string>();
  const storage = memoryStorage(disk);
  const { update } = storage;
  const store = await opened(disk, 'sam/', storage);
  storage.update = () => Promise.reject(new Error('QuotaExceededError'));
  store.saveDraft(draft);
  await store.sync();
  expect(store.snapshot()).toMatchObject({ saveFailed: true, drafts: { 'agent_reply:t1': draft } });
  storage.update = update;
  await store.sync();
  expect([store.snapshot().saveFailed, disk.size]).toEqual([false, 1]);
});

// These rows are as the first release wrote them. Every later release must open them.
it('opens format 1, and leaves alone the rows that it cannot read', async () => {
  const message =
    '"kind":"agent_reply","ticket":{"id":"t1","number":12,"subject":"Printer"},"bodyHtml":"<p>Hello</p>","files":[{"id":"f","name":"a.pdf","size":3,"contentType":"application/pdf","reference":"r"}],"lastSeenItemId":null,"updatedAt":"2027-01-06T10:00:00.000Z"';
  const disk = new Map([
    ['sam/drafts/agent_reply:t1', `{"format":1,"row":{${message}}}`],
    [
      'sam/drafts/form:n1',
      '{"format":1,"row":{"kind":"form","id":"n1","label":"New ticket","title":"Laptop","place":{"name":"NewTicket","path":"tickets/new"},"params":{"draft":"n1"},"values":{"subject":"Laptop"},"files":[],"updatedAt":"2027-01-06T10:00:00.000Z"}}',
    ],
    [
      'sam/outbox/m1',
      `{"format":1,"row":{${message},"id":"m1","position":1,"state":"queued","failures":0,"problem":null,"leftAt":null,"busyUntil":0,"holder":null,"item":null}}`,
    ],
    ['sam/outbox/future', '{"format":99,"row":{}}'],
    ['sam/drafts/torn', '{"form'],
  ]);
  const before = new Map(disk);
  const { drafts, outbox } = (await opened(disk)).snapshot();
  expect(Object.keys({ ...drafts, ...outbox })).toEqual(['agent_reply:t1', 'form:n1', 'm1']);
  expect(disk).toEqual(before);
});
