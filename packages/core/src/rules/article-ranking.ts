import type { ArticleContent } from '../model/article';
import { plainText } from './rich-text';
import { searchTerms, wordsOf } from './search-words';
import { isFiller, mainTopics, stem, topicWords } from './topic-words';

const topicsKept = 40;

/** What an article is ranked by. It is small, so the server stores it and ranks without reading bodies. */
export interface ArticleProfile {
  /** The title's words. Each list has a space before every word. */
  titleWords: string;
  /** The main topics of category and body, the most frequent first. */
  topics: string;
}

type Text = Pick<ArticleContent, 'title' | 'category' | 'bodyHtml'>;

export function profileOf({ title, category, bodyHtml }: Text): ArticleProfile {
  const listed = (words: string[]): string => words.map((word) => ` ${word}`).join('');
  return {
    titleWords: listed(wordsOf(title)),
    topics: listed([...topicWords(category), ...mainTopics(plainText(bodyHtml), topicsKept)]),
  };
}

/** The words under which an article is found: as written, and with "Wi-Fi" joined up. */
export function findableWords(text: string): string[] {
  return [...new Set([...wordsOf(text), ...topicWords(text)])];
}

export function findableBody({ category, bodyHtml }: Text): string[] {
  return findableWords(`${category}\n${plainText(bodyHtml)}`);
}

/** Word beginnings to look for. "How do I get refunds" looks for "refund". */
export function articleTerms(query: string): string[] {
  const [words = []] = searchTerms(query);
  const telling = words.filter((word) => !isFiller(word));
  return telling.length > 0 ? [...new Set(telling.map(stem))] : words;
}

/** The best first: words in the title, then the title that has least else, then the body most about them. */
export function ranked<Found extends ArticleProfile>(articles: Found[], terms: string[]): Found[] {
  return articles
    .map((article) => ({ article, score: relevance(article, terms) }))
    .sort((first, second) => second.score - first.score)
    .map(({ article }) => article);
}

function relevance({ titleWords, topics }: ArticleProfile, terms: string[]): number {
  let score = 0;
  for (const term of terms) {
    if (titleWords.includes(` ${term}`)) score += 4 + (8 * term.length) / titleWords.length;
    const place = topics.indexOf(` ${term}`);
    if (place >= 0) score += 40 / (40 + place);
  }
  return score;
}
