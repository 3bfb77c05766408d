import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { unresolvedStatuses, type Ticket } from '@desk/core/model/ticket';
import { day } from '@desk/core/model/time';
import { dueSoonMs } from '@desk/core/rules/due';
import { formatMoment, formatSpan } from '../../ui/format';
import type { Glyph } from '../../ui/icon';
import type { Color } from '../../ui/tokens';

export interface Due {
  label: string;
  icon: Glyph;
  color: Color;
  /** Close enough to be worth a place in a row. */
  near: boolean;
}

export function dueOf({ dueAt, status }: Ticket, now: number): Due | undefined {
  if (!dueAt || !unresolvedStatuses.includes(status)) return undefined;
  const left = Date.parse(dueAt) - now;
  if (left < 0)
    return { label: `Overdue ${formatSpan(-left)}`, icon: AlarmClock, color: 'danger', near: true };
  const near = left < day;
  const label = near ? `Due in ${formatSpan(left)}` : `Due ${formatMoment(dueAt)}`;
  return { label, icon: AlarmClock, color: left <= dueSoonMs ? 'high' : 'muted', near };
}
