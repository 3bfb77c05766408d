import type { Passage } from '../model/queue';
import type { TimelineItem } from '../model/timeline';
import { plainText } from './rich-text';
import { fold, rangesOf, searchLimits } from './search-words';

const lengths = { passage: 140, lead: 24, shown: 72 };

// Up to 300 characters that end between words, or where there is no space, anywhere.
const pieces = /[^]{1,300}(?:\s|$)|[^]{1,300}/gu;

export interface TextPart {
  text: string;
  matches: boolean;
}

export interface Found {
  passage: Passage;
  /** How many of the terms its piece of the message holds. */
  score: number;
}

export type Searched = Pick<TimelineItem, 'id' | 'ticketId' | 'kind' | 'authorName' | 'bodyHtml' | 'event'>;

/** The passage that holds the most terms. Of equals, the first item's. */
export function bestPassage(items: Searched[], terms: string[], best?: Found): Found | undefined {
  for (const { id: itemId, ticketId, kind, authorName, bodyHtml, event } of items) {
    if (best?.score === terms.length) break;
    const text = (kind === 'event' ? (event?.note ?? '') : plainText(bodyHtml)).replace(/\s+/g, ' ');
    for (const { 0: cut, index } of text.matchAll(pieces)) {
      // A piece that ends inside a run goes on a little, so that a term across the cut is found.
      const piece = text.slice(index, index + cut.length + (cut.endsWith(' ') ? 0 : searchLimits.wordLength));
      const score = termsIn(piece, terms).length;
      if (score <= (best?.score ?? 0)) continue;
      const [first] = splitAtMatches(piece, terms);
      const at = index + (first?.matches === false ? first.text.length : 0);
      best = { score, passage: { ticketId, itemId, kind, authorName, text: around(text, at) } };
    }
  }
  return best;
}

export function termsIn(text: string, terms: string[]): string[] {
  const folded = fold(text);
  return terms.filter((term) => folded.includes(term) && rangesOf(folded, [term]).length > 0);
}

/** A short text in the parts that match and those between. Folding changes lengths, so it goes letter by letter. */
export function splitAtMatches(text: string, terms: string[]): TextPart[] {
  const letters = (text.match(/\P{M}\p{M}*|\p{M}+/gu) ?? []).map((letter) => ({
    letter,
    folded: fold(letter),
  }));
  const ranges = rangesOf(letters.map(({ folded }) => folded).join(''), terms);
  const parts: TextPart[] = [];
  let at = 0;
  for (const { letter, folded } of letters) {
    const matches = ranges.some(([start, end]) => at >= start && at < end);
    const last = parts.at(-1);
    if (last?.matches === matches) last.text += letter;
    else parts.push({ text: letter, matches });
    at += folded.length;
  }
  return parts;
}

// A row has two lines for it, so the match comes early, unless little follows it.
function around(text: string, at: number): string {
  const room = Math.max(lengths.lead, lengths.shown - (text.length - at));
  const lead = [...text.slice(Math.max(0, at - 2 * room), at)].slice(-room).join('');
  const start = at - (lead.length === at ? lead : lead.replace(/^\S* /, '')).length;
  const passage = [...text.slice(start, start + 2 * lengths.passage)].slice(0, lengths.passage).join('');
  return (start > 0 ? '…' : '') + passage + (start + passage.length < text.length ? '…' : '');
}
