import { articleLimits, type Article } from '@desk/core/model/article';
import { pageLimits } from '@desk/core/model/page';
import type { TimelineItem } from '@desk/core/model/timeline';
import { readableBy, type Audience } from '@desk/core/rules/article-audience';
import { plainText } from '@desk/core/rules/rich-text';
import { mainTopics, topicWords } from '@desk/core/rules/topic-words';
import type { Read } from '../../desk/desk';
import { loadTicket, readTimeline } from '../tickets';
import { articlesByKey } from './access';
import { distinct, havingWords, type Candidate } from './search-index';

const limits = { characters: 4000, searched: 16, paired: 6 };

/** What a customer needs help with. */
export interface Need {
  subject: string;
  text: string;
}

export interface Match {
  article: Article;
  /** The customer named most of what the title names, so it can be offered without a look. */
  sure: boolean;
}

export async function suggestArticles(read: Read, ticketId: string): Promise<Article[]> {
  const ticket = await loadTicket(read, ticketId);
  const { items } = await readTimeline(read, ticket, { limit: pageLimits.usual });
  return (await matchArticles(read, 'team', needIn(ticket.subject, items))).map(({ article }) => article);
}

/** The customer's newest words come first, and so survive the cut. */
export function needIn(subject: string, items: TimelineItem[]): Need {
  const messages = items.filter(({ kind }) => kind === 'customer_message').reverse();
  const texts = messages.map(({ bodyHtml }) => plainText(bodyHtml).slice(0, limits.characters / 4));
  return { subject, text: texts.join('\n').slice(0, limits.characters) };
}

export async function matchArticles(read: Read, reader: Audience, need: Need): Promise<Match[]> {
  const among = readableBy(reader);
  const subject = new Set(topicWords(need.subject));
  const said = new Set([...subject, ...mainTopics(need.text, Infinity)]);
  const best = (await candidatesFor(read, among, [...said]))
    .map((candidate) => ({ key: candidate.key, ...fit(candidate, said, subject) }))
    .filter(({ plausible }) => plausible)
    .sort((first, second) => second.score - first.score)
    .slice(0, articleLimits.suggestions);
  const keys = best.map(({ key }) => key);
  return (await articlesByKey(read, among, keys)).map((article) => ({
    article,
    sure: best.some(({ key, sure }) => sure && key === article.key),
  }));
}

// Titles with two of the words are sought apart, or a common word's many titles would crowd them out.
async function candidatesFor(read: Read, among: Audience[], said: string[]): Promise<Candidate[]> {
  const words = said.filter((word) => word.length > 1).slice(0, limits.searched);
  const main = words.slice(0, limits.paired);
  const pairs = main.flatMap((word, index) => main.slice(index + 1).map((other) => [word, other]));
  const ways = [pairs, words.map((word) => [word])].filter((terms) => terms.length > 0);
  const found = await Promise.all(
    ways.map((terms) => havingWords(read, { among }, { terms, titleOnly: true })),
  );
  return distinct(found.flat());
}

function fit(
  { titleWords, topics }: Candidate,
  said: Set<string>,
  subject: Set<string>,
): { score: number; plausible: boolean; sure: boolean } {
  const title = topicWords(titleWords.replace(/ (e|wi|re) /g, ' $1-'));
  const named = title.filter((word) => said.has(word));
  const inSubject = named.filter((word) => subject.has(word)).length;
  const share = named.length / Math.max(1, title.length);
  const inBody = new Set(topics.split(' ').filter((word) => said.has(word) && !title.includes(word))).size;
  return {
    score: 4 * share + named.length + inSubject + Math.min(inBody, 6) / 2,
    plausible: named.length > 1 || (named.length === 1 && (inBody > 1 || (inSubject > 0 && share >= 0.5))),
    sure: named.length > 1 ? share > 2 / 3 || (share >= 0.6 && inBody > 1) : share === 1 && inBody > 1,
  };
}
