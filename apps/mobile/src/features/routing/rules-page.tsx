import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Split from 'lucide-react-native/icons/split';
import { useState, type ReactNode } from 'react';
import { routingEndpoints } from '@desk/core/api/routing';
import type { Routing, RoutingRule } from '@desk/core/model/routing';
import { change, useAction } from '../../data/change';
import { useOffline } from '../../data/connection';
import { useMembers } from '../../data/members';
import { useEndpoint } from '../../data/queries';
import { newId } from '../../platform/ids';
import { Button, IconButton } from '../../ui/button';
import { Divider, Inline, Stack } from '../../ui/layout';
import { Group, Row } from '../../ui/row';
import { Body } from '../../ui/screen';
import { Empty, Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { RuleForm } from './rule-form';
import { actionsInWords, conditionsInWords } from './wording';

const topics = ['routing'];

export default function RulesPage(): ReactNode {
  const routing = useEndpoint(routingEndpoints.getRouting, {}, { topics, kept: false });
  return <Loaded query={routing}>{(loaded) => <Rules {...loaded} />}</Loaded>;
}

function Rules({ rules, version }: Routing): ReactNode {
  const [editing, setEditing] = useState<RoutingRule>();
  const offline = useOffline();
  const move = useAction(([rule, to]: [RoutingRule, number]) => {
    const others = rules.filter((other) => other !== rule);
    return save({ rules: [...others.slice(0, to), rule, ...others.slice(to)], version });
  });
  const add = (): void => setEditing(blankRule());

  if (editing) {
    const stored = rules.find(({ id }) => id === editing.id);
    const replaceWith = (instead: RoutingRule[]): RoutingRule[] =>
      stored ? rules.flatMap((rule) => (rule === stored ? instead : rule)) : [...rules, ...instead];
    return (
      <RuleForm
        rule={stored ?? editing}
        version={version}
        onSave={(rule, begunOn) => save({ rules: replaceWith([rule]), version: begunOn }, 'Rule saved')}
        onDelete={stored && (() => save({ rules: replaceWith([]), version }, 'Rule deleted'))}
        onClose={() => setEditing(undefined)}
      />
    );
  }
  if (rules.length === 0) {
    const hint = 'A rule sets the priority and tags of a new ticket, and assigns it to a person or in turn.';
    return (
      <Empty icon={Split} title="No rules yet" hint={hint} action={{ label: 'Add a rule', onPress: add }} />
    );
  }
  return (
    <Body>
      <Text color="muted">
        Every rule that matches a new ticket acts, from the top. Tags add up. The first rule to give a
        priority or an assignee decides it.
      </Text>
      <Group title="Rules" action={<Button look="quiet" icon={Plus} label="Add a rule" onPress={add} />}>
        {rules.map((rule, index) => (
          <RuleRow key={rule.id} rule={rule} onPress={() => setEditing(rule)}>
            <IconButton
              label={`Move ${rule.name} up`}
              icon={ArrowUp}
              disabled={offline || index === 0}
              onPress={() => !move.busy && move.run([rule, index - 1])}
            />
            <IconButton
              label={`Move ${rule.name} down`}
              icon={ArrowDown}
              disabled={offline || index === rules.length - 1}
              onPress={() => !move.busy && move.run([rule, index + 1])}
            />
          </RuleRow>
        ))}
      </Group>
    </Body>
  );
}

function RuleRow({
  rule,
  onPress,
  children,
}: {
  rule: RoutingRule;
  onPress: () => void;
  children: ReactNode;
}): ReactNode {
  return (
    <>
      <Inline gap="xs" style={{ paddingRight: space.s }}>
        <Stack grow>
          <Row
            title={rule.enabled ? rule.name : `${rule.name} (off)`}
            detail={`${conditionsInWords(rule)}\n${actionsInWords(rule, useMembers())}`}
            onPress={onPress}
          />
        </Stack>
        {children}
      </Inline>
      <Divider />
    </>
  );
}

function save(body: Routing, done?: string): Promise<Routing> {
  return change(routingEndpoints.saveRouting, { body }, { topics, done });
}

function blankRule(): RoutingRule {
  return {
    id: newId(),
    name: '',
    enabled: true,
    match: 'all',
    conditions: [{ field: 'subject', operator: 'contains', value: '' }],
    priority: null,
    tags: [],
    assign: 'nobody',
    assigneeUids: [],
  };
}
