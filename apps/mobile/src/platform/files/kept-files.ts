import { Directory, File, Paths } from 'expo-file-system';
import type { KeptFiles } from './contract';
import { sendFile } from './send-file';

// References are relative, because iOS moves an app's folder when the app is updated.
const folder = 'unsent-files';

export const keptFiles: KeptFiles = {
  async keep(owner, id, { content }) {
    const reference = `${owner}/${id}`;
    new Directory(Paths.document, folder, owner).create({ intermediates: true, idempotent: true });
    // A picker leaves its copy in the cache, which the system empties when it likes.
    await new File(content as string).move(fileAt(reference));
    return reference;
  },
  async uriOf(reference) {
    const file = fileAt(reference);
    return file.exists ? file.uri : undefined;
  },
  async send(reference, transfer) {
    const file = fileAt(reference);
    return file.exists ? sendFile({ content: file.uri }, transfer) : undefined;
  },
  async drop(reference) {
    const file = fileAt(reference);
    if (file.exists) file.delete();
  },
  async dropAllOf(owner) {
    const own = new Directory(Paths.document, folder, owner);
    if (own.exists) own.delete();
  },
};

function fileAt(reference: string): File {
  return new File(Paths.document, folder, reference);
}
