import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { gates } from '@desk/core/rules/permissions';
import { useAllowed } from '../../data/session/store';
import type { ListProps } from '../../extend/feature';
import { open, replace } from '../../navigation/navigate';
import { IconButton } from '../../ui/button';
import { Chip, ChipRow } from '../../ui/chip';
import { ChoiceChip } from '../../ui/choice';
import { formatCount } from '../../ui/format';
import { Divider } from '../../ui/layout';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { Empty } from '../../ui/states';
import { space } from '../../ui/tokens';
import { ArticleRow } from './article-row';
import { articlePlace, newArticlePlace, type KnowledgeParams } from './places';
import { useArticles, useCategories } from './queries';

export function KnowledgeScreen({ params, setParams, selectedId }: ListProps<KnowledgeParams>): ReactNode {
  const { q, category } = params;
  const mayEdit = useAllowed(gates.editArticles);
  const onlyDrafts = mayEdit && params.status === 'draft';
  const articles = useArticles({ q, category, status: onlyDrafts ? 'draft' : undefined });
  const categories = useCategories().map(({ name, count }) => ({
    value: name,
    label: name,
    detail: formatCount(count, 'article'),
  }));
  const write = { label: 'New article', onPress: () => open(newArticlePlace) };
  const clear = {
    label: 'Clear filters',
    onPress: () => setParams({ q: undefined, category: undefined, status: undefined }),
  };

  return (
    <Screen title="Knowledge" actions={mayEdit && <IconButton {...write} icon={Plus} color="accent" />}>
      <View style={{ paddingHorizontal: space.l }}>
        <SearchField
          label="Search articles"
          value={q ?? ''}
          onChange={(text) => setParams({ q: text || undefined })}
        />
      </View>
      <ChipRow>
        <ChoiceChip<string | undefined>
          label="Category"
          choices={[{ value: undefined, label: 'All categories' }, ...categories]}
          value={category}
          shown={{ label: category ?? 'All categories' }}
          selected={category !== undefined}
          onChange={(chosen) => setParams({ category: chosen })}
        />
        {mayEdit && (
          <Chip
            label="Drafts"
            selected={onlyDrafts}
            onPress={() => setParams({ status: onlyDrafts ? undefined : 'draft' })}
          />
        )}
      </ChipRow>
      <Divider />
      <List
        pages={articles}
        row={(article) => (
          <ArticleRow
            article={article}
            selected={article.id === selectedId}
            onPress={() => (selectedId ? replace : open)(articlePlace, { id: article.id })}
          />
        )}
        empty={
          q || category || onlyDrafts ? (
            <Empty icon={SearchX} title="No articles match" hint="Try fewer or other words." action={clear} />
          ) : (
            <Empty
              icon={BookOpen}
              title="No articles yet"
              hint={
                mayEdit
                  ? 'Write an answer down once, and reuse it in any reply.'
                  : 'Articles appear here once a knowledge editor publishes them.'
              }
              action={mayEdit && write}
            />
          )
        }
      />
    </Screen>
  );
}
