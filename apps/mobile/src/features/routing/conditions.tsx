import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  conditionFields,
  operators,
  routingLimits,
  type Condition,
  type ConditionField,
  type Operator,
  type RoutingRule,
} from '@desk/core/model/routing';
import { ticketTypes } from '@desk/core/model/ticket';
import { Button, IconButton } from '../../ui/button';
import { ChoiceField, Segmented, type Choice } from '../../ui/choice';
import { literalInput, TextField } from '../../ui/field';
import { capitalized } from '../../ui/format';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, useColors } from '../../ui/tokens';
import type { FieldState } from '../../ui/use-form';
import { fieldNames, operatorNames } from './wording';

const matchChoices: Choice<RoutingRule['match']>[] = [
  { value: 'all', label: 'All hold' },
  { value: 'any', label: 'Any holds' },
];
const fieldChoices = conditionFields.map((value) => ({ value, label: fieldNames[value] }));
const typeChoices: Choice<string>[] = ticketTypes.map((value) => ({ value, label: capitalized(value) }));
const typeOperators: Operator[] = ['is', 'is_not'];

const column = { flexGrow: 1, flexBasis: 180 };
const examples: Partial<Record<ConditionField, string>> = { sender: '@example.com' };

interface Props {
  conditions: FieldState<Condition[]>;
  match: FieldState<RoutingRule['match']>;
  errorAt: (index: number) => string | undefined;
}

export function Conditions({ conditions: { value, onChange }, match, errorAt }: Props): ReactNode {
  const replace = (index: number, instead: Condition[]): void =>
    onChange(value.flatMap((condition, at) => (at === index ? instead : condition)));
  return (
    <Stack gap="s">
      <Text strong heading={2}>
        When a ticket arrives
      </Text>
      <Text size="small" color="muted">
        {value.length === 0
          ? 'With no condition, the rule acts on every ticket.'
          : 'Case and accents are ignored.'}
      </Text>
      {value.length > 1 && <Segmented label="Conditions" choices={matchChoices} {...match} />}
      {value.map((condition, index) => (
        <ConditionBox
          key={index}
          name={`Condition ${index + 1}`}
          condition={condition}
          error={errorAt(index)}
          onChange={(changed) => replace(index, [changed])}
          onRemove={() => replace(index, [])}
        />
      ))}
      <Inline>
        <Button
          look="quiet"
          icon={Plus}
          label="Add a condition"
          disabled={value.length >= routingLimits.conditions}
          onPress={() => onChange([...value, { field: 'text', operator: 'contains', value: '' }])}
        />
      </Inline>
    </Stack>
  );
}

interface BoxProps {
  name: string;
  condition: Condition;
  error: string | undefined;
  onChange: (condition: Condition) => void;
  onRemove: () => void;
}

function ConditionBox({ name, condition, error, onChange, onRemove }: BoxProps): ReactNode {
  const { field, operator, value } = condition;
  const isType = field === 'type';
  const valueField = {
    label: 'Value',
    value,
    error,
    onChange: (to: string) => onChange({ ...condition, value: to }),
  };
  return (
    <Stack
      role="group"
      aria-label={name}
      gap="s"
      pad="m"
      style={{ borderWidth: 1, borderColor: useColors().line, borderRadius: radius.m }}
    >
      <Inline wrap style={{ alignItems: 'flex-end' }}>
        <Stack style={column}>
          <ChoiceField
            label="Field"
            choices={fieldChoices}
            value={field}
            onChange={(to) => onChange(withField(condition, to))}
          />
        </Stack>
        <Stack style={column}>
          <ChoiceField
            label="Test"
            choices={(isType ? typeOperators : operators).map((it) => ({
              value: it,
              label: operatorNames[it],
            }))}
            value={operator}
            onChange={(to) => onChange({ ...condition, operator: to })}
          />
        </Stack>
        <IconButton label={`Remove ${name.toLowerCase()}`} icon={X} onPress={onRemove} />
      </Inline>
      {isType ? (
        <ChoiceField choices={typeChoices} {...valueField} />
      ) : (
        <TextField placeholder={examples[field]} {...literalInput} {...valueField} />
      )}
    </Stack>
  );
}

function withField(condition: Condition, field: ConditionField): Condition {
  if ((field === 'type') === (condition.field === 'type')) return { ...condition, field };
  return field === 'type'
    ? { field, operator: 'is', value: 'request' }
    : { field, operator: 'contains', value: '' };
}
