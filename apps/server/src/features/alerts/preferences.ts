import { routedKinds, type NotificationPrefs, type RoutedKind } from '@desk/core/model/alert';
import type { Role } from '@desk/core/model/member';
import { found } from '@desk/core/model/refusal';
import type { News } from '@desk/core/rules/alert-routing';
import { jsonList } from '../../db/list-of';
import { prepared } from '../../db/prepared';
import type { Read } from '../../desk/desk';

export async function loadPrefs(read: Read, uid: string): Promise<NotificationPrefs> {
  return found((await prefsOf(read, { recipientUids: [uid] }))[0]);
}

/** The preferences of each present member who is named or has one of the roles, in one query. */
export async function prefsOf(
  read: Read,
  { recipientUids = [], roles = [] }: Pick<News, 'recipientUids' | 'roles'>,
): Promise<NotificationPrefs[]> {
  const given = {
    workspaceId: read.workspaceId,
    uids: JSON.stringify(recipientUids),
    roles: JSON.stringify(roles),
  };
  const rows = await chosenPrefs(read, given, { byRole: roles.length > 0 });
  return rows.map(({ mutedKinds, ...row }) => {
    const muted = mutedKinds?.split(',') ?? [];
    const toggles = Object.fromEntries(routedKinds.map((kind) => [kind, !muted.includes(kind)]));
    return { ...row, ...(toggles as Record<RoutedKind, boolean>) };
  });
}

const chosenPrefs = prepared(
  (
    { db, dialect },
    { workspaceId, uids, roles }: Record<'workspaceId' | 'uids' | 'roles', string>,
    { byRole }: { byRole: boolean },
  ) =>
    db
      .selectFrom('members')
      .innerJoin('workspaces', 'workspaces.id', 'members.workspaceId')
      .leftJoin('notification_prefs as prefs', 'prefs.memberUid', 'members.uid')
      .select(['uid', 'mutedKinds', 'quietStart', 'quietEnd'])
      .select((eb) => eb.fn.coalesce('prefs.timeZone', 'workspaces.timeZone').as('timeZone'))
      .where('members.workspaceId', '=', workspaceId)
      .where('removedAt', 'is', null)
      .where((eb) => {
        const isNamed = eb('uid', 'in', jsonList<string>(dialect, uids, 'text'));
        return byRole ? isNamed.or('role', 'in', jsonList<Role>(dialect, roles, 'text')) : isNamed;
      }),
);
