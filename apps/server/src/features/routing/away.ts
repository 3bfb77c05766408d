import type { Happenings } from '@desk/core/model/happening';
import type { Absence } from '@desk/core/model/routing';
import type { Read, Write } from '../../desk/desk';
import { recordAudit } from '../audit';
import { loadActiveMember } from '../members';

export function absences({ db, workspaceId }: Read): Promise<Absence[]> {
  return db
    .selectFrom('away_members')
    .select(['uid', 'since'])
    .where('workspaceId', '=', workspaceId)
    .execute();
}

export async function setAway(write: Write, uid: string, away: boolean): Promise<void> {
  const member = await loadActiveMember(write, uid);
  if (away === (await absences(write)).some((absence) => absence.uid === uid)) return;
  if (away) {
    const { workspaceId, now: since } = write;
    await write.db.insertInto('away_members').values({ uid, workspaceId, since }).execute();
    write.announce({ topic: 'away' });
  } else await forgetAbsence(write, { member });
  if (uid !== write.actor.id)
    await recordAudit(write, `Marked a member ${away ? 'away' : 'back'}`, member.displayName);
}

export async function forgetAbsence(write: Write, { member }: Happenings['memberRemoved']): Promise<void> {
  await write.db.deleteFrom('away_members').where('uid', '=', member.uid).execute();
  write.announce({ topic: 'away' });
}
