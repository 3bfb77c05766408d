import { useState } from 'react';
import { articleEndpoints } from '@desk/core/api/articles';
import {
  articleFieldsSchema,
  blankArticle,
  type Article,
  type ArticleContent,
} from '@desk/core/model/article';
import { change } from '../../data/change';
import { goBack, replace } from '../../navigation/navigate';
import { newId } from '../../platform/ids';
import { editedPart, useForm, type Form } from '../../ui/use-form';
import { articlePlace, editArticlePlace, newArticlePlace } from './places';
import { topics } from './queries';
import { useUnsavedArticle } from './unsaved-article';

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

/** `latest` follows the server, and is undefined for a new article. What is being edited does not follow it. */
export function useArticleForm(latest: Article | undefined): ArticleEditing {
  const unsaved = useUnsavedArticle(latest?.id);
  const [{ opened, earlier, id, version }] = useState(() => ({
    opened: latest ?? blankArticle,
    earlier: unsaved.values,
    id: latest?.id ?? unsaved.values?.id ?? newId(),
    version: unsaved.values?.version ?? latest?.version ?? 0,
  }));

  const form = useForm({
    schema: articleFieldsSchema,
    initial: { ...opened, ...earlier },
    onEdit: (values) => keep(values, unsaved.values?.sent),
    onSubmit: (valid) => (latest ? saveOver(version, valid) : create(valid)),
  });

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
      : { place: newArticlePlace, params: {} };
    unsaved.save({
      label: 'Article',
      title: values.title,
      ...where,
      values: { ...edited, id, version, sent },
    });
  }

  async function create(content: ArticleContent): Promise<void> {
    keep(content, true);
    const stored = await change(articleEndpoints.createArticle, { body: { id, ...content } }, effects);
    // An earlier attempt may have arrived though its answer did not, and the text has moved on since.
    const arrivedBefore =
      unsaved.values?.sent && JSON.stringify(editedIn(stored)) !== JSON.stringify(editedIn(content));
    if (arrivedBefore) await patch(stored.version, content);
    unsaved.drop();
    replace(articlePlace, { id });
  }

  async function saveOver(over: number, content: ArticleContent): Promise<void> {
    await patch(over, editedPart(content, editedIn(form.values)));
    unsaved.drop();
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
    discard: unsaved.drop,
  };
}
