import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  aroundTheClock,
  businessHoursLimits,
  weekdays,
  type Period,
  type Week,
} from '@desk/core/model/business-hours';
import { defaultSlaPolicy } from '@desk/core/model/sla';
import { useViewer } from '../../../data/session/store';
import { IconButton } from '../../../ui/button';
import { Chip } from '../../../ui/chip';
import { Inline, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { target } from '../../../ui/tokens';
import { weekdayName, weekInWords } from '../wording';
import { Cell, Part, RowError } from './parts';
import type { PartProps } from './values';

const presets = { 'Weekdays, 9 to 5': defaultSlaPolicy.week, 'Around the clock': aroundTheClock };
const ends = { from: 'opens', to: 'closes' } as const;

export function BusinessHours({ value, onChange, errorAt }: PartProps<Week>): ReactNode {
  const { timeZone } = useViewer().workspace;
  return (
    <Part
      title="Business hours"
      hint={`The clocks run only in these hours, in the workspace's time zone (${timeZone}).`}
    >
      <Inline wrap style={{ rowGap: 0 }}>
        {Object.entries(presets).map(([label, week]) => (
          <Chip
            key={label}
            label={label}
            selected={weekInWords(week) === weekInWords(value)}
            onPress={() => onChange(week)}
          />
        ))}
      </Inline>
      {weekdays.map((weekday) => (
        <DayHours
          key={weekday}
          names={[weekdayName(weekday, 'short'), weekdayName(weekday, 'long')]}
          value={value[weekday]}
          onChange={(periods) => onChange({ ...value, [weekday]: periods })}
          errorAt={(path) => errorAt(path ? `${weekday}.${path}` : weekday)}
        />
      ))}
      <RowError among={[errorAt()]} />
    </Part>
  );
}

function DayHours({
  names: [short, name],
  value,
  onChange,
  errorAt,
}: PartProps<Period[]> & { names: string[] }): ReactNode {
  const errors = value.flatMap((_, index) => [errorAt(`${index}.from`), errorAt(`${index}.to`)]);
  const another = value.length > 0 ? [...value, { from: '', to: '' }] : defaultSlaPolicy.week.monday;
  return (
    <Stack gap="xs">
      <Inline gap="xs" style={{ alignItems: 'flex-start' }}>
        <Text style={{ width: 52, lineHeight: target }}>{short}</Text>
        <Stack grow gap="xs">
          {value.length === 0 && (
            <Text color="muted" style={{ lineHeight: target }}>
              Closed
            </Text>
          )}
          {value.map((period, index) => {
            const which = index > 0 ? `${name}, period ${index + 1},` : name;
            const cell = (end: keyof Period): ReactNode => (
              <Cell
                label={`${which} ${ends[end]}`}
                value={period[end]}
                error={errorAt(`${index}.${end}`)}
                onChangeText={(text) =>
                  onChange(value.map((it, at) => (at === index ? { ...it, [end]: text } : it)))
                }
              />
            );
            return (
              <Inline key={index} gap="xs">
                {cell('from')}
                <Text color="muted">–</Text>
                {cell('to')}
                <IconButton
                  label={`Remove ${which} hours`}
                  icon={X}
                  onPress={() => onChange(value.filter((_, at) => at !== index))}
                />
              </Inline>
            );
          })}
        </Stack>
        <IconButton
          label={`Add hours on ${name}`}
          icon={Plus}
          color="accent"
          disabled={value.length >= businessHoursLimits.periodsADay}
          onPress={() => onChange(another)}
        />
      </Inline>
      <RowError among={[...errors, errorAt()]} />
    </Stack>
  );
}
