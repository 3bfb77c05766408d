import { create } from 'zustand';
import { Unreachable } from '@desk/core/api/client';
import { Refusal, refusals, refusalSchema } from '@desk/core/model/refusal';
import type { Reply, Transfer } from '../platform/files/contract';
import { withToken } from './call';
import { useSession } from './session/store';

const useMoved = create<Record<string, number | undefined>>(() => ({}));

/** How much of the file has gone up or come down, from 0 to 1, for as long as it is on its way. */
export function useProgress({ id, size }: { id: string; size: number }): number | undefined {
  const bytes = useMoved((moved) => moved[id]);
  return bytes === undefined ? undefined : Math.min(bytes / (size || 1), 1);
}

/** Moves a file's bytes as the signed-in member. Like any call, it rejects with a `Refusal` or `Unreachable`. */
export async function transfer<Done extends string | undefined>(
  id: string,
  path: string,
  move: (transfer: Transfer) => Promise<Done | Reply>,
): Promise<Done | undefined> {
  const url = useSession.getState().server + path;
  const onProgress = (bytes: number): void => useMoved.setState({ [id]: bytes });
  try {
    onProgress(0);
    return await withToken(async (accessToken) => {
      const result = await move({ url, accessToken, onProgress }).catch((error: unknown) => {
        throw new Unreachable(error);
      });
      if (typeof result !== 'object') return result;
      if (result.status !== 200) throw failureOf(result);
      return undefined;
    });
  } finally {
    useMoved.setState(({ [id]: done, ...others }) => others, true);
  }
}

// A proxy in front of the desk has limits and answers of its own, and a phone's download gives only the status.
function failureOf({ status, body }: Reply): Error {
  const refusal = refusalSchema.safeParse(jsonIn(body)).data;
  if (refusal) return new Refusal({ status, ...refusal }, refusal);
  if (status === 413)
    return new Refusal(refusals.tooLarge, {
      message: 'The proxy in front of the desk refuses a file this large',
    });
  const reason = Object.values(refusals).find((known) => known.status === status);
  return reason ? new Refusal(reason) : new Unreachable(`Status ${status}`);
}

function jsonIn(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
