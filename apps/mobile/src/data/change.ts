import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { Answer, Endpoint, Input } from '@desk/core/api/endpoint';
import { isRefusal } from '@desk/core/model/refusal';
import { toast } from '../platform/toast';
import { refresh } from './cache';
import { call } from './call';

interface Effects {
  /** What the write makes stale. */
  topics: string[];
  /** A toast for success. */
  done?: string;
}

/**
 * The one way to write. It settles once the screen shows the result. A conflict reloads the record,
 * and "Not permitted" the member's role. A form shows the rejection; elsewhere use `useAction`.
 */
export async function change<E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  { topics, done }: Effects,
): Promise<Answer<E>> {
  const reload = (stale: string[]): Promise<unknown> => Promise.all(stale.map((topic) => refresh({ topic })));
  try {
    const answer = await call(endpoint, input);
    await reload(topics);
    if (done) toast(done);
    return answer;
  } catch (error) {
    if (isRefusal(error) && error.status === 409) await reload(topics);
    if (isRefusal(error) && error.status === 403) await reload(['members']);
    throw error;
  }
}

export interface Action<Argument> {
  run(this: void, argument: Argument): void;
  busy: boolean;
}

/** For a button outside a form: it tracks the work and shows a failure as a toast. */
export function useAction<Argument = void>(work: (argument: Argument) => Promise<unknown>): Action<Argument> {
  const started = useRef<{ argument: Argument }>(undefined);
  const { mutate, isPending } = useMutation({
    mutationFn: work,
    onError: ({ message }) => toast(message, 'error'),
    onSettled: () => (started.current = undefined),
  });
  function run(argument: Argument): void {
    // The second half of a double tap can come before the button is drawn as busy.
    if (!isPending && started.current && started.current.argument === argument) return;
    started.current = { argument };
    mutate(argument);
  }
  return { run, busy: isPending };
}
