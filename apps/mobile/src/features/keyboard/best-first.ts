import { matchesTerms, wordsOf } from '@desk/core/rules/search-words';

interface Named {
  label: string;
  group: string;
}

/** The items in which every typed word begins a word: first by their own name, then with their group's. */
export function bestFirst<Item>(items: Item[], text: string, nameOf: (item: Item) => Named): Item[] {
  const typed = wordsOf(text);
  if (typed.length === 0) return text === '' ? items : [];
  const fits = (name: string): boolean => matchesTerms(wordsOf(name), [typed]);
  const tests: ((name: Named) => boolean)[] = [
    ({ label }) => wordsOf(label).join(' ') === typed.join(' '),
    ({ label }) => wordsOf(label).join(' ').startsWith(typed.join(' ')),
    ({ label }) => fits(label),
    ({ label, group }) => fits(`${group} ${label}`),
  ];
  return [...new Set(tests.flatMap((passes) => items.filter((item) => passes(nameOf(item)))))];
}
