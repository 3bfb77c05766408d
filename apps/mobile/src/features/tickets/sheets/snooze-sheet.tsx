import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { instantField } from '@desk/core/model/fields';
import { formatMoment } from '../../../ui/format';
import { Stack } from '../../../ui/layout';
import { MomentField } from '../../../ui/moment-field';
import { Row } from '../../../ui/row';
import { Sheet } from '../../../ui/sheet';
import { Submit } from '../../../ui/submit';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/tokens';
import { useForm } from '../../../ui/use-form';
import { morningIn, snoozeTimes } from './snooze-times';

interface Props {
  title?: string;
  /** A snooze does not move the due time, so a choice that passes it says so. */
  dueAt?: string | null;
  /** Null is until the customer answers. The sheet has closed by then. */
  onChoose: (snoozedUntil: string | null) => void;
  onClose: () => void;
}

const schema = z.object({
  until: instantField.refine((until) => Date.parse(until) > Date.now(), 'Choose a time that lies ahead'),
});

export function SnoozeSheet({ title = 'Snooze', dueAt, onChoose, onClose }: Props): ReactNode {
  const [now] = useState(Date.now);
  const [picking, setPicking] = useState(false);
  const form = useForm({
    schema,
    initial: { until: morningIn(1, now) },
    onSubmit: async ({ until }) => choose(until),
  });
  const warning = (until: string): string | undefined =>
    dueAt && dueAt < until ? 'After it is due' : undefined;

  function choose(until: string | null): void {
    onClose();
    onChoose(until);
  }

  if (picking)
    return (
      <Sheet {...{ title, onClose }}>
        <MomentField label="Until" hint={warning(form.values.until)} {...form.field('until')} />
        <Submit form={form} label="Snooze" />
      </Sheet>
    );
  return (
    <Sheet flush {...{ title, onClose }}>
      {snoozeTimes(now).map(({ label, until }) => (
        <Row
          key={label}
          icon={Clock}
          title={label}
          onPress={() => choose(until)}
          trailing={
            <Stack style={{ alignItems: 'flex-end' }}>
              <Text size="small" color="muted">
                {formatMoment(until)}
              </Text>
              {warning(until) && (
                <Text size="caption" color="note">
                  {warning(until)}
                </Text>
              )}
            </Stack>
          }
        />
      ))}
      <Row icon={MessageSquare} title="Until the customer answers" onPress={() => choose(null)} />
      <Row leads icon={CalendarClock} title="Pick a date and time" onPress={() => setPicking(true)} />
      <Text size="small" color="muted" style={{ paddingHorizontal: space.l, paddingVertical: space.s }}>
        A message from the customer always ends the snooze.
      </Text>
    </Sheet>
  );
}
