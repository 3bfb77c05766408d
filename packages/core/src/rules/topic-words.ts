import { fold, wordsOf } from './search-words';

// English words that say nothing about a subject. Text in another language simply keeps all its words.
const fillers = new Set(
  `a about after again all also am an and any anyone anything are aren as at be because been before being
  but by can cannot cant could couldn d dear did didn didnt do does doesn doesnt doing don dont even fix for
  from get gets getting got guys had has have haven having he hello help her here hey hi him his how i if
  im in into is isn issue issues it its ive just keep keeps know let like ll m may me might more much must
  my need needs no not now of on one only or our out please pls problem problems re really regards s she
  should so some still such t than thank thanks that the their them then there these they this those
  though to too tried try trying u up us use using ve very want was wasn way we were what when where which
  while who why will with won wont would yes yet you your`.split(/\s+/),
);

/**
 * The part that a word's English forms share: "charge", "charged" and "charges" give "charg". It is always a
 * beginning of the word, so an index of whole words finds them all by it.
 */
export function stem(word: string): string {
  const root = /^([a-z]{3,}?)(?:ies|ied|ings?|ed|es|(?<![siu])s|e|(?<![aeo])y)$/.exec(word)?.[1];
  if (!root || (root.length < 4 && !/[aeiou]/.test(root))) return word;
  return /(?:ing|ed)$/.test(word) ? root.replace(/(?<=..)([bgmnprt])\1$/, '$1') : root;
}

export function isFiller(word: string): boolean {
  return fillers.has(word);
}

/** The distinct stems that say what a text is about, in the order in which they first appear. */
export function topicWords(text: string): string[] {
  // "Wi-Fi" and "wifi" are one word, and a link's parts are nobody's words.
  const joined = fold(text)
    .replace(/https?:\/\/\S+/g, ' ')
    .replace(/\b(e|wi|re|log|sign)-(?=[a-z])/g, '$1');
  const words = wordsOf(joined).filter((word) => !isFiller(word));
  return [...new Set(words.map(stem))];
}

/** The `most` topic words that the most sentences share. Among equals, the earlier comes first. */
export function mainTopics(text: string, most: number): string[] {
  const counts = new Map<string, number>();
  for (const sentence of text.split(/[.!?]\s|\n/)) {
    for (const word of topicWords(sentence)) counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  return [...counts]
    .sort(([, first], [, second]) => second - first)
    .slice(0, most)
    .map(([word]) => word);
}
