import { NavigationContext } from '@react-navigation/native';
import { use, useEffectEvent, useLayoutEffect } from 'react';

/** Something that the keyboard can do. Those with keys are in `shortcuts.ts`; any other is for the palette. */
export interface Command {
  label: string;
  /** Its heading in the help, and what the palette says beside it. */
  group: string;
  /** In the spelling of tinykeys: `$mod+k` is Ctrl or Cmd with K, and `g t` is G, then T. */
  keys?: string[];
  /** Runs again and again while its key is held. */
  repeats?: boolean;
  /** Leads to a text field. What is typed before that field is ready goes into it, and runs no command. */
  opensText?: boolean;
  /** Kept out of the palette. */
  unlisted?: boolean;
}

export interface Offer {
  command: Command;
  /** Returns false if it has done nothing. */
  run: () => unknown;
}

/** Of two offers of one command the later wins, unless this says otherwise. */
interface Rank {
  /** As a selection does the open ticket. */
  outranks?: boolean;
  /** For a stand-in, such as going to the screen that has the command. */
  yields?: boolean;
}

interface Standing extends Offer, Rank {
  isInSight: () => boolean;
}

const standing = new Set<Standing>();

/** Offers a command by its keys and in the palette, while the caller's screen is in front and `run` is given. */
export function useCommand(
  command: Command | undefined,
  run: (() => unknown) | false | null | undefined,
  { outranks, yields }: Rank = {},
): void {
  // Asked at the key press, so that a move between screens renders nothing.
  const screen = use(NavigationContext);
  const runLatest = useEffectEvent(() => run && run());
  const latest = useEffectEvent(() => command);
  const name = run && command ? nameOf(command) : undefined;
  useLayoutEffect(() => {
    const offered = latest();
    if (name === undefined || !offered) return undefined;
    const isInSight = (): boolean => screen?.isFocused() ?? true;
    const offer = { command: offered, run: () => runLatest(), isInSight, outranks, yields };
    standing.add(offer);
    return () => void standing.delete(offer);
  }, [name, screen, outranks, yields]);
}

/** What can be done now: the winning offer of each command. */
export function offersNow(): (Offer & Rank)[] {
  const inSight = [...standing].filter((offer) => offer.isInSight());
  const rankOf = ({ outranks, yields }: Rank): number => (outranks ? 1 : yields ? -1 : 0);
  inSight.sort((one, other) => rankOf(one) - rankOf(other));
  return [...new Map(inSight.map((offer) => [nameOf(offer.command), offer])).values()];
}

/** Runs the command, if it is on offer. */
export function runCommand(command: Command): unknown {
  return offersNow()
    .find((offer) => nameOf(offer.command) === nameOf(command))
    ?.run();
}

function nameOf({ group, label }: Command): string {
  return `${group}: ${label}`;
}
