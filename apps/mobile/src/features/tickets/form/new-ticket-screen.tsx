import { useRef, useState, type ReactNode } from 'react';
import type { LocalFile } from '@desk/core/model/attachment';
import { newTicketSchema, priorities, type Priority } from '@desk/core/model/ticket';
import { gates } from '@desk/core/rules/permissions';
import { useOffline } from '../../../data/connection';
import { useFormDraft, type KeptForm } from '../../../data/drafts/use-form-draft';
import { useAllowed } from '../../../data/session/store';
import { upload } from '../../../data/uploads';
import { replace } from '../../../navigation/navigate';
import type { ScreenProps } from '../../../navigation/place';
import { newId } from '../../../platform/ids';
import { toast } from '../../../platform/toast';
import { Button } from '../../../ui/button';
import { ChoiceField, Segmented } from '../../../ui/choice';
import { Field } from '../../../ui/field';
import { Notice } from '../../../ui/notice';
import { Body, Screen } from '../../../ui/screen';
import { useForm } from '../../../ui/use-form';
import { AttachButton, FileDrop, PickedFiles, useFilesProblem } from '../../attachments';
import { useAssigneeChoices } from '../assignees';
import { fileActions } from '../composer/file-actions';
import { priorityLooks } from '../looks';
import { newTicketPlace, ticketPlace } from '../places';
import { RequestFields, type RequestValues } from './request-fields';
import { saveNewTicket, type Asked } from './save-new-ticket';

type Values = RequestValues & { priority: Priority; assigneeUid: string | null };
/** The draft also keeps what each Save asked for, since any of them may have been stored. */
type Kept = Values & { asked: Asked[] };

const blank: Values = {
  type: 'ticket',
  subject: '',
  description: '',
  contactId: '',
  priority: 'normal',
  assigneeUid: null,
};
const priorityChoices = priorities.map((value) => ({ value, label: priorityLooks[value].label }));

type Props = ScreenProps<{ contactId?: string; draft?: string }>;

export function NewTicketScreen({ params, setParams }: Props): ReactNode {
  // The draft's id becomes the ticket's, so saving again after a lost answer finds the ticket that was stored.
  const [id] = useState(() => params.draft ?? newId());
  const draft = useFormDraft<Kept>(id);
  return (
    <Screen title="New ticket">
      {draft.ready && <NewTicketForm {...{ id, draft, params, setParams }} />}
    </Screen>
  );
}

function NewTicketForm({
  id,
  draft,
  params,
  setParams,
}: Props & { id: string; draft: KeptForm<Kept> }): ReactNode {
  const offline = useOffline();
  const mayAssign = useAllowed(gates.assign);
  const { asked = [], ...typed } = draft.values ?? {};
  const initial = { ...blank, contactId: params.contactId ?? '', ...typed };
  // A file picker answers long after the render that opened it.
  const latest = useRef({ values: initial, files: draft.files, asked });

  function keep(changes: Partial<typeof latest.current>): void {
    const { values, files, asked } = Object.assign(latest.current, changes);
    if (!values.subject.trim() && !values.description.trim() && files.length === 0) return draft.drop();
    draft.save({
      label: 'New ticket',
      title: values.subject,
      place: newTicketPlace,
      params: { draft: id },
      values: { ...values, asked },
      files,
    });
    // With the draft in its address, a reload comes back to it.
    if (params.draft !== id) setParams({ draft: id });
  }
  const { files } = draft;
  const setFiles = (edit: (files: LocalFile[]) => LocalFile[]): void =>
    keep({ files: edit(latest.current.files) });
  const { onAdd, onRemove } = fileActions(setFiles);
  const filesProblem = useFilesProblem(files, 'customer_message') ?? undefined;

  const form = useForm({
    schema: newTicketSchema,
    initial,
    onEdit: (values) => keep({ values }),
    async onSubmit(valid) {
      for (const file of files) await upload(file);
      const earlier = latest.current.asked;
      keep({ asked: [...earlier, { priority: valid.priority, assigneeUid: valid.assigneeUid }] });
      await saveNewTicket({ ...valid, id, attachmentIds: files.map((file) => file.id) }, earlier, mayAssign);
      toast('Ticket created');
      draft.drop();
      replace(ticketPlace, { id });
    },
  });
  return (
    <Body width="form">
      <RequestFields withDescription field={form.field} />
      <Field label="Priority">
        <Segmented label="Priority" choices={priorityChoices} {...form.field('priority')} />
      </Field>
      <ChoiceField label="Assignee" choices={useAssigneeChoices()} {...form.field('assigneeUid')} />
      <PickedFiles {...{ files, onRemove }} />
      <AttachButton withLabel onAdd={onAdd} />
      <FileDrop onAdd={onAdd} />
      <Notice tone="error" message={filesProblem ?? form.problem} />
      {offline && <Notice message="Saving needs a connection. Until then this stays in Drafts." />}
      <Button
        label="Save"
        look="primary"
        disabled={offline || Boolean(filesProblem)}
        busy={form.busy}
        onPress={form.submit}
      />
    </Body>
  );
}
