import { timelineLimits } from '@desk/core/model/timeline';
import type { Outgoing, Unsent } from '../drafts/format';

export function inOrder({ outbox }: Pick<Unsent, 'outbox'>): Outgoing[] {
  return Object.values(outbox).sort((one, other) => one.position - other.position);
}

export function needsAttention({ state }: Outgoing): boolean {
  return state === 'held' || state === 'failed';
}

export function isBeingTakenBack({ state }: Outgoing): boolean {
  return state === 'recalling' || state === 'discarding';
}

/** The message that `row` cannot pass until its author decides. A stuck reply does not stop a note. */
export function stuckBehind(row: Outgoing, rows: Outgoing[]): Outgoing | undefined {
  return earlierThan(row, rows).find((earlier) => earlier.kind === row.kind && needsAttention(earlier));
}

/** The rows whose turn it is: of each ticket's queue, only the first. */
export function upNext(rows: Outgoing[]): Outgoing[] {
  const moving = rows.filter(
    (row) => isBeingTakenBack(row) || (row.state === 'queued' && !stuckBehind(row, rows)),
  );
  return moving.filter((row) => isBeingTakenBack(row) || earlierThan(row, moving).length === 0);
}

/** The `leftAt` of a message that the server has refused to give back. */
export const pastUndoing = 0;

/** Counted on the device's own clock, from when the reply left. */
export function undoEndsAt({ leftAt }: Outgoing): number {
  return (leftAt ?? 0) + timelineLimits.undoMs;
}

function earlierThan(row: Outgoing, rows: Outgoing[]): Outgoing[] {
  return rows.filter(({ ticket, position }) => ticket.id === row.ticket.id && position < row.position);
}
