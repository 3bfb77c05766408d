import type { ReactNode } from 'react';
import { whoeverUsesIt } from '@desk/core/model/macro';
import { priorities, ticketTypes } from '@desk/core/model/ticket';
import { alongStatuses } from '@desk/core/model/triage';
import { useViewer } from '../../data/session/store';
import { ChoiceField, type Choice } from '../../ui/choice';
import { literalInput, TextField } from '../../ui/field';
import { capitalized } from '../../ui/format';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import type { Form } from '../../ui/use-form';
import { useAssigneeChoices } from '../tickets';
import type { MacroValues } from './macro-values';

const unchanged = { value: undefined, label: 'Leave as it is' };

function choicesOf<Value extends string>(values: readonly Value[]): Choice<Value | undefined>[] {
  return [unchanged, ...values.map((value) => ({ value, label: capitalized(value) }))];
}

export function ChangesFields({ form: { field, values } }: { form: Form<MacroValues> }): ReactNode {
  const { uid } = useViewer().member;
  const assignees = useAssigneeChoices().filter(
    ({ value }) => value !== uid || values.shared || values.assigneeUid === uid,
  );
  return (
    <>
      <Stack style={{ marginTop: space.s }}>
        <Text strong heading={2}>
          Change the ticket too
        </Text>
        <Text size="small" color="muted">
          These are shown before sending, and made with it.
        </Text>
      </Stack>
      <ChoiceField label="Status" choices={choicesOf(alongStatuses)} {...field('status')} />
      {values.status === 'resolved' && (
        <TextField label="Resolution note" hint="Only your team sees this." {...field('resolutionNote')} />
      )}
      <ChoiceField label="Priority" choices={choicesOf(priorities)} {...field('priority')} />
      <ChoiceField
        label="Assignee"
        choices={[unchanged, { value: whoeverUsesIt, label: 'Whoever uses it' }, ...assignees]}
        {...field('assigneeUid')}
      />
      <ChoiceField label="Type" choices={choicesOf(ticketTypes)} {...field('type')} />
      <TextField label="Add tags" hint="Separate them with commas." {...literalInput} {...field('addTags')} />
      <TextField label="Remove tags" {...literalInput} {...field('removeTags')} />
    </>
  );
}
