import { use, useEffect, useState } from 'react';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { allows } from '@desk/core/rules/permissions';
import { useEndpoint } from '../../data/queries';
import { useViewer } from '../../data/session/store';
import { offersNow, runCommand, type Command, type Offer } from '../../extend/commands';
import { shortcuts } from '../../extend/shortcuts';
import { Features } from '../../extend/slots';
import { open } from '../../navigation/navigate';
import { typingPauseMs } from '../../ui/search-field';
import { adminSectionPlace, useAdminSections } from '../admin';
import { useViewLinks } from '../queues';
import { highlight, ticketPlace, ticketsPlace } from '../tickets';
import { bestFirst } from './best-first';

const mostTickets = 8;

/** What is about the ticket at hand comes first. */
const groupOrder = ['Writing', 'Selection', 'Ticket', 'Queue', 'Anywhere'];

export interface Entries {
  entries: Offer[];
  /** Tickets may still be added. */
  searching: boolean;
  problem: string | undefined;
}

/** Commands, places and saved views that fit the text, and then tickets. */
export function usePaletteEntries(text: string): Entries {
  const [commands] = useState(commandsNow);
  const pages = usePages().filter(
    ({ command: page }) =>
      page.group !== 'Go to' || !commands.some(({ command }) => command.label === page.label),
  );
  const tickets = useFoundTickets(text);
  return {
    ...tickets,
    entries: [...bestFirst([...commands, ...pages], text, ({ command }) => command), ...tickets.entries],
  };
}

function commandsNow(): Offer[] {
  const rank = ({ group }: Command): number =>
    groupOrder.includes(group) ? groupOrder.indexOf(group) : groupOrder.length;
  const keyed: Command[] = Object.values(shortcuts);
  const place = (command: Command): number => (command.keys ? keyed.indexOf(command) : keyed.length);
  return offersNow()
    .filter(({ command }) => !command.unlisted)
    .sort(
      (one, other) => rank(one.command) - rank(other.command) || place(one.command) - place(other.command),
    )
    .map(({ command }) => ({ command, run: () => runCommand(command) }));
}

/** The queues and saved views, the screens that need no record, and the administration's pages. */
function usePages(): Offer[] {
  const viewer = useViewer();
  const screens = use(Features)
    .flatMap((feature) => feature.screens ?? [])
    .filter(
      ({ place, audience, gate = {} }) => !audience && !/[:*]/.test(place.path) && allows(viewer, gate),
    );
  return [
    ...useViewLinks().map(({ name, open: run }) => ({ command: { group: 'View', label: name }, run })),
    ...screens.map(({ title, place }) => ({
      command: { group: 'Go to', label: title },
      run: () => open(place),
    })),
    ...useAdminSections().map(({ title, id }) => ({
      command: { group: 'Administration', label: title },
      run: () => open(adminSectionPlace, { id }),
    })),
  ];
}

function useFoundTickets(text: string): Entries {
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(text), typingPauseMs);
    return () => clearTimeout(timer);
  }, [text]);
  const { data, error } = useEndpoint(
    ticketEndpoints.listTickets,
    { query: { q, limit: mostTickets } },
    { topics: ['tickets'], enabled: q !== '', kept: false },
  );
  // What was found for "10" is never listed under "104", where Enter would open it.
  if (text === '' || q !== text || !(data ?? error))
    return { entries: [], searching: text !== '', problem: undefined };
  const found = (data?.items ?? []).map(({ id, number, subject, contact }) => ({
    command: { group: contact.name, label: `#${number} ${subject}` },
    run() {
      highlight(undefined);
      open(ticketPlace, { id });
    },
  }));
  const all = {
    command: { group: 'Tickets', label: `Search for “${q}”` },
    run: () => open(ticketsPlace, { q }),
  };
  return { entries: [...found, all], searching: false, problem: error?.message };
}
