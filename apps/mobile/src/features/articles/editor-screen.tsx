import { useState, type ReactNode } from 'react';
import type { Article } from '@desk/core/model/article';
import { Screen } from '../../ui/screen';
import { Loaded, Loading } from '../../ui/states';
import { ArticleForm } from './article-form';
import { useArticle } from './queries';
import { useUnsavedArticle } from './unsaved-article';

export default function EditorScreen({ params: { id } }: { params: { id?: string } }): ReactNode {
  return id ? <StoredArticleEditor id={id} /> : <Editor />;
}

function StoredArticleEditor({ id }: { id: string }): ReactNode {
  const query = useArticle(id);
  if (query.data) return <Editor latest={query.data} />;
  return (
    <Screen title="Edit article">
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

// The rich-text editor reads its text once, so starting over takes a new form.
function Editor({ latest }: { latest?: Article }): ReactNode {
  const [attempt, setAttempt] = useState(0);
  if (!useUnsavedArticle(latest?.id).ready) return <Loading />;
  return <ArticleForm key={attempt} latest={latest} startOver={() => setAttempt(attempt + 1)} />;
}
