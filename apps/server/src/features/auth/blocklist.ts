import type { ZxcvbnFactory } from '@zxcvbn-ts/core';
import { invalidField } from '@desk/core/model/refusal';

// Score 3 is a hundred million guesses: beyond the common passwords, their repeats and keyboard runs.
const leastScore = 3;

let guesser: Promise<ZxcvbnFactory> | undefined;

export async function refuseGuessable(password: string, ownWords: string[]): Promise<void> {
  const words = ownWords.flatMap((text) => [text, ...text.split(/[^\p{L}\p{N}]+/u)]);
  const { score } = (await (guesser ??= loadGuesser())).check(password, words);
  if (score < leastScore)
    throw invalidField('password', 'That password is too easy to guess. Try a few unrelated words');
}

async function loadGuesser(): Promise<ZxcvbnFactory> {
  const { ZxcvbnFactory } = await import('@zxcvbn-ts/core');
  const { dictionary, adjacencyGraphs } = await import('@zxcvbn-ts/language-common');
  return new ZxcvbnFactory({ dictionary, graphs: adjacencyGraphs });
}
