import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { needsAttention, type Health } from '@desk/core/model/health';
import { Row } from '../../ui/row';

type Part = Exclude<keyof Health, 'status'>;

const wording: { [Name in Part]: { title: string } & Record<Health[Name], string> } = {
  database: { title: 'Database', ok: 'Answering' },
  disk: { title: 'Disk', ok: 'Has room', low: 'Nearly full. Once it is, nothing new can be saved.' },
  jobs: {
    title: 'Background jobs',
    ok: 'On time',
    late: 'Running late. If that lasts, look at the log of the server.',
    failed: 'One was given up in the last 24 hours',
  },
  backups: {
    title: 'Daily backup',
    ok: 'On',
    off: 'Turned off',
    failed: 'The last one failed. On the server, “ticket-desk backups” says why.',
  },
  mailboxes: {
    title: 'Mail',
    ok: 'Working',
    none: 'No mailbox is connected',
    down: 'A mailbox is down. Its page in the administration says why.',
  },
};

const looks = {
  ok: { icon: CircleCheck, color: 'resolved' },
  unused: { icon: CircleMinus, color: 'muted' },
  trouble: { icon: TriangleAlert, color: 'danger' },
} as const;

export function HealthRows(health: Health): ReactNode {
  return (Object.keys(wording) as Part[]).map((part) => {
    const state = health[part];
    const words: { title: string } & Partial<Record<typeof state, string>> = wording[part];
    const look = looks[needsAttention(state) ? 'trouble' : state === 'ok' ? state : 'unused'];
    return <Row key={part} {...look} title={words.title} detail={words[state]} />;
  });
}
