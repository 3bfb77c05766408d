import type { ReactNode } from 'react';
import { targetKinds } from '@desk/core/model/sla';
import { priorities } from '@desk/core/model/ticket';
import { Icon } from '../../../ui/icon';
import { Inline, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/tokens';
import { priorityLooks } from '../../tickets';
import { targetNames } from '../wording';
import { Cell, Part, RowError } from './parts';
import type { PartProps, TypedTargets } from './values';

const nameWidth = 96;

export function Targets({ value, onChange, errorAt }: PartProps<TypedTargets>): ReactNode {
  return (
    <Part title="Targets" hint="In business hours: 0.5 is half an hour. Leave one blank for no target.">
      <Inline style={{ paddingLeft: nameWidth + space.s }}>
        {targetKinds.map((kind) => (
          <Text key={kind} size="small" style={{ flex: 1, fontWeight: '500' }}>
            {targetNames[kind]}
          </Text>
        ))}
      </Inline>
      {[...priorities].reverse().map((priority) => {
        const { label, icon, color } = priorityLooks[priority];
        return (
          <Stack key={priority} gap="xs">
            <Inline>
              <Inline style={{ width: nameWidth }}>
                {icon && <Icon of={icon} size={16} color={color} />}
                <Text>{label}</Text>
              </Inline>
              {targetKinds.map((kind) => (
                <Cell
                  key={kind}
                  label={`${label} ${kind} hours`}
                  inputMode="decimal"
                  placeholder="None"
                  value={value[priority][kind]}
                  error={errorAt(`${priority}.${kind}`)}
                  onChangeText={(text) =>
                    onChange({ ...value, [priority]: { ...value[priority], [kind]: text } })
                  }
                />
              ))}
            </Inline>
            <RowError among={targetKinds.map((kind) => errorAt(`${priority}.${kind}`))} />
          </Stack>
        );
      })}
    </Part>
  );
}
