import { lazy, Suspense, use, useEffect, useState, type ReactNode } from 'react';
import { allows } from '@desk/core/rules/permissions';
import { useViewer } from '../../data/session/store';
import { offersNow, runCommand, useCommand, type Command } from '../../extend/commands';
import type { Section } from '../../extend/feature';
import { shortcuts } from '../../extend/shortcuts';
import { Features } from '../../extend/slots';
import { goBack, open } from '../../navigation/navigate';
import { keyboard } from '../../platform/keys/keyboard';
import { newTicketPlace, ticketsPlace } from '../tickets';
import { Palette } from './palette';
import { useSingleKeys } from './single-keys';

const Help = lazy(() => import('./help'));

/** Listens to the keys, and offers the commands that hold on every screen. */
export function KeyboardLayer(): ReactNode {
  const viewer = useViewer();
  const [shown, setShown] = useState<'palette' | 'help'>();
  const close = (): void => setShown(undefined);
  useEffect(() => keyboard?.listen(offersNow, useSingleKeys.getState), []);
  useCommand(shortcuts.palette, () => setShown('palette'));
  useCommand(shortcuts.help, () => setShown('help'));
  useCommand(shortcuts.create, () => open(newTicketPlace));
  useCommand(shortcuts.back, goBack);
  useCommand(shortcuts.search, searchInList, { yields: true });
  return (
    <>
      {use(Features)
        .flatMap(({ sections = [] }) => sections)
        .map(
          (section) =>
            allows(viewer, section.gate ?? {}) && <WayTo key={section.place.name} section={section} />,
        )}
      {shown === 'palette' && <Palette onClose={close} />}
      <Suspense>{shown === 'help' && <Help onClose={close} />}</Suspense>
    </>
  );
}

function WayTo({ section: { title, place } }: { section: Section }): ReactNode {
  const plain: Command = { group: 'Go to', label: title };
  const keyed = Object.values(shortcuts).find(({ group, label }) => group === plain.group && label === title);
  useCommand(keyed ?? plain, () => open(place));
  return null;
}

// Once the list is there, its own offer takes the place of this one.
function searchInList(): void {
  open(ticketsPlace);
  let frames = 120;
  const look = (): void => {
    const offer = offersNow().find(({ command }) => command === shortcuts.search);
    if (!offer?.yields) runCommand(shortcuts.search);
    else if (frames-- > 0) requestAnimationFrame(look);
  };
  requestAnimationFrame(look);
}
