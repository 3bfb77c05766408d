import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Reply from 'lucide-react-native/icons/reply';
import Undo from 'lucide-react-native/icons/undo-2';
import type { MessageKind } from '@desk/core/model/timeline';
import type { Outgoing } from '../../../data/drafts/format';
import type { Glyph } from '../../../ui/icon';
import type { Color } from '../../../ui/tokens';

interface Look {
  label: string;
  icon: Glyph;
  color: Color;
}

export const messageLooks: Record<MessageKind, Look> = {
  agent_reply: { label: 'Reply', icon: Reply, color: 'accent' },
  internal_note: { label: 'Internal note', icon: Lock, color: 'note' },
};

export const sendingLooks: Record<Outgoing['state'], Look> = {
  queued: { label: 'Queued', icon: Clock, color: 'muted' },
  sent: { label: 'Sent', icon: Check, color: 'accent' },
  held: { label: 'Held', icon: CirclePause, color: 'note' },
  failed: { label: 'Failed', icon: CircleAlert, color: 'danger' },
  recalling: { label: 'Taking back', icon: Undo, color: 'muted' },
  discarding: { label: 'Discarding', icon: Undo, color: 'muted' },
};
