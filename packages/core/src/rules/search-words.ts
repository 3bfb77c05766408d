export const searchLimits = { wordLength: 40, wordsInQuery: 16, gram: 4, shortestPhone: 6 };

/** Any one of the lists may match; within a list, every term must begin some word. */
export type SearchTerms = string[][];

// Scripts written without spaces, and Korean, whose particles join the word before them.
const unspacedScripts = ['Han', 'Hiragana', 'Katakana', 'Hangul', 'Thai', 'Lao', 'Khmer', 'Myanmar'];
const unspaced = `${unspacedScripts.map((script) => `\\p{Script=${script}}`).join('')}ー`;
const unspacedStart = new RegExp(`^[${unspaced}]`, 'u');
const runs = new RegExp(`[${unspaced}]+|(?:(?![${unspaced}])[\\p{L}\\p{N}][\\p{M}]*)+`, 'gu');

// Accents, Hebrew and Arabic vowel marks, and invisible joiners. Other marks are parts of letters.
const ignored = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|[\ufe00-\ufe0f]|\p{Cf}/gu;
const plainLetters: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};

export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ignored, '')
    .replace(/[ßæœøđłıς]/g, (letter) => plainLetters[letter] ?? letter)
    .normalize('NFC');
}

/** The distinct words under which a text is found. An unspaced run gives one from each character on. */
export function wordsOf(text: string): string[] {
  const words = new Set<string>();
  for (const run of fold(text).match(runs) ?? []) {
    for (const word of unspacedStart.test(run) ? gramsOf(run) : [shortened(run)]) words.add(word);
  }
  return [...words];
}

export function contactWords(contact: { name: string; email: string; phone: string | null }): string[] {
  const phone = contact.phone ?? '';
  return [...wordsOf(`${contact.name} ${contact.email} ${phone}`), ...phoneForms(phone)];
}

/** What someone typed into a search box. It has no operators: punctuation only separates words. */
export function searchTerms(query: string): SearchTerms {
  const words = (fold(query).match(runs) ?? []).flatMap((run) => {
    if (!unspacedStart.test(run)) return shortened(run);
    const grams = gramsOf(run);
    return grams.slice(0, Math.max(1, grams.length - searchLimits.gram + 1));
  });
  const terms = [...new Set(words)].slice(0, searchLimits.wordsInQuery);
  const phones = /^[\d\s+()./-]+$/.test(query) ? phoneForms(query) : [];
  return terms.length > 0 ? [terms, ...phones.map((form) => [form])] : [];
}

/** The same search without an index, for records held on the device. */
export function matchesTerms(words: string[], terms: SearchTerms): boolean {
  return terms.some((all) => all.every((term) => words.some((word) => word.startsWith(term))));
}

/** Where the terms are found in folded text, as ranges. */
export function rangesOf(folded: string, terms: string[]): [start: number, end: number][] {
  return [...folded.matchAll(runs)].flatMap(({ 0: run, index }) =>
    terms.flatMap((term): [number, number][] => {
      const at = run.indexOf(term);
      return at === 0 || (at > 0 && unspacedStart.test(run)) ? [[index + at, index + at + term.length]] : [];
    }),
  );
}

export function ticketNumberIn(query: string): number | undefined {
  const digits = /^#?\s?([1-9]\d{0,8})$/.exec(query.normalize('NFKC').trim())?.[1];
  return digits === undefined ? undefined : Number(digits);
}

function shortened(word: string): string {
  return word.length > searchLimits.wordLength ? [...word].slice(0, searchLimits.wordLength).join('') : word;
}

function gramsOf(run: string): string[] {
  const characters = [...run];
  return characters.map((_, start) => characters.slice(start, start + searchLimits.gram).join(''));
}

// A country code has one to three digits, so each possibility is a form of the number.
function phoneForms(phone: string): string[] {
  const digits = phone.replace(/\D/g, '');
  const whole = digits.replace(/^0+/, '');
  const hasCountryCode = phone.includes('+') || digits.startsWith('00') || whole.length > 10;
  const national = (hasCountryCode ? [1, 2, 3] : [])
    .map((length) => whole.slice(length).replace(/^0+/, ''))
    .filter((form) => form.length >= searchLimits.shortestPhone);
  return whole.length > 3 ? [whole, ...national].map(shortened) : [];
}
