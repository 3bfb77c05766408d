import type { CalendarFeed } from '@desk/core/model/calendar';
import { found } from '@desk/core/model/refusal';
import { digestOf, newSecret } from '../../config/secrets';
import type { Connected } from '../../db/prepared';
import { findRow } from '../../db/rows';
import type { Read, Write } from '../../desk/desk';

export const feedPath = '/api/calendar-feed/:token/calendar.ics';

const purpose = 'calendar feed';

export async function readFeedAddress(read: Read, memberUid: string): Promise<CalendarFeed> {
  const feed = await findRow(read, 'calendar_feeds', { memberUid });
  if (!feed) return { url: null };
  return { url: read.config.url + feedPath.replace(':token', read.keys.unseal(purpose, feed.sealedToken)) };
}

export async function openFeed(write: Write, memberUid: string): Promise<CalendarFeed> {
  await revokeFeed(write, memberUid);
  const token = newSecret();
  const secret = { tokenHash: digestOf(token), sealedToken: write.keys.seal(purpose, token) };
  await write.db
    .insertInto('calendar_feeds')
    .values({ memberUid, workspaceId: write.workspaceId, ...secret })
    .execute();
  return readFeedAddress(write, memberUid);
}

export async function revokeFeed(write: Write, memberUid: string): Promise<CalendarFeed> {
  await write.db.deleteFrom('calendar_feeds').where('memberUid', '=', memberUid).execute();
  write.announce({ topic: 'calendar', memberUid });
  return { url: null };
}

export async function loadFeedOwner(
  on: Connected,
  token: string,
): Promise<{ memberUid: string; workspaceId: string }> {
  return found(await findRow(on, 'calendar_feeds', { tokenHash: digestOf(token) }));
}
