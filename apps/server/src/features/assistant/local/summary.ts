import { topicWords } from '@desk/core/rules/topic-words';
import type { Conversation } from '../provider';
import { cues } from './cues';
import { givenName } from './names';
import {
  exchangeIn,
  isCourtesy,
  ourLast,
  promisesIn,
  questionsIn,
  read,
  standingOf,
  type Said,
} from './reading';
import { shortened } from './sentences';

const room = { request: 320, step: 260, recentSteps: 4, earlierSteps: 3 };

/** What the customer wants, what was done or promised, and who owes the next step, in their own sentences. */
export function summarize(conversation: Conversation): string {
  const said = read(conversation);
  const opening = openingIn(said);
  const steps = stepsIn(said.filter((turn) => turn !== opening));
  return [
    `Request: ${requestIn(opening, conversation.subject)}`,
    steps.length > 0 ? ['So far:', ...steps].join('\n• ') : 'So far: No reply yet.',
    `Next step: ${nextStep(conversation, said)}`,
  ].join('\n\n');
}

/** A first message that only says hello leaves the request to the second. */
function openingIn(said: Said[]): Said | undefined {
  const [first, second] = said.filter(({ voice }) => voice === 'customer');
  const idle = first?.sentences.every((sentence) => sentence.length < 40 && customerWeight(sentence) === 0);
  return (idle && second) || first;
}

function requestIn(opening: Said | undefined, subject: string): string {
  if (!opening) return subject || 'Not stated.';
  const topics = new Set(topicWords(subject));
  const onTopic = (sentence: string): number =>
    Math.min(2, topicWords(sentence).filter((word) => topics.has(word)).length);
  const gist = gistOf(opening, room.request, (sentence) => customerWeight(sentence) + onTopic(sentence));
  // "Please fix this" means something only beside the subject.
  const standsAlone = onTopic(gist) > 0 || topics.size === 0;
  const request = standsAlone && gist ? gist : [subject, gist].filter(Boolean).join(' — ');
  return (request || 'The message has no text.') + filesOf(opening);
}

/** The latest steps, and before them those that a colleague must not miss: deeds, promises and notes. */
function stepsIn(said: Said[]): string[] {
  const binds = ({ voice, sentences }: Said): boolean =>
    voice === 'note' || (voice === 'agent' && sentences.some(commits));
  const earlier = said.slice(0, -room.recentSteps);
  const kept = earlier.length > 2 ? earlier.filter(binds).slice(-room.earlierSteps) : earlier;
  const lines = [...kept, ...said.slice(-room.recentSteps)].flatMap((turn) =>
    stepOf(turn, ourLast(said.slice(0, said.indexOf(turn)))),
  );
  const skipped = earlier.length - kept.length;
  return skipped > 0
    ? [`(${skipped} earlier ${skipped === 1 ? 'turn' : 'turns'} left out)`, ...lines]
    : lines;
}

function stepOf(turn: Said, ours: Pick<Said, 'sentences'>): string[] {
  // The answer to our question comes first, and may be as slight as "Windows 10."
  const answer = questionsIn(ours).length > 0 ? turn.sentences.find((line) => !isCourtesy(line)) : undefined;
  const weigh = (sentence: string): number =>
    turn.voice === 'customer'
      ? customerWeight(sentence) + 3 * Number(sentence === answer)
      : agentWeight(sentence);
  const gist = gistOf(turn, room.step, weigh) + filesOf(turn);
  const name = givenName(turn.author) ?? turn.author;
  return gist ? [`${name}${turn.voice === 'note' ? ' (note)' : ''}: ${gist.trim()}`] : [];
}

/** The weightiest sentences that fit, in their own order. */
function gistOf({ voice, sentences }: Said, most: number, weigh: (sentence: string) => number): string {
  const telling = sentences.filter((sentence) => voice === 'note' || !isCourtesy(sentence));
  const pool = (telling.length > 0 || voice !== 'customer' ? telling : sentences.slice(0, 1)).map(
    (sentence, place) => ({
      text: shortened(sentence, most),
      weight: weigh(sentence) + 1 / (1 + place),
    }),
  );
  const chosen = new Set<(typeof pool)[number]>();
  let left = most + 1;
  for (const sentence of pool.toSorted((first, second) => second.weight - first.weight)) {
    if (sentence.text.length > left || chosen.size === 4) continue;
    chosen.add(sentence);
    left -= sentence.text.length;
  }
  return pool
    .filter((sentence) => chosen.has(sentence))
    .map(({ text }) => text)
    .join(' ');
}

function customerWeight(sentence: string): number {
  const { asks, wants, trouble, solved, noBetter, detail } = cues;
  // A number with few words around it is more often a signature's than a fact.
  const signs = [
    asks,
    wants,
    trouble,
    trouble,
    solved,
    noBetter,
    ...(sentence.split(' ').length > 5 ? [detail] : []),
  ];
  const weight = signs.filter((cue) => cue.test(sentence)).length;
  return sentence.length < 25 ? weight / 2 : weight;
}

function agentWeight(sentence: string): number {
  // What cannot be done is as much an answer as advice is.
  const { asks, advises, trouble, foretells } = cues;
  return (
    3 * Number(commits(sentence)) +
    [asks, asks, advises, trouble, foretells].filter((cue) => cue.test(sentence)).length
  );
}

function commits(sentence: string): boolean {
  return (cues.done.test(sentence) || cues.promises.test(sentence)) && !isCourtesy(sentence);
}

function filesOf({ files }: Said): string {
  return files.length > 0 ? ` (attached: ${shortened(files.join(', '), 80)})` : '';
}

function nextStep({ status, customerName }: Conversation, said: Said[]): string {
  if (status === 'resolved' || status === 'closed') return `None. The ticket is ${status}.`;
  const name = givenName(customerName) ?? 'the customer';
  const last = exchangeIn(said).at(-1);
  const quoted = ([sentence = '']: string[]): string => `“${shortened(sentence, 160)}”`;
  const [asked, promised] = [last ? questionsIn(last) : [], promisesIn(ourLast(said))];
  switch (standingOf(said)) {
    case 'nothing said':
      return `Ours. Nobody has written to ${name} yet.`;
    case 'first contact':
      return `Ours. Send ${name} a first reply.`;
    case 'customer chases':
      return `Ours. Give ${name} the update they are asking for.`;
    case 'no better':
      return `Ours. It is not solved yet, so ${name} needs another way forward.`;
    case 'customer asks':
      return `Ours. Answer ${name}: ${quoted(asked.slice(-1))}`;
    case 'customer told more':
      return `Ours. Reply to the latest message from ${name}.`;
    case 'solved':
      return `Ours. By ${name}’s last message it is solved, so the ticket can be resolved.`;
    case 'thanked':
      return `Ours. The last message from ${name} is only a thank-you, so the ticket may be ready to resolve.`;
    case 'we asked':
      return `Waiting for ${name} to answer: ${quoted(asked)}${promised.length > 0 ? ` We also told them: ${quoted(promised)}` : ''}`;
    case 'thanked for a promise':
    case 'we promised':
      return `Ours. We told ${name}: ${quoted(promised)}`;
    case 'we answered':
      return `Waiting for ${name} to say whether our last reply helped.`;
  }
}
