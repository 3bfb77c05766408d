import { targetKinds, type SlaAccount } from '@desk/core/model/sla';
import type { Ticket } from '@desk/core/model/ticket';
import { accountOf, timeClock } from '@desk/core/rules/sla-targets';
import type { Read } from '../../desk/desk';
import { loadClocks } from './clocks';
import { loadTerms } from './terms';

export async function explainSla(read: Read, ticket: Ticket): Promise<SlaAccount> {
  const terms = await loadTerms(read);
  const { calendar, timeZone, policy } = terms;
  const stored = await loadClocks(read, ticket);
  const clocks = targetKinds.flatMap((kind) => {
    const clock = stored[kind];
    if (!clock) return [];
    // A paused clock was stored under the terms of its day.
    const current = clock.endedAt
      ? clock
      : timeClock(clock, terms.targetFor(ticket.priority, kind), calendar);
    return accountOf(current, calendar, read.now) ?? [];
  });
  const now = Date.parse(read.now);
  const openNow = !calendar.openWithin([now, now + 1]).next().done;
  return { clocks, timeZone, week: policy.week, openNow, asOf: read.now };
}
