import { findRow, insertRow } from '../../db/rows';
import type { Read, Write } from '../../desk/desk';

export async function readSignature(read: Read, memberUid: string): Promise<string> {
  return (await findRow(read, 'signatures', { memberUid }))?.text ?? '';
}

export async function saveSignature(write: Write, memberUid: string, text: string): Promise<void> {
  await insertRow(write, 'signatures', { memberUid, text }, { replacing: ['memberUid'] });
  write.announce({ topic: 'signature', memberUid });
}
