import { minute } from '@desk/core/model/time';
import type { Transfer } from './contract';

// A large file on a slow line may take any time, so only silence ends a transfer.
const silenceMs = minute;

/** A PUT of `body`, or a GET without one. `fetch` cannot report an upload's progress. */
export function exchange(
  { url, accessToken, onProgress }: Transfer,
  body?: Blob,
): Promise<{ status: number; content: Blob }> {
  const request = new XMLHttpRequest();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function heard(bytes: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => request.abort(), silenceMs);
    onProgress(bytes);
  }
  return new Promise((resolve, reject) => {
    request.open(body ? 'PUT' : 'GET', url);
    request.setRequestHeader('authorization', `Bearer ${accessToken}`);
    request.responseType = 'blob';
    (body ? request.upload : request).onprogress = ({ loaded }) => heard(loaded);
    request.onloadend = () => {
      clearTimeout(timer);
      if (request.status === 0) reject(new Error('No answer'));
      else resolve({ status: request.status, content: request.response as Blob });
    };
    heard(0);
    request.send(body);
  });
}
