import type { Member } from '@desk/core/model/member';
import type { Ticket } from '@desk/core/model/ticket';
import type { CustomerVisibleItem } from '@desk/core/rules/customer-view';
import { plainText } from '@desk/core/rules/rich-text';
import type { Read } from '../../desk/desk';
import { matchArticles, needIn } from '../articles';
import { readSignature } from '../outgoing-mail';
import { articleLink } from '../private-links';
import { conversationOf } from './conversation';
import type { DraftBrief } from './provider';

export async function briefFor(
  read: Read,
  ticket: Ticket,
  items: CustomerVisibleItem[],
  agent: Member,
): Promise<DraftBrief> {
  const agentName = (await readSignature(read, agent.uid)) ? undefined : agent.displayName;
  return { ...conversationOf(ticket, items), agentName, article: await articleFor(read, ticket, items) };
}

/** The public article that surely fits, unless the customer has had it already. */
async function articleFor(
  read: Read,
  ticket: Ticket,
  items: CustomerVisibleItem[],
): Promise<DraftBrief['article']> {
  const replies = items.filter(({ kind }) => kind === 'agent_reply').map(({ bodyHtml }) => bodyHtml);
  const matches = await matchArticles(read, 'customers', needIn(ticket.subject, items));
  const article = matches.find(
    ({ sure, article: { id, excerpt } }) =>
      sure &&
      !replies.some(
        (html) => html.includes(id) || squeezed(plainText(html)).includes(squeezed(excerpt).slice(0, 60)),
      ),
  )?.article;
  if (!article?.excerpt) return undefined;
  const { convert } = await import('html-to-text');
  const text = convert(article.bodyHtml, {
    wordwrap: false,
    selectors: [
      ...['h1', 'h2', 'h3'].map((selector) => ({
        selector,
        options: { uppercase: false, leadingLineBreaks: 2 },
      })),
      { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
      { selector: 'ul', options: { itemPrefix: '• ' } },
    ],
  });
  return {
    title: article.title,
    text: text.replace(/^ (?=\d+\.)/gm, ''),
    url: (await articleLink(read, article.id)) ?? null,
  };
}

// Letters only, since a list's numbers and bullets differ between the article and a reply that holds it.
function squeezed(text: string): string {
  return text.replace(/\P{L}/gu, '');
}
