import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AtSign from 'lucide-react-native/icons/at-sign';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import Inbox from 'lucide-react-native/icons/inbox';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MessageSquare from 'lucide-react-native/icons/message-square';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { AlertKind } from '@desk/core/model/alert';
import type { Glyph } from '../../ui/icon';
import type { Color } from '../../ui/tokens';

interface KindLook {
  icon: Glyph;
  color: Color;
  /** When such an alert comes. */
  detail?: string;
}

const looks: Partial<Record<AlertKind, KindLook>> = {
  assigned: { icon: UserCheck, color: 'accent', detail: 'Someone gives you a ticket' },
  customer_reply: { icon: MessageSquare, color: 'accent', detail: 'On a ticket of yours' },
  mention: { icon: AtSign, color: 'note', detail: 'A colleague names you in a note' },
  new_ticket: { icon: Inbox, color: 'new', detail: 'Also replies on tickets that nobody has' },
  sla_warning: { icon: AlarmClock, color: 'high', detail: 'A reply or resolution is nearly due' },
  snooze_ended: { icon: Clock, color: 'accent', detail: 'A snoozed ticket is back' },
  mail_problem: { icon: MailWarning, color: 'danger', detail: 'Mail is not going out or coming in' },
};

export function lookOf(kind: AlertKind): KindLook {
  return looks[kind] ?? { icon: Bell, color: 'muted' };
}
