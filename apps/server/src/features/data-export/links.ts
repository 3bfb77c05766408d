import { exportPaths, type ExportChoice } from '@desk/core/api/exports';
import { Refusal, refusals } from '@desk/core/model/refusal';
import { later, minute } from '@desk/core/model/time';
import type { Desk } from '../../desk/desk';
import { newId } from '../../desk/ids';
import { countAgainst } from '../../desk/throttle';

interface Link {
  id: string;
  /** The asker's own, so the download is refused as soon as they would be. */
  accessToken: string | undefined;
  choice: ExportChoice;
  until: string;
}

const purpose = 'export link';
const lastsMs = minute;

/** A browser streams a download to disk only from a plain address, which can carry no header. */
export function makeLink(desk: Desk, accessToken: string | undefined, choice: ExportChoice): string {
  const link: Link = { id: newId(), accessToken, choice, until: later(desk.now(), lastsMs) };
  return `${exportPaths.linked}?token=${encodeURIComponent(desk.keys.seal(purpose, JSON.stringify(link)))}`;
}

export async function spendLink(desk: Desk, token: string): Promise<Link> {
  const link = unsealed(desk, token);
  const now = desk.now();
  const once = { name: `${purpose} ${link?.id}`, limit: 1, windowMs: 2 * lastsMs };
  if (
    link &&
    link.until > now &&
    (await desk.database.transaction(purpose, (db) => countAgainst({ db, now }, once)))
  )
    return link;
  throw new Refusal(refusals.notFound, {
    message: 'This link is used or has run out. Start the export again',
  });
}

function unsealed({ keys }: Desk, token: string): Link | undefined {
  try {
    return JSON.parse(keys.unseal(purpose, token)) as Link;
  } catch {
    return undefined;
  }
}
