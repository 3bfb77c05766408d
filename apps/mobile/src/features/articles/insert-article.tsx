import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import type { Article } from '@desk/core/model/article';
import type { Ticket } from '@desk/core/model/ticket';
import { audienceOf } from '@desk/core/rules/article-audience';
import { textToHtml } from '@desk/core/rules/rich-text';
import type { Composing } from '../../extend/slots';
import { IconButton } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import { Stack } from '../../ui/layout';
import { SearchField } from '../../ui/search-field';
import { Sheet } from '../../ui/sheet';
import { Empty, Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { ArticleRow } from './article-row';
import { useArticles, useSuggestions } from './queries';

export function InsertArticle({ ticket, kind, insertHtml }: Composing): ReactNode {
  const [picking, setPicking] = useState(false);

  async function insert(article: Article): Promise<void> {
    setPicking(false);
    const meantForReader = kind === 'internal_note' || audienceOf(article) === 'customers';
    const question = {
      title: 'This article is for the team only',
      message: `“${article.title}” is not public. In a reply, the customer will read it.`,
      yes: 'Insert anyway',
    };
    if (meantForReader || (await confirm(question)))
      insertHtml(article.bodyHtml || textToHtml(article.title));
  }

  return (
    <>
      <IconButton label="Insert article" icon={BookOpen} onPress={() => setPicking(true)} />
      {picking && (
        <ArticlePicker
          ticket={ticket}
          onPick={(article) => void insert(article)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

interface PickerProps {
  ticket: Ticket;
  onPick: (article: Article) => void;
  onClose: () => void;
}

function ArticlePicker({ ticket, onPick, onClose }: PickerProps): ReactNode {
  const [q, setQ] = useState('');
  const articles = useArticles({ q: q || undefined, status: 'published', limit: 20 });
  const suggestions = useSuggestions(ticket);
  const suggested = q ? [] : suggestions;
  const listed = (title: string, rows: Article[]): ReactNode =>
    rows.length > 0 && (
      <>
        <Text
          size="small"
          strong
          color="muted"
          heading={3}
          style={{ paddingHorizontal: space.l, paddingTop: space.l }}
        >
          {title}
        </Text>
        {rows.map((article) => (
          <ArticleRow key={article.id} article={article} onPress={() => onPick(article)} />
        ))}
      </>
    );

  return (
    <Sheet flush tall title="Insert article" onClose={onClose}>
      <Stack style={{ paddingHorizontal: space.l }}>
        <SearchField label="Search articles" value={q} onChange={setQ} />
      </Stack>
      {listed('Suggested', suggested)}
      <Loaded query={articles}>
        {(found) =>
          found.length > 0 ? (
            listed(
              q ? 'Best matches' : 'Recently updated',
              found.filter(({ id }) => !suggested.some((other) => other.id === id)),
            )
          ) : (
            <Empty icon={SearchX} title={q ? 'No articles match' : 'No published articles yet'} />
          )
        }
      </Loaded>
    </Sheet>
  );
}
