import { setImmediate } from 'node:timers/promises';
import type { Report, ReportQuery } from '@desk/core/model/report';
import { periodFinder, periodsOf, rangeOf, type Period } from '@desk/core/rules/report-periods';
import type { Read } from '../../desk/desk';
import { everyMember, loadMember, loadWorkspace } from '../members';
import { livesIn, type Life } from './lives';
import { emptyTally, figuresOf, type Tally } from './tally';
import { verdictsIn } from './verdicts';

interface Sheet {
  total: Tally;
  periods: (Period & { tally: Tally })[];
  periodAt(time: number): { tally: Tally } | undefined;
  /** Undefined for someone whom the report is not about. */
  agent(uid: string | null): Tally | undefined;
}

const instantLength = '2027-01-06T10:00:00.000Z'.length;

export async function buildReport(read: Read, query: ReportQuery): Promise<Report> {
  const timeZone = query.timeZone ?? (await loadWorkspace(read)).timeZone;
  const range = rangeOf(query, timeZone, read.now);
  const agents = await agentsOf(read, query);
  const periods = await mapYielding(periodsOf(range), (period) => ({ ...period, tally: emptyTally() }));
  const sheet: Sheet = {
    total: emptyTally(),
    periods,
    periodAt: periodFinder(periods),
    agent: (uid) => (agents.get(uid) ?? agents.get(null))?.tally,
  };
  for await (const lives of livesIn(read, range)) for (const life of lives) countLife(sheet, life);
  await countVerdicts(read, sheet);
  carryBacklog(sheet);

  const { from, to, interval } = range;
  const rows = [...agents.values()].filter(({ tally, listed }) => listed || hasCounted(tally));
  return {
    from,
    to,
    interval,
    timeZone,
    total: figuresOf(sheet.total),
    periods: await mapYielding(sheet.periods, (it) => ({ from: it.from, to: it.to, ...figuresOf(it.tally) })),
    agents: await mapYielding(rows, ({ uid, name, tally }) => ({ uid, name, ...figuresOf(tally) })),
  };
}

interface Agent {
  uid: string | null;
  name: string;
  /** Has a row even with nothing to show. */
  listed: boolean;
  tally: Tally;
}

async function agentsOf(read: Read, { agentUid }: ReportQuery): Promise<Map<string | null, Agent>> {
  const members = agentUid ? [await loadMember(read, agentUid)] : await everyMember(read);
  const agents: Omit<Agent, 'tally'>[] = members
    .map(({ uid, displayName, removed }) => ({
      uid,
      name: displayName,
      listed: !removed || uid === agentUid,
    }))
    .sort((one, other) => one.name.localeCompare(other.name, 'en', { numeric: true }));
  if (!agentUid) agents.push({ uid: null, name: 'No agent', listed: false });
  return new Map(agents.map((agent) => [agent.uid, { ...agent, tally: emptyTally() }]));
}

function countLife(sheet: Sheet, { createdAt, resolvedAt, assigneeUid, firstReply }: Life): void {
  const created = Date.parse(createdAt);
  const createdIn = sheet.periodAt(created)?.tally;
  const replier = createdIn && firstReply && sheet.agent(firstReply.slice(instantLength));
  if (replier) {
    const waited = Date.parse(firstReply.slice(0, instantLength)) - created;
    for (const tally of [sheet.total, createdIn, replier]) tally.firstReplyMs.push(waited);
  }
  const holder = sheet.agent(assigneeUid);
  if (!holder) return;
  if (createdIn) for (const tally of [sheet.total, createdIn, holder]) tally.created++;
  const lasted = resolvedAt ? Math.max(0, Date.parse(resolvedAt) - created) : Infinity;
  const resolvedIn = sheet.periodAt(created + lasted)?.tally;
  if (!resolvedIn) {
    for (const tally of [sheet.total, holder]) tally.backlog++;
    return;
  }
  for (const tally of [sheet.total, resolvedIn, holder]) {
    tally.resolved++;
    tally.resolutionMs.push(lasted);
  }
}

async function countVerdicts(read: Read, sheet: Sheet): Promise<void> {
  for (const period of sheet.periods) {
    for await (const slice of verdictsIn(read, period)) {
      for (const { verdict, assigneeUid, count } of slice) {
        const holder = sheet.agent(assigneeUid);
        if (holder) for (const tally of [sheet.total, period.tally, holder]) tally[verdict] += count;
      }
    }
  }
}

// Each period's backlog follows from the next one's, back from that at the end of the range.
function carryBacklog({ total, periods }: Sheet): void {
  let { backlog } = total;
  for (const { tally } of periods.toReversed()) {
    tally.backlog = backlog;
    backlog += tally.resolved - tally.created;
  }
}

function hasCounted(tally: Tally): boolean {
  return Object.values(tally).some(
    (value: number | number[]) => (Array.isArray(value) ? value.length : value) > 0,
  );
}

// Zone arithmetic and sorting add up over a year, so other requests get their turn between the items.
async function mapYielding<Item, Mapped>(
  items: Iterable<Item>,
  map: (item: Item) => Mapped,
): Promise<Mapped[]> {
  const mapped: Mapped[] = [];
  for (const item of items) {
    await setImmediate();
    mapped.push(map(item));
  }
  return mapped;
}
