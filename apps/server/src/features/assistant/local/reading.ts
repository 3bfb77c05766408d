import type { Conversation, Turn } from '../provider';
import { cues } from './cues';
import { sentencesOf } from './sentences';

/** A turn as sentences. A customer's messages in a row are one turn, since none has had its answer. */
export interface Said extends Omit<Turn, 'text'> {
  sentences: string[];
}

/** Where the exchange with the customer stands. Notes do not move it. */
export type Standing =
  | 'nothing said'
  | 'first contact'
  | 'customer chases'
  | 'no better'
  | 'customer asks'
  | 'solved'
  | 'thanked'
  | 'thanked for a promise'
  | 'customer told more'
  | 'we asked'
  | 'we promised'
  | 'we answered';

export function read({ turns }: Conversation): Said[] {
  const said: Said[] = [];
  for (const { text, ...turn } of turns) {
    const last = said.at(-1);
    const runsOn =
      turn.voice === 'customer' && last?.voice === 'customer' && last.author === turn.author
        ? said.pop()
        : undefined;
    const sentences = [...(runsOn?.sentences ?? []), ...sentencesOf(text, turn.author)];
    said.push({
      ...turn,
      sentences: [...new Set(sentences)],
      files: [...(runsOn?.files ?? []), ...turn.files],
    });
  }
  return said;
}

export function exchangeIn(said: Said[]): Said[] {
  return said.filter(({ voice }) => voice !== 'note');
}

export function standingOf(said: Said[]): Standing {
  const exchange = exchangeIn(said);
  const last = exchange.at(-1);
  if (!last) return 'nothing said';
  const has = (cue: RegExp): boolean => last.sentences.some((sentence) => cue.test(sentence));
  if (last.voice === 'agent') {
    if (questionsIn(last).length > 0) return 'we asked';
    return promisesIn(last).length > 0 ? 'we promised' : 'we answered';
  }
  if (has(cues.chases)) return 'customer chases';
  if (!exchange.some(({ voice }) => voice === 'agent')) return 'first contact';
  if (has(cues.solvedNow) && !has(/\b(?:but|still|however)\b/i) && questionsIn(last).length === 0)
    return 'solved';
  if (has(cues.noBetter)) return 'no better';
  if (questionsIn(last).length > 0) return 'customer asks';
  if (has(cues.trouble) || has(/\bbut\b/i)) return 'customer told more';
  if (has(cues.solved)) return 'solved';
  const onlyThanks =
    last.files.length === 0 &&
    last.sentences.every((sentence) => sentence.length < 25 || isCourtesy(sentence));
  if (!has(cues.thanks) || !onlyThanks || has(cues.detail) || questionsIn(ourLast(said)).length > 0)
    return 'customer told more';
  return promisesIn(ourLast(said)).length > 0 ? 'thanked for a promise' : 'thanked';
}

export function ourLast(said: Said[]): Pick<Said, 'sentences'> {
  return said.findLast(({ voice }) => voice === 'agent') ?? { sentences: [] };
}

export function questionsIn({ sentences }: Pick<Said, 'sentences'>): string[] {
  return sentences.filter((sentence) => cues.asks.test(sentence) && !isCourtesy(sentence));
}

export function promisesIn({ sentences }: Pick<Said, 'sentences'>): string[] {
  return sentences.filter((sentence) => cues.promises.test(sentence) && !isCourtesy(sentence));
}

/** A long polite sentence, or one with a link or number, usually goes on to say something. */
export function isCourtesy(sentence: string): boolean {
  return (
    cues.courtesy.test(sentence) &&
    sentence.length < 80 &&
    !/\d|https?:|\b(?:but|refund)/.test(sentence) &&
    !cues.done.test(sentence) &&
    !cues.promises.test(sentence)
  );
}
