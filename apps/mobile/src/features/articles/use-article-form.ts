import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { articleEndpoints } from '@desk/core/api/articles';
import {
  articleFieldsSchema,
  blankArticle,
  type Article,
  type ArticleContent,
} from '@desk/core/model/article';
import { useAppIsInFront } from '../../data/cache';
import { change } from '../../data/change';
import { goBack, replace } from '../../navigation/navigate';
import { editedPart, useForm, type Form } from '../../ui/use-form';
import { articlePlace, editArticlePlace, newArticlePlace } from './places';
import { topics } from './queries';
import { useUnsavedArticle } from './unsaved-article';

export interface Edited {
  id: string;
  /** It follows the server, and is undefined for a new article. What is being edited does not follow it. */
  latest?: Article;
  onEdit?: () => void;
}

export interface ArticleEditing {
  form: Form<ArticleContent, ArticleContent>;
  /** What was typed on an earlier visit is in the form. */
  resumed: boolean;
  /** The article as someone else has saved it since the editing began. */
  theirs: Article | undefined;
  /** Saves the edited fields on top of `theirs`. */
  saveMine(this: void): void;
  discard(this: void): void;
}

const effects = { topics, done: 'Article saved' };

export function useArticleForm({ id, latest, onEdit }: Edited): ArticleEditing {
  const unsaved = useUnsavedArticle(id);
  const [{ opened, earlier, version }] = useState(() => ({
    opened: latest ?? blankArticle,
    earlier: unsaved.values,
    version: unsaved.values?.version ?? latest?.version ?? 0,
  }));
  const isDone = useRef(false);

  const form = useForm({
    schema: articleFieldsSchema,
    initial: { ...opened, ...earlier },
    onEdit(values) {
      keep(values, unsaved.values?.sent);
      onEdit?.();
    },
    onSubmit: (valid) => (latest ? saveOver(version, valid) : create(valid)),
  });

  // Tabs that edit one article share its draft. It is that of the tab in front, and outlives the other's save.
  const [isInFront, isKept] = [useAppIsInFront(), unsaved.values !== undefined];
  const keepOwn = useEffectEvent(() => {
    const hasEdits = Object.keys(editedIn(form.values)).length > 0;
    if (hasEdits && !isDone.current) keep(form.values, unsaved.values?.sent);
  });
  useEffect(() => void (isInFront && keepOwn()), [isInFront]);
  useEffect(() => void (isKept || keepOwn()), [isKept]);

  function finish(): void {
    isDone.current = true;
    unsaved.drop();
  }

  function editedIn(values: ArticleContent): Partial<ArticleContent> {
    const names = Object.keys(blankArticle) as (keyof ArticleContent)[];
    return Object.fromEntries(
      names.filter((name) => values[name] !== opened[name]).map((name) => [name, values[name]]),
    );
  }

  function keep(values: ArticleContent, sent = false): void {
    const edited = editedIn(values);
    if (Object.keys(edited).length === 0) return unsaved.drop();
    const where = latest
      ? { place: editArticlePlace, params: { id } }
      : { place: newArticlePlace, params: { draft: id } };
    unsaved.save({
      label: 'Article',
      title: values.title,
      ...where,
      values: { ...edited, version, sent },
    });
  }

  async function create(content: ArticleContent): Promise<void> {
    keep(content, true);
    const stored = await change(articleEndpoints.createArticle, { body: { id, ...content } }, effects);
    // An earlier attempt may have arrived though its answer did not, and the text has moved on since.
    const arrivedBefore =
      unsaved.values?.sent && JSON.stringify(editedIn(stored)) !== JSON.stringify(editedIn(content));
    if (arrivedBefore) await patch(stored.version, content);
    finish();
    replace(articlePlace, { id });
  }

  async function saveOver(over: number, content: ArticleContent): Promise<void> {
    await patch(over, editedPart(content, editedIn(form.values)));
    finish();
    goBack();
  }

  async function patch(over: number, changes: Partial<ArticleContent>): Promise<void> {
    await change(
      articleEndpoints.editArticle,
      { params: { id }, body: { ...changes, version: over } },
      effects,
    );
  }

  return {
    form,
    resumed: earlier !== undefined,
    theirs: latest && latest.version > version && !form.busy ? latest : undefined,
    saveMine: () => form.tryOut((valid) => saveOver(latest?.version ?? version, valid)),
    discard: finish,
  };
}
