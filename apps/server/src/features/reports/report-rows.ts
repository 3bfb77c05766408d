import { percentOf, type Figures, type Report, type ReportQuery } from '@desk/core/model/report';
import type { CsvCell } from '../../csv/write-csv';

const columns: Record<string, (figures: Figures) => CsvCell> = {
  Created: ({ created }) => created,
  Resolved: ({ resolved }) => resolved,
  Backlog: ({ backlog }) => backlog,
  'First replies': ({ firstReply }) => firstReply.count,
  'First reply, median (s)': ({ firstReply }) => firstReply.medianSeconds,
  'First reply, 90th percentile (s)': ({ firstReply }) => firstReply.p90Seconds,
  'Resolution, median (s)': ({ resolution }) => resolution.medianSeconds,
  'Resolution, 90th percentile (s)': ({ resolution }) => resolution.p90Seconds,
  'SLA met': ({ sla }) => sla.met,
  'SLA missed': ({ sla }) => sla.missed,
  'SLA met (%)': ({ sla }) => percentOf(sla.met, sla.missed),
  'Good ratings': ({ ratings }) => ratings.good,
  'Bad ratings': ({ ratings }) => ratings.bad,
  'Good ratings (%)': ({ ratings }) => percentOf(ratings.good, ratings.bad),
};

/** One table, with whole numbers only: a decimal point reads as a date or as text in some countries. */
export function rowsOf(report: Report, { agentUid }: ReportQuery): CsvCell[][] {
  const whose = report.agents.find(({ uid }) => uid === agentUid)?.name ?? 'Everyone';
  const row = (
    kind: string,
    { from, to }: { from: string; to: string },
    agent: string,
    figures: Figures,
  ): CsvCell[] => [
    kind,
    from,
    to,
    report.timeZone,
    agent,
    ...Object.values(columns).map((cell) => cell(figures)),
  ];
  return [
    ['Row', 'From', 'To', 'Time zone', 'Agent', ...Object.keys(columns)],
    row('total', report, whose, report.total),
    ...report.periods.map((period) => row(report.interval, period, whose, period)),
    ...report.agents.map((agent) => row('agent', report, agent.name, agent)),
  ];
}
