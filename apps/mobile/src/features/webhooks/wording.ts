import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Webhook, WebhookDelivery, WebhookEvent } from '@desk/core/model/webhook';
import { formatCount, formatMoment } from '../../ui/format';
import type { Glyph } from '../../ui/icon';
import type { Color } from '../../ui/tokens';

interface Look {
  label: string;
  icon: Glyph;
  color: Color;
}

export const eventNames: Record<WebhookEvent, string> = {
  'ticket.created': 'Ticket created',
  'ticket.updated': 'Ticket changed',
  'ticket.resolved': 'Ticket resolved',
  'message.received': 'Customer wrote',
  'reply.sent': 'Agent replied',
  'contact.created': 'Contact added',
  'contact.updated': 'Contact changed',
};

export function healthOf({ enabled, problem, events, includeNotes }: Webhook): Look {
  if (!enabled) return { label: problem ? `Off. ${problem}` : 'Off', icon: CircleOff, color: 'muted' };
  if (problem) return { label: `Failing. ${problem}`, icon: TriangleAlert, color: 'high' };
  const chosen = formatCount(events.length, 'event');
  return {
    label: `On · ${chosen} · ${includeNotes ? 'with' : 'without'} notes`,
    icon: CircleCheck,
    color: 'resolved',
  };
}

export function outcomeOf({ state, attempts, nextAttemptAt }: WebhookDelivery): Look {
  const problem = attempts.at(-1)?.problem;
  if (state === 'delivered') return { label: 'Delivered', icon: CircleCheck, color: 'resolved' };
  if (!nextAttemptAt) return { label: `Failed. ${problem}`, icon: CircleX, color: 'urgent' };
  if (!problem) return { label: 'Waiting', icon: Clock, color: 'muted' };
  return { label: `${problem}. Next try ${formatMoment(nextAttemptAt)}`, icon: Clock, color: 'high' };
}
