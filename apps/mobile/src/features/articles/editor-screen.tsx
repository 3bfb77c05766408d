import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/place';
import { newId } from '../../platform/ids';
import { Screen } from '../../ui/screen';
import { Loaded, Loading } from '../../ui/states';
import { ArticleForm } from './article-form';
import type { EditorParams } from './places';
import { useArticle } from './queries';
import { useUnsavedArticle } from './unsaved-article';
import type { Edited } from './use-article-form';

export default function EditorScreen({ params, setParams }: ScreenProps<EditorParams>): ReactNode {
  // The draft's id becomes the article's. With it in the address, a reload comes back to the draft.
  const [draft] = useState(() => params.draft ?? newId());
  if (params.id) return <StoredArticleEditor id={params.id} />;
  return <Editor id={draft} onEdit={() => params.draft === draft || setParams({ draft })} />;
}

function StoredArticleEditor({ id }: { id: string }): ReactNode {
  const query = useArticle(id);
  if (query.data) return <Editor id={id} latest={query.data} />;
  return (
    <Screen title="Edit article">
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

// The rich-text editor reads its text once, so starting over takes a new form.
function Editor(subject: Edited): ReactNode {
  const [attempt, setAttempt] = useState(0);
  if (!useUnsavedArticle(subject.id).ready) return <Loading />;
  return <ArticleForm key={attempt} {...subject} startOver={() => setAttempt(attempt + 1)} />;
}
