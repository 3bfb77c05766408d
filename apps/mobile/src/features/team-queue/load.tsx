import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { teamQueueLimits, type Load } from '@desk/core/model/team-queue';
import { formatNumber, formatSpan, useNow } from '../../ui/format';
import { Inline } from '../../ui/layout';
import { Mark } from '../../ui/marks';

export function loadInWords({ active, pending }: Load): string {
  if (active + pending === 0) return 'No tickets';
  return `${counted(active)} active${pending > 0 ? ` · ${counted(pending)} pending` : ''}`;
}

export function RiskMarks({ load: { overdue, dueSoon, waitingSince } }: { load: Load }): ReactNode {
  const now = useNow();
  if (overdue + dueSoon === 0 && !waitingSince) return null;
  return (
    <Inline gap="m" wrap style={{ rowGap: 0 }}>
      {overdue > 0 && <Mark icon={AlarmClock} color="danger" label={`${counted(overdue)} overdue`} />}
      {dueSoon > 0 && <Mark icon={AlarmClock} color="high" label={`${counted(dueSoon)} due soon`} />}
      {waitingSince && (
        <Mark icon={Hourglass} label={`Oldest wait ${formatSpan(now - Date.parse(waitingSince))}`} />
      )}
    </Inline>
  );
}

function counted(count: number): string {
  return formatNumber(count) + (count >= teamQueueLimits.count ? '+' : '');
}
