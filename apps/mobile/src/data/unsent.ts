import { create } from 'zustand';
import { newId } from '../platform/ids';
import { openStorage } from '../platform/storage';
import { call } from './call';
import { isOffline, onWake } from './connection';
import { UnsentStore, type UnsentState } from './drafts/unsent-store';
import { Outbox } from './outbox/outbox';
import { tellNews } from './outbox/tell-news';
import { onSessionEnd } from './session/tokens';
import { discardFiles, upload } from './uploads';

/** The signed-in member's drafts and outbox. */
export interface Sending {
  store: UnsentStore;
  outbox: Outbox;
}

const storage = openStorage('unsent');
const nothing: UnsentState = { drafts: {}, outbox: {}, saveFailed: false };

/** `sending` is set once the device has been read, so that nothing is typed over a stored draft. */
export const useUnsent = create<UnsentState & { sending?: Sending }>(() => nothing);

/** How much would be lost by signing out. */
export function countUnsent({ drafts, outbox }: UnsentState = useUnsent.getState()): number {
  return Object.keys(drafts).length + Object.values(outbox).filter(({ state }) => state !== 'sent').length;
}

let end: ((forget: boolean) => Promise<void>) | undefined;

/** Sends on launch, on coming to the front and on reconnecting. Returns how to stop. */
export function startSending(account: string): () => void {
  const prefix = `${account} `;
  const store = new UnsentStore(storage, prefix, (files) => void discardFiles(files));
  const outbox = new Outbox({
    store,
    call,
    upload,
    newId,
    after,
    tell: tellNews,
    now: Date.now,
    isOnline: () => !isOffline(),
  });
  const flush = (): void => void outbox.flush();
  const stoppers = [
    store.subscribe(() => useUnsent.setState({ ...store.snapshot(), sending })),
    storage.onOtherTab(flush),
    onWake(flush),
    () => outbox.stop(),
    () => useUnsent.setState(nothing, true),
  ];
  const sending = { store, outbox };
  const stop = (): void => stoppers.forEach((stopPart) => stopPart());
  end = async (forget) => {
    stop();
    await store.sync();
    if (forget) await storage.update(prefix, (rows) => new Map([...rows.keys()].map((key) => [key, null])));
  };
  flush();
  return stop;
}

function after(milliseconds: number, work: () => void): () => void {
  const timer = setTimeout(work, milliseconds);
  return () => clearTimeout(timer);
}

onSessionEnd((ending) => end?.(ending !== 'expired'));
