import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Downloads } from './contract';

const folder = 'downloads';

export const downloads: Downloads = {
  async fetch(key, name, { url, accessToken, onProgress }) {
    // Android writes straight to the destination, so a cut download must not have the final name.
    const partial = new File(Paths.cache, folder, `${key}.part`);
    const whole = fileAt(key, name);
    whole.parentDirectory.create({ intermediates: true, idempotent: true });
    try {
      await File.downloadFileAsync(url, partial, {
        idempotent: true,
        headers: { authorization: `Bearer ${accessToken}` },
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
    } catch (error) {
      // The library gives a refusal's status only inside its message.
      const status = /status:? (\d{3})/.exec(String(error))?.[1];
      if (!status) throw error;
      return { status: Number(status), body: '' };
    }
    await partial.move(whole);
    return whole.uri;
  },
  held(key, name) {
    const file = fileAt(key, name);
    return file.exists ? file.uri : undefined;
  },
  open: (uri, { name, contentType }) => shareAsync(uri, { mimeType: contentType, dialogTitle: name }),
  forget() {
    const all = new Directory(Paths.cache, folder);
    if (all.exists) all.delete();
  },
};

// It keeps its name, which other apps go by. The end of a long one fits the 255 bytes that a name may have.
function fileAt(key: string, name: string): File {
  const fitting = [...name.replace(/[%#?:*"<>|[\]{}^`]/g, '_')].slice(-60).join('');
  return new File(Paths.cache, folder, key, fitting);
}
