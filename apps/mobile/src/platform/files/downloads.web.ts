import { megabyte } from '@desk/core/model/attachment';
import type { Downloads } from './contract';
import { exchange } from './exchange.web';

const mostBytes = 200 * megabyte;
const held = new Map<string, { uri: string; size: number }>();

export const downloads: Downloads = {
  async fetch(key, _name, transfer) {
    const { status, content } = await exchange(transfer);
    if (status !== 200) return { status, body: await content.text() };
    keepAtMost(mostBytes - content.size);
    const uri = URL.createObjectURL(content);
    held.set(key, { uri, size: content.size });
    return uri;
  },
  held: (key) => held.get(key)?.uri,
  async open(uri, { name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
  forget: () => keepAtMost(-1),
};

function keepAtMost(bytes: number): void {
  let total = [...held.values()].reduce((sum, { size }) => sum + size, 0);
  for (const [key, { uri, size }] of held) {
    if (total <= bytes) return;
    URL.revokeObjectURL(uri);
    held.delete(key);
    total -= size;
  }
}
