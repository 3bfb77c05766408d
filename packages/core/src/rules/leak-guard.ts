import type { TimelineItem } from '../model/timeline';
import { visibleToCustomer } from './customer-view';
import { plainText } from './rich-text';
import { fold } from './search-words';

/** In letters and digits. A note shorter than a passage counts when it is repeated whole. */
const leakLimits = { passage: 30, shortestNote: 8 };

/** Words of a reply that, so far, only the team has seen. */
export interface Leak {
  passage: string;
  authorName: string;
  /** They are from a message that the customer did not get, and not from a note. */
  inMessage?: true;
}

type Source = Pick<TimelineItem, 'authorName' | 'bodyHtml'> & Partial<Pick<TimelineItem, 'kind'>>;

/**
 * The first passage that a reply shares with an internal note or a resolution note, ignoring case,
 * accents, spacing and punctuation. What the customer has already written or been sent is no leak.
 */
export function leakIn(
  replyHtml: string,
  timeline: TimelineItem[],
  unsentNotes: Source[] = [],
): Leak | undefined {
  const reply = lettersOf(plainText(replyHtml));
  const shown = timeline.filter(visibleToCustomer).map(({ bodyHtml }) => lettersOf(plainText(bodyHtml)).text);
  const fresh = passagesOf(reply.text);
  for (const text of shown) for (const passage of passagesOf(text).keys()) fresh.delete(passage);

  const internal = timeline.filter((item) => !visibleToCustomer(item));
  const notes = [
    ...[...internal, ...unsentNotes].map(({ authorName, bodyHtml, kind }) => ({
      source: {
        authorName,
        ...((kind === 'customer_message' || kind === 'agent_reply') && { inMessage: true as const }),
      },
      text: plainText(bodyHtml),
    })),
    ...internal.map(({ authorName, event }) => ({ source: { authorName }, text: event?.note ?? '' })),
  ];
  for (const { source, text } of notes) {
    const note = lettersOf(text).text;
    const span =
      note.length < leakLimits.passage ? wholeIn(reply.text, note, shown) : sharedIn(reply.text, note, fresh);
    if (span) return { ...source, passage: reply.original(span) };
  }
  return undefined;
}

type Span = [start: number, end: number];

function wholeIn(reply: string, note: string, shown: string[]): Span | undefined {
  const start = note.length < leakLimits.shortestNote ? -1 : reply.indexOf(note);
  return start < 0 || shown.some((text) => text.includes(note)) ? undefined : [start, start + note.length];
}

function sharedIn(reply: string, note: string, fresh: Map<string, number>): Span | undefined {
  for (const [passage, at] of passagesOf(note)) {
    const start = fresh.get(passage);
    if (start === undefined) continue;
    let length = passage.length;
    while (at + length < note.length && note[at + length] === reply[start + length]) length++;
    return [start, start + length];
  }
  return undefined;
}

function passagesOf(text: string): Map<string, number> {
  const starts = new Map<string, number>();
  for (let start = 0; start + leakLimits.passage <= text.length; start++) {
    starts.set(text.slice(start, start + leakLimits.passage), start);
  }
  return starts;
}

// Comparing letters, not words, also works in scripts written without spaces.
function lettersOf(source: string): { text: string; original(span: Span): string } {
  const words = [...source.matchAll(/[\p{L}\p{M}\p{N}]+/gu)].map((word) => ({
    letters: fold(word[0]),
    from: word.index,
    to: word.index + word[0].length,
  }));
  return {
    text: words.map(({ letters }) => letters).join(''),
    original([start, end]) {
      let passed = 0;
      const touched = words.filter(
        ({ letters }) => (passed += letters.length) > start && passed - letters.length < end,
      );
      return source.slice(touched[0]?.from, touched.at(-1)?.to);
    },
  };
}
