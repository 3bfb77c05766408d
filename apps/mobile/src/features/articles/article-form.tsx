import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ArticleStatus } from '@desk/core/model/article';
import { refusals } from '@desk/core/model/refusal';
import { mayLeave } from '../../navigation/use-leave-guard';
import { Button } from '../../ui/button';
import { Segmented, type Choice } from '../../ui/choice';
import { Field, TextField } from '../../ui/field';
import { Notice } from '../../ui/notice';
import { Group } from '../../ui/row';
import { Body, Screen } from '../../ui/screen';
import { Toggle } from '../../ui/toggle';
import { space } from '../../ui/tokens';
import { CategoryField } from './category-field';
import { Conflict } from './conflict';
import { TextEditor } from './text-editor';
import { useArticleForm, type Edited } from './use-article-form';

const statusChoices: Choice<ArticleStatus>[] = [
  { value: 'draft', label: 'Draft' },
  { value: 'published', label: 'Published' },
];

export function ArticleForm({ startOver, ...edited }: Edited & { startOver: () => void }): ReactNode {
  const { latest } = edited;
  const { form, resumed, theirs, saveMine, discard } = useArticleForm(edited);
  const isDraft = form.values.status === 'draft';

  async function discardAfterAsking(): Promise<void> {
    if (!(await mayLeave({ dirty: form.dirty || resumed }))) return;
    discard();
    startOver();
  }

  return (
    <Screen
      title={latest ? 'Edit article' : 'New article'}
      actions={<Button label="Save" look="primary" busy={form.busy} onPress={form.submit} />}
    >
      {/* Outside what scrolls, so that a failed save is seen from anywhere in a long text. */}
      <View style={{ paddingHorizontal: space.l }}>
        {theirs && (
          <Conflict theirs={theirs} saveMine={saveMine} takeTheirs={() => void discardAfterAsking()} />
        )}
        <Notice
          tone="error"
          message={theirs && form.problem === refusals.changed.message ? undefined : form.problem}
        />
      </View>
      <Body>
        {resumed && !theirs && (
          <Notice message="These are your unsaved changes.">
            <Button label="Discard" look="quiet" onPress={() => void discardAfterAsking()} />
          </Notice>
        )}
        <TextField label="Title" autoFocus={!latest} {...form.field('title')} />
        <CategoryField {...form.field('category')} />
        <TextEditor {...form.field('bodyHtml')} onSubmit={form.submit} />
        <Field
          label="Status"
          hint={isDraft ? 'Only knowledge editors see a draft.' : 'The whole team can read it.'}
        >
          <Segmented label="Status" choices={statusChoices} {...form.field('status')} />
        </Field>
        <Group>
          <Toggle
            label="Public"
            detail={`Customers can read it and AI drafts can use it${isDraft ? ', once it is published' : ''}.`}
            {...form.field('public')}
          />
        </Group>
      </Body>
    </Screen>
  );
}
