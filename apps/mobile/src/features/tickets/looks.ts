import Archive from 'lucide-react-native/icons/archive';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Equal from 'lucide-react-native/icons/equal';
import Flame from 'lucide-react-native/icons/flame';
import {
  priorities,
  ticketTypes,
  type Priority,
  type Status,
  type TicketType,
} from '@desk/core/model/ticket';
import type { Choice } from '../../ui/choice';
import { capitalized } from '../../ui/format';

type Look = Omit<Choice<never>, 'value'>;

export const statusLooks: Record<Status, Look> = {
  new: { label: 'New', icon: CircleDashed, color: 'new' },
  open: { label: 'Open', icon: CircleDot, color: 'open' },
  pending: { label: 'Pending', icon: CirclePause, color: 'pending' },
  resolved: { label: 'Resolved', icon: CircleCheck, color: 'resolved' },
  closed: { label: 'Closed', icon: Archive, color: 'closed' },
};

export const priorityLooks: Record<Priority, Look> = {
  low: { label: 'Low', icon: ArrowDown, color: 'low' },
  normal: { label: 'Normal', icon: Equal, color: 'normal' },
  high: { label: 'High', icon: ArrowUp, color: 'high' },
  urgent: { label: 'Urgent', icon: Flame, color: 'urgent' },
};

/** A newer server may send a value that this app has no look for. */
export function lookOf<Value extends string>(looks: Record<Value, Look>, value: Value): Look {
  return looks[value] ?? { label: capitalized(value) };
}

export const priorityChoices: Choice<Priority>[] = priorities.map((value) => ({
  value,
  ...priorityLooks[value],
}));
export const typeChoices: Choice<TicketType>[] = ticketTypes.map((value) => ({
  value,
  label: capitalized(value),
}));
