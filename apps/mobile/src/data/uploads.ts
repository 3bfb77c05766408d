import { filePaths } from '@desk/core/api/attachments';
import { pathOf } from '@desk/core/api/client';
import { attachmentLimits, safeFileName, type LocalFile } from '@desk/core/model/attachment';
import { hour } from '@desk/core/model/time';
import { oversizeProblem } from '@desk/core/rules/attachments';
import type { ChosenFile } from '../platform/files/contract';
import { keptFiles } from '../platform/files/kept-files';
import { newId } from '../platform/ids';
import { useSession } from './session/store';
import { onSessionEnd } from './session/tokens';
import { transfer } from './transfers';

// Spares a retry the bytes. The server holds an upload for far longer.
const trustedForMs = hour;
const recent = new Map<string, { done: Promise<unknown>; at: number }>();

/** Puts the file where a restart finds it, before any draft names it. */
export async function keepFile(chosen: ChosenFile): Promise<LocalFile> {
  const { size, contentType } = chosen;
  const [id, name] = [newId(), safeFileName(chosen.name)];
  if (size > attachmentLimits.fileBytes) throw new Error(oversizeProblem(name));
  const reference = await keptFiles.keep(owner(), id, chosen).catch((cause: unknown) => {
    throw new Error(`Cannot attach ${name}: it is a folder or unreadable, or this device is full`, { cause });
  });
  return { id, name, size, contentType, reference };
}

/** Safe to repeat. With no copy left on the device it does nothing, and the server says whether it has the file. */
export async function upload({ id, name, contentType, reference }: LocalFile): Promise<void> {
  let attempt = recent.get(id);
  if (!attempt || Date.now() - attempt.at > trustedForMs) {
    const path = pathOf(filePaths.attachment, { params: { id }, query: { name, contentType } });
    attempt = { done: transfer<undefined>(id, path, (it) => keptFiles.send(reference, it)), at: Date.now() };
    attempt.done.catch(() => recent.delete(id));
    recent.set(id, attempt);
  }
  await attempt.done;
}

export async function discardFiles(files: LocalFile[]): Promise<void> {
  for (const { id, reference } of files) {
    recent.delete(id);
    await keptFiles.drop(reference);
  }
}

function owner(): string {
  return useSession.getState().viewer?.member.uid ?? 'nobody';
}

onSessionEnd((ending) => (ending === 'expired' ? undefined : keptFiles.dropAllOf(owner())));
