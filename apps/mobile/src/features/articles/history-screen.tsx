import History from 'lucide-react-native/icons/history';
import { useState, type ReactNode } from 'react';
import { articleEndpoints } from '@desk/core/api/articles';
import type { ArticleVersion } from '@desk/core/model/article';
import { change, useAction } from '../../data/change';
import { usePages } from '../../data/queries';
import { goBack } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/place';
import { Button } from '../../ui/button';
import { List } from '../../ui/list';
import { Mark } from '../../ui/marks';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { Empty } from '../../ui/states';
import { ArticleText, useByline } from './article-text';
import { topics } from './queries';

export default function HistoryScreen({ params: { id } }: ScreenProps<{ id: string }>): ReactNode {
  const pages = usePages(articleEndpoints.listArticleVersions, { params: { id }, query: {} }, { topics });
  const [shown, setShown] = useState<ArticleVersion>();
  const byline = useByline();
  const current = pages.data?.[0]?.version ?? 0;
  const restore = useAction(async (from: number) => {
    setShown(undefined);
    const input = { params: { id }, body: { version: current, from } };
    await change(articleEndpoints.restoreArticle, input, { topics, done: `Version ${from} restored` });
    goBack();
  });

  return (
    <Screen title="History">
      <List
        pages={{ ...pages, data: pages.data?.map((saved) => ({ ...saved, id: String(saved.version) })) }}
        empty={<Empty icon={History} title="No versions" />}
        row={(saved) => (
          <Row
            leads
            title={saved.title}
            detail={`Version ${saved.version} · ${byline(saved)}`}
            trailing={saved.version === current && <Mark label="Current" color="accent" />}
            onPress={() => setShown(saved)}
          />
        )}
      />
      {shown && (
        <Sheet title={`Version ${shown.version}`} onClose={() => setShown(undefined)}>
          <ArticleText article={shown} />
          {shown.version !== current && (
            <Button label="Restore this version" look="primary" onPress={() => restore.run(shown.version)} />
          )}
        </Sheet>
      )}
    </Screen>
  );
}
