import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../ui/button';
import { dateAt, daysFrom, formatAs, mondayOf, plusDays, type Day } from '../../ui/days';
import { formatNumber } from '../../ui/format';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, useColors } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface Props {
  day: Day;
  today: Day;
  isBusy: (day: Day) => boolean;
  onChange: (day: Day) => void;
}

export function WeekStrip({ day, today, isBusy, onChange }: Props): ReactNode {
  const colors = useColors();
  return (
    <Stack style={{ paddingHorizontal: space.s }}>
      <Inline gap="xs" style={{ paddingLeft: space.s }}>
        <Text strong heading={2} style={{ flex: 1 }}>
          {formatAs('month', day)}
        </Text>
        {day !== today && <Button look="quiet" label="Today" onPress={() => onChange(today)} />}
        <IconButton label="Previous week" icon={ChevronLeft} onPress={() => onChange(plusDays(day, -7))} />
        <IconButton label="Next week" icon={ChevronRight} onPress={() => onChange(plusDays(day, 7))} />
      </Inline>
      <View role="radiogroup" aria-label="Day of the week" style={{ flexDirection: 'row' }}>
        {daysFrom(mondayOf(day), 7).map((each) => {
          const [chosen, busy] = [each === day, isBusy(each)];
          const ink = chosen ? 'onAccent' : each === today ? 'accent' : undefined;
          return (
            <Touchable
              key={each}
              role="radio"
              aria-checked={chosen}
              aria-label={formatAs('full', each) + (busy ? '' : ', free')}
              ground={chosen ? 'accent' : each === today ? 'accentSoft' : undefined}
              onPress={() => onChange(each)}
              style={{ flex: 1, alignItems: 'center', paddingVertical: space.s - 2, borderRadius: radius.m }}
            >
              <Text size="caption" color={ink ?? 'muted'} numberOfLines={1} maxFontSizeMultiplier={1.4}>
                {formatAs('weekday', each)}
              </Text>
              <Text strong color={ink} maxFontSizeMultiplier={1.4}>
                {formatNumber(dateAt(each, 12).getDate())}
              </Text>
              <View
                style={[
                  { width: 5, height: 5, borderRadius: radius.round },
                  busy && { backgroundColor: colors[ink ?? 'muted'] },
                ]}
              />
            </Touchable>
          );
        })}
      </View>
    </Stack>
  );
}
