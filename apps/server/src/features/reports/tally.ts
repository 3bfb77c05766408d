import type { Figures, Times } from '@desk/core/model/report';
import { second } from '@desk/core/model/time';

/** What has been counted for one period, for one agent, or for all. */
export interface Tally {
  created: number;
  resolved: number;
  backlog: number;
  firstReplyMs: number[];
  resolutionMs: number[];
  met: number;
  missed: number;
  good: number;
  bad: number;
}

export function emptyTally(): Tally {
  return {
    created: 0,
    resolved: 0,
    backlog: 0,
    firstReplyMs: [],
    resolutionMs: [],
    met: 0,
    missed: 0,
    good: 0,
    bad: 0,
  };
}

export function figuresOf({ created, resolved, backlog, met, missed, good, bad, ...times }: Tally): Figures {
  return {
    created,
    resolved,
    backlog,
    firstReply: timesOf(times.firstReplyMs),
    resolution: timesOf(times.resolutionMs),
    sla: { met, missed },
    ratings: { good, bad },
  };
}

function timesOf(milliseconds: number[]): Times {
  const sorted = new Float64Array(milliseconds).sort();
  return {
    count: sorted.length,
    medianSeconds: percentile(sorted, 0.5),
    p90Seconds: percentile(sorted, 0.9),
  };
}

// Between two values it interpolates, as a spreadsheet's MEDIAN and PERCENTILE do.
function percentile(sorted: Float64Array, share: number): number | null {
  const rank = (sorted.length - 1) * share;
  const [below, above] = [sorted[Math.floor(rank)], sorted[Math.ceil(rank)]];
  if (below === undefined || above === undefined) return null;
  return Math.round((below + (above - below) * (rank % 1)) / second);
}
