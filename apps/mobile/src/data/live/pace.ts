import type { Change } from '@desk/core/model/happening';
import type { Update } from '@desk/core/model/live';
import { second } from '@desk/core/model/time';

type Changes = Update['changes'];

/** Each resolves when what it reloads is back. Null means that anything may have changed. */
export interface Reloads {
  /** Only the records that the changes name, such as the open ticket. */
  named(changes: Change[]): Promise<unknown>;
  all(changes: Changes): Promise<unknown>;
}

// On a busy desk changes are gathered while the last ones load, or a slow phone would never finish a list.
const round = { leastMs: 250, mostMs: 3 * second };

/** The screen in front follows closely. What is kept for offline use can wait this long. */
export function restBetweenSyncs(paceMs: number): number {
  return Math.max(8 * second, 15 * paceMs);
}

/** Reloads at the pace that the server asks for. A record that is open never waits for that. */
export function reloadAtPace(reloads: Reloads): (changes: Changes, paceMs: number) => void {
  let slackMs = 0;
  const named = inRounds(
    (changes) => reloads.named(changes ?? []),
    () => 0,
  );
  const all = inRounds(
    (changes) => reloads.all(changes),
    () => slackMs,
  );
  return (changes, paceMs) => {
    slackMs = Math.max(0, paceMs - round.leastMs);
    if (slackMs > 0 && changes) named(changes.filter(({ id }) => id));
    all(changes);
  };
}

function inRounds(
  load: (changes: Changes) => Promise<unknown>,
  slackMs: () => number,
): (changes: Changes) => void {
  let gathered: Changes = [];
  let loading = false;

  async function run(): Promise<void> {
    loading = true;
    while (gathered?.length !== 0) {
      // All apps hear of a change at one instant. The random part keeps them from all asking in it.
      const [slack, share] = [slackMs(), Math.random()];
      if (slack > 0) await pause(slack * share);
      const changes = gathered;
      gathered = [];
      const loaded = Promise.race([load(changes), pause(round.mostMs)]);
      await Promise.all([loaded, pause(round.leastMs + slack * (1 - share))]);
    }
    loading = false;
  }

  return (changes) => {
    gathered = gathered && changes && [...gathered, ...changes];
    if (!loading) void run();
  };
}

function pause(milliseconds: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}
