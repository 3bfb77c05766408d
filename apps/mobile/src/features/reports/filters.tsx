import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState, type ReactNode } from 'react';
import { intervals, type Report } from '@desk/core/model/report';
import { useMembers } from '../../data/members';
import type { ScreenProps } from '../../navigation/place';
import { Button } from '../../ui/button';
import { ChipRow } from '../../ui/chip';
import { ChoiceChip, type Choice } from '../../ui/choice';
import { dayOf, noonOf } from '../../ui/days';
import { MomentField } from '../../ui/moment-field';
import { Sheet } from '../../ui/sheet';
import type { ReportParams } from './places';
import { presetOf, presets } from './ranges';
import { daysInWords } from './wording';

type Days = Pick<Report, 'from' | 'to'>;

const chosenDates = 'dates';
const rangeChoices: Choice<string>[] = [...presets, { value: chosenDates, label: 'Choose dates…' }];
const intervalChoices: Choice<string | undefined>[] = intervals.map((value) => ({
  value,
  label: `By ${value}`,
}));

export function Filters({
  params,
  setParams,
  report,
}: ScreenProps<ReportParams> & { report?: Report }): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const members = useMembers().filter(({ uid, removed }) => !removed || uid === params.agent);
  const preset = presetOf(params);
  const interval = params.interval ?? report?.interval;
  // Each range starts with the interval that suits it.
  const show = (range: ReportParams): void =>
    setParams({ range: undefined, from: undefined, to: undefined, interval: undefined, ...range });
  const today = dayOf(new Date());
  return (
    <>
      <ChipRow>
        <ChoiceChip
          label="Period"
          choices={rangeChoices}
          value={preset?.value ?? ''}
          shown={{ label: preset?.label ?? (report ? daysInWords(report) : 'Dates'), icon: CalendarRange }}
          onChange={(range) => (range === chosenDates ? setChoosing(true) : show({ range }))}
        />
        <ChoiceChip
          label="Interval"
          choices={intervalChoices}
          value={interval}
          shown={{ label: interval ? `By ${interval}` : 'Interval' }}
          onChange={(to) => setParams({ interval: to })}
        />
        <ChoiceChip
          label="Agent"
          choices={[
            { value: undefined, label: 'Everyone' },
            ...members.map(({ uid, displayName }) => ({ value: uid, label: displayName })),
          ]}
          value={params.agent}
          selected={Boolean(params.agent)}
          onChange={(agent) => setParams({ agent })}
        />
      </ChipRow>
      {choosing && (
        <DatesSheet
          initial={report ?? { from: today, to: today }}
          onChoose={show}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

function DatesSheet({
  initial,
  onChoose,
  onClose,
}: {
  initial: Days;
  onChoose: (days: Days) => void;
  onClose: () => void;
}): ReactNode {
  const [days, setDays] = useState({ from: initial.from, to: initial.to });
  const error = days.to < days.from ? 'The last day must not be before the first' : undefined;
  const field = (name: keyof Days): { value: string; onChange: (instant: string) => void } => ({
    value: noonOf(days[name]),
    onChange: (instant) => setDays({ ...days, [name]: dayOf(instant) }),
  });
  function choose(): void {
    onChoose(days);
    onClose();
  }
  return (
    <Sheet title="Choose dates" onClose={onClose}>
      <MomentField label="First day" parts="date" {...field('from')} />
      <MomentField label="Last day" parts="date" error={error} {...field('to')} />
      <Button look="primary" label="Show" disabled={Boolean(error)} onPress={choose} />
    </Sheet>
  );
}
