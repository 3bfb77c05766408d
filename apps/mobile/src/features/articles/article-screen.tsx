import History from 'lucide-react-native/icons/history';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { articleEndpoints } from '@desk/core/api/articles';
import { gates } from '@desk/core/rules/permissions';
import { change, useAction } from '../../data/change';
import { useOffline } from '../../data/connection';
import { useAllowed } from '../../data/session/store';
import { open } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/place';
import { Button, IconButton } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import { Notice } from '../../ui/notice';
import { Body, Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { ArticleText } from './article-text';
import { editArticlePlace, historyPlace, knowledgePlace } from './places';
import { topics, useArticle } from './queries';
import { useUnsavedArticle } from './unsaved-article';

export function ArticleScreen({ params: { id } }: ScreenProps<{ id: string }>): ReactNode {
  const query = useArticle(id);
  const mayEdit = useAllowed(gates.editArticles) && query.data !== undefined;
  const unsaved = useUnsavedArticle(id);
  const offline = useOffline();
  const edit = (): void => open(editArticlePlace, { id });
  const remove = useAction(async () => {
    const sure = await confirm({
      title: 'Delete this article?',
      message: 'It goes for good, with all its versions. To only hide it, make it a draft.',
      yes: 'Delete article',
      danger: true,
    });
    if (!sure) return;
    await change(articleEndpoints.deleteArticle, { params: { id } }, { topics, done: 'Article deleted' });
    unsaved.drop();
    open(knowledgePlace);
  });

  const actions = (
    <>
      <IconButton
        label="Delete"
        icon={Trash}
        disabled={offline || remove.busy}
        onPress={() => remove.run()}
      />
      <IconButton label="History" icon={History} onPress={() => open(historyPlace, { id })} />
      <Button label="Edit" look="quiet" onPress={edit} />
    </>
  );
  return (
    <Screen title="Article" actions={mayEdit && actions}>
      <Loaded query={query}>
        {(article) => (
          <Body refresh={() => query.refetch()}>
            {mayEdit && unsaved.values && (
              <Notice message="You have unsaved changes to this article.">
                <Button label="Continue" look="quiet" onPress={edit} />
              </Notice>
            )}
            <ArticleText large article={article} />
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
