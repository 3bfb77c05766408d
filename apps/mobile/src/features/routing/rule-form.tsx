import { useMemo, type ReactNode } from 'react';
import { z } from 'zod';
import { isRefusal } from '@desk/core/model/refusal';
import { routingRuleSchema, type RoutingRule } from '@desk/core/model/routing';
import { priorities } from '@desk/core/model/ticket';
import { useAction } from '../../data/change';
import { useOffline } from '../../data/connection';
import { useMembers } from '../../data/members';
import { mayLeave, useLeaveGuard } from '../../navigation/use-leave-guard';
import { Button } from '../../ui/button';
import { ChipsField } from '../../ui/chips-field';
import { ChoiceField, type Choice } from '../../ui/choice';
import { confirm } from '../../ui/confirm';
import { literalInput, TextField } from '../../ui/field';
import { capitalized } from '../../ui/format';
import { Inline } from '../../ui/layout';
import { Group } from '../../ui/row';
import { Body } from '../../ui/screen';
import { Submit } from '../../ui/submit';
import { Text } from '../../ui/text';
import { Toggle } from '../../ui/toggle';
import { useForm, type FieldState } from '../../ui/use-form';
import { Conditions } from './conditions';
import { nameOf } from './wording';

type Values = Omit<RoutingRule, 'tags'> & { tags: string };

const formSchema = z.preprocess(
  ({ tags, ...rest }: Values) => ({ ...rest, tags: tags.split(',').filter((tag) => tag.trim()) }),
  routingRuleSchema,
);

const priorityChoices: Choice<RoutingRule['priority']>[] = [
  { value: null, label: 'Leave it' },
  ...priorities.map((value) => ({ value, label: capitalized(value) })),
];

const assignChoices: Choice<RoutingRule['assign']>[] = [
  { value: 'nobody', label: 'Nobody' },
  { value: 'chosen', label: 'A person, or several in turn' },
  { value: 'everyone', label: 'Everyone in turn' },
];

interface Props {
  rule: RoutingRule;
  version: number;
  onSave: (rule: RoutingRule, version: number) => Promise<unknown>;
  onDelete?: () => Promise<unknown>;
  onClose: () => void;
}

export function RuleForm({ rule, version, onSave, onDelete, onClose }: Props): ReactNode {
  const form = useForm({
    schema: formSchema,
    initial: useMemo((): Values => ({ ...rule, tags: rule.tags.join(', ') }), [rule]),
    version,
    onSubmit: (valid, edit) => onSave(valid, edit.version).then(onClose),
  });
  useLeaveGuard(form);
  const offline = useOffline();
  const remove = useAction(async () => {
    const message = 'Tickets that it has routed stay as they are.';
    if (await confirm({ title: `Delete ${rule.name}?`, message, yes: 'Delete', danger: true }))
      await onDelete?.().then(onClose);
  });
  const errors = Object.entries((isRefusal(form.error) && form.error.body.fields) || {});
  const errorIn = (part: string): string | undefined =>
    errors.find(([path]) => `${path}.`.startsWith(`${part}.`))?.[1];
  const isMarked = errorIn('conditions') ?? errorIn('tags');
  return (
    <Body width="form">
      <TextField label="Name" hint="The timeline shows it." {...form.field('name')} />
      <Conditions
        conditions={form.field('conditions')}
        match={form.field('match')}
        errorAt={(index) => errorIn(`conditions.${index}`)}
      />
      <Text strong heading={2}>
        Then
      </Text>
      <ChoiceField label="Set the priority" choices={priorityChoices} {...form.field('priority')} />
      <TextField
        label="Add tags"
        hint="Separate them with commas."
        {...literalInput}
        {...form.field('tags')}
        error={errorIn('tags')}
      />
      <ChoiceField
        label="Assign to"
        hint="Whoever is away is passed over."
        choices={assignChoices}
        {...form.field('assign')}
      />
      {form.values.assign === 'chosen' && <People {...form.field('assigneeUids')} />}
      <Group>
        <Toggle label="Use this rule" {...form.field('enabled')} />
      </Group>
      <Submit
        form={{ ...form, problem: isMarked ? undefined : form.problem }}
        label="Save"
        disabled={offline}
      />
      <Inline style={{ justifyContent: 'space-between' }}>
        <Button
          look="quiet"
          label="Cancel"
          onPress={() => void mayLeave(form).then((may) => may && onClose())}
        />
        {onDelete && (
          <Button look="danger" label="Delete rule" disabled={offline} onPress={() => remove.run()} />
        )}
      </Inline>
    </Body>
  );
}

function People(field: FieldState<string[]>): ReactNode {
  const choices = useMembers()
    .filter(({ uid, removed }) => !removed || field.value.includes(uid))
    .map((member) => ({ value: member.uid, label: nameOf(member) }));
  return <ChipsField label="People" choices={choices} {...field} />;
}
