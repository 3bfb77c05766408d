import { File } from 'expo-file-system';
import type { ChosenFile, Reply, Transfer } from './contract';

/** A PUT of a file straight from where it lies. Rejects only when no answer came. */
export function sendFile(
  { content }: Pick<ChosenFile, 'content'>,
  { url, accessToken, onProgress }: Transfer,
): Promise<Reply> {
  return new File(content as string).upload(url, {
    httpMethod: 'PUT',
    headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/octet-stream' },
    // A background session waits for a network in silence, and the outbox has to hear that there is none.
    sessionType: 'foreground',
    onProgress: ({ bytesSent }) => onProgress(bytesSent),
  });
}
