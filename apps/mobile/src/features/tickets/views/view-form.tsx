import type { ReactNode } from 'react';
import { queueEndpoints, sharedViewGate } from '@desk/core/api/queues';
import { newViewSchema, type ListParams, type SavedView } from '@desk/core/model/queue';
import { change, useAction } from '../../../data/change';
import { useAllowed } from '../../../data/session/store';
import { Button } from '../../../ui/button';
import { confirm } from '../../../ui/confirm';
import { TextField } from '../../../ui/field';
import { Notice } from '../../../ui/notice';
import { Group } from '../../../ui/row';
import { Sheet } from '../../../ui/sheet';
import { Submit } from '../../../ui/submit';
import { Toggle } from '../../../ui/toggle';
import { useForm } from '../../../ui/use-form';
import { filterIn, isSameFilter } from './standard-queues';

interface Props {
  /** Without it, the list's filters are saved as a new one. */
  view?: SavedView;
  params: ListParams;
  onClose: () => void;
}

const topics = ['views'];

export default function ViewForm({ view, params, onClose }: Props): ReactNode {
  const mayShare = useAllowed(sharedViewGate);
  const form = useForm({
    schema: newViewSchema,
    initial: {
      name: view?.name ?? '',
      shared: view?.shared ?? false,
      filter: view?.filter ?? filterIn(params),
    },
    version: view?.version,
    async onSubmit(body, { version }) {
      const effects = { topics, done: 'View saved' };
      await (view
        ? change(queueEndpoints.editView, { params: { id: view.id }, body: { ...body, version } }, effects)
        : change(queueEndpoints.createView, { body }, effects));
      onClose();
    },
  });
  const remove = useAction(async ({ id, name, shared }: SavedView) => {
    onClose();
    const message = `${shared ? 'The whole team loses this view. ' : ''}Its tickets stay as they are.`;
    if (await confirm({ title: `Delete ${name}?`, message, yes: 'Delete view', danger: true }))
      await change(queueEndpoints.deleteView, { params: { id } }, { topics, done: 'View deleted' });
  });
  const filter = form.field('filter');
  const mayReplace = view && !isSameFilter(view.filter, params) && !isSameFilter({}, params);
  return (
    <Sheet title={view ? 'Edit view' : 'Save as a view'} onClose={onClose}>
      <TextField autoFocus={!view} label="Name" onSubmitEditing={form.submit} {...form.field('name')} />
      {(mayShare || mayReplace) && (
        <Group>
          {mayShare && (
            <Toggle
              label="Share with the team"
              detail="“Me” in a filter means whoever is looking"
              {...form.field('shared')}
            />
          )}
          {mayReplace && (
            <Toggle
              label="Use the filters that are set now"
              value={isSameFilter(filter.value, params)}
              onChange={(replace) => filter.onChange(replace ? filterIn(params) : view.filter)}
            />
          )}
        </Group>
      )}
      <Notice tone="error" message={filter.error} />
      <Submit form={form} label="Save" />
      {view && <Button look="danger" label="Delete view" onPress={() => remove.run(view)} />}
    </Sheet>
  );
}
