import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { businessHoursLimits, type Holiday } from '@desk/core/model/business-hours';
import { Button, IconButton } from '../../../ui/button';
import { Chip } from '../../../ui/chip';
import { dayOf, noonOf } from '../../../ui/days';
import { TextField } from '../../../ui/field';
import { Inline, Stack } from '../../../ui/layout';
import { MomentField } from '../../../ui/moment-field';
import { Part } from './parts';
import type { PartProps } from './values';

export function Holidays({ value, onChange, errorAt }: PartProps<Holiday[]>): ReactNode {
  const add = (): void => onChange([...value, { date: dayOf(Date.now()), name: '', yearly: false }]);
  return (
    <Part title="Holidays" hint="Whole days on which the clocks stand still.">
      {value.map((holiday, index) => {
        const set = (part: Partial<Holiday>): void =>
          onChange(value.map((it, at) => (at === index ? { ...it, ...part } : it)));
        return (
          <Inline key={index} wrap style={{ alignItems: 'flex-start' }}>
            <Stack style={{ flexGrow: 1, flexBasis: 150 }}>
              <TextField
                label="Holiday"
                value={holiday.name}
                error={errorAt(`${index}.name`)}
                onChange={(name) => set({ name })}
              />
            </Stack>
            <MomentField
              label="Date"
              parts="date"
              value={noonOf(holiday.date)}
              error={errorAt(`${index}.date`)}
              onChange={(instant) => set({ date: dayOf(instant) })}
            />
            <Inline gap="xs" style={{ alignSelf: 'flex-end' }}>
              <Chip
                label="Every year"
                icon={Repeat}
                selected={holiday.yearly}
                onPress={() => set({ yearly: !holiday.yearly })}
              />
              <IconButton
                label={`Remove ${holiday.name || 'this holiday'}`}
                icon={X}
                onPress={() => onChange(value.filter((_, at) => at !== index))}
              />
            </Inline>
          </Inline>
        );
      })}
      <Button
        label="Add a holiday"
        icon={Plus}
        disabled={value.length >= businessHoursLimits.holidays}
        onPress={add}
        style={{ alignSelf: 'flex-start' }}
      />
    </Part>
  );
}
