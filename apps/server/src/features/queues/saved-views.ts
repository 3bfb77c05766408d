import type { Selectable, SelectQueryBuilder } from 'kysely';
import { sharedViewGate } from '@desk/core/api/queues';
import {
  queueLimits,
  viewRefusals,
  type ListParams,
  type NewView,
  type SavedView,
  type ViewEdit,
} from '@desk/core/model/queue';
import { found, invalidField, Refusal, requireVersion } from '@desk/core/model/refusal';
import { requireAllowed } from '@desk/core/rules/permissions';
import { fold } from '@desk/core/rules/search-words';
import type { Schema } from '../../db/schema';
import type { Read, Write } from '../../desk/desk';
import { newId } from '../../desk/ids';
import { findContact } from '../contacts';

type ViewRow = Selectable<Schema['saved_views']>;

export async function listViews(read: Read, memberUid: string): Promise<SavedView[]> {
  const rows = await viewsOf(read, memberUid).execute();
  return rows.map(presentView).sort((one, other) => one.name.localeCompare(other.name));
}

export async function createView(write: Write, { shared = false, ...given }: NewView): Promise<SavedView> {
  const view = { ...given, id: newId(), shared, version: 1 };
  await requireSound(write, view);
  await write.db.insertInto('saved_views').values(rowOf(write, view)).execute();
  announce(write, view);
  return view;
}

export async function editView(
  write: Write,
  id: string,
  { version, ...changes }: ViewEdit,
): Promise<SavedView> {
  const before = await loadViewForChange(write, id);
  requireVersion(before, version);
  const view = { ...before, ...changes, version: version + 1 };
  await requireSound(write, view, before);
  await write.db.updateTable('saved_views').set(rowOf(write, view)).where('id', '=', id).execute();
  announce(write, { shared: before.shared || view.shared });
  return view;
}

export async function deleteView(write: Write, id: string): Promise<void> {
  const view = await loadViewForChange(write, id);
  await write.db.deleteFrom('saved_views').where('id', '=', id).execute();
  announce(write, view);
}

async function loadViewForChange(write: Write, id: string): Promise<SavedView> {
  const view = presentView(
    found(await viewsOf(write, write.actor.id).where('id', '=', id).executeTakeFirst()),
  );
  if (view.shared) requireAllowed(write.actor, sharedViewGate);
  return view;
}

async function requireSound(write: Write, view: SavedView, before?: SavedView): Promise<void> {
  if (view.shared) requireAllowed(write.actor, sharedViewGate);
  const { contactId } = view.filter;
  if (contactId && contactId !== before?.filter.contactId && !(await findContact(write, contactId)))
    throw invalidField('filter', 'Contact is not in this workspace');
  const others = (await listViews(write, write.actor.id)).filter(
    ({ id, shared }) => id !== view.id && shared === view.shared,
  );
  if (others.some(({ name }) => fold(name) === fold(view.name)))
    throw new Refusal(viewRefusals.nameTaken, { fields: { name: viewRefusals.nameTaken.message } });
  if (others.length >= queueLimits.views)
    throw invalidField('name', `There can be at most ${queueLimits.views} views; delete one first`);
}

/** Where a query for views starts. It cannot see another member's own. */
function viewsOf(
  { db, workspaceId }: Read,
  memberUid: string,
): SelectQueryBuilder<Schema, 'saved_views', ViewRow> {
  return db
    .selectFrom('saved_views')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where((eb) => eb('ownerUid', '=', memberUid).or('ownerUid', 'is', null));
}

function presentView({ id, name, ownerUid, filter, version }: ViewRow): SavedView {
  return { id, name, shared: ownerUid === null, filter: JSON.parse(filter) as ListParams, version };
}

function rowOf({ workspaceId, actor }: Write, { shared, filter, ...view }: SavedView): ViewRow {
  return { ...view, workspaceId, ownerUid: shared ? null : actor.id, filter: JSON.stringify(filter) };
}

function announce(write: Write, { shared }: Pick<SavedView, 'shared'>): void {
  write.announce({ topic: 'views', memberUid: shared ? undefined : write.actor.id });
}
