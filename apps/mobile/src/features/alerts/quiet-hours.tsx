import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { clockTimeField, type NotificationPrefs, type PrefsChanges } from '@desk/core/model/alert';
import { requireUsableHours } from '@desk/core/rules/quiet-hours';
import { deviceTimeZone } from '../../platform/device';
import { Button } from '../../ui/button';
import { formatTime } from '../../ui/format';
import { Inline, Stack } from '../../ui/layout';
import { MomentField } from '../../ui/moment-field';
import { Group, Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Toggle } from '../../ui/toggle';
import { useForm } from '../../ui/use-form';

interface Props {
  prefs: NotificationPrefs;
  save: (changes: PrefsChanges) => void;
  disabled: boolean;
}

const hoursSchema = z.object({ quietStart: clockTimeField, quietEnd: clockTimeField });
type Hours = z.infer<typeof hoursSchema>;

const night: Hours = { quietStart: '22:00', quietEnd: '07:00' };

export function QuietHours({ prefs, save, disabled }: Props): ReactNode {
  const [editing, setEditing] = useState(false);
  const hours = hoursSchema.safeParse(prefs).data;
  const timeZone = deviceTimeZone();
  return (
    <Group title="Sound">
      <Toggle
        label="Quiet hours"
        detail="Notifications arrive without sound"
        value={hours !== undefined}
        disabled={disabled}
        onChange={(on) => save(on ? { ...night, timeZone } : { quietStart: null, quietEnd: null })}
      />
      {hours && (
        <Row
          title={`${formatTime(instantOf(hours.quietStart))} to ${formatTime(instantOf(hours.quietEnd))}`}
          detail={`Every day, ${zoneName(prefs.timeZone)} time`}
          leads
          disabled={disabled}
          onPress={() => setEditing(true)}
        />
      )}
      {hours && prefs.timeZone !== timeZone && (
        <Row
          title={`Use ${zoneName(timeZone)} time`}
          detail="This device is in another time zone"
          disabled={disabled}
          onPress={() => save({ timeZone })}
        />
      )}
      {hours && editing && <HoursSheet initial={hours} save={save} onClose={() => setEditing(false)} />}
    </Group>
  );
}

function HoursSheet({
  initial,
  save,
  onClose,
}: {
  initial: Hours;
  save: Props['save'];
  onClose: () => void;
}): ReactNode {
  const form = useForm({
    schema: hoursSchema,
    initial,
    async onSubmit(hours) {
      requireUsableHours(hours);
      save(hours);
      onClose();
    },
  });
  const timeField = (name: keyof Hours, label: string): ReactNode => {
    const { value, onChange, error } = form.field(name);
    return (
      <Stack grow>
        <MomentField
          parts="time"
          {...{ label, error }}
          value={instantOf(value)}
          onChange={(instant) => onChange(clockTimeOf(instant))}
        />
      </Stack>
    );
  };
  return (
    <Sheet title="Quiet hours" onClose={onClose}>
      <Inline gap="l" style={{ alignItems: 'flex-start' }}>
        {timeField('quietStart', 'Start')}
        {timeField('quietEnd', 'End')}
      </Inline>
      <Button look="primary" label="Save" onPress={form.submit} />
    </Sheet>
  );
}

// Pickers deal in instants. On this day no zone changed its clocks, so every time of day exists.
function instantOf(clockTime: string): string {
  return new Date(`2025-01-15T${clockTime}:00`).toISOString();
}

function clockTimeOf(instant: string): string {
  return new Date(instant).toTimeString().slice(0, 5);
}

function zoneName(timeZone: string): string {
  return timeZone.replace(/.*\//, '').replaceAll('_', ' ');
}
