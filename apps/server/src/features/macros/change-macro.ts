import {
  macroLimits,
  macroRefusals,
  whoeverUsesIt,
  type Macro,
  type MacroEdit,
  type MacroFields,
  type NewMacro,
} from '@desk/core/model/macro';
import { invalidField, Refusal, requireVersion } from '@desk/core/model/refusal';
import { timelineRefusals } from '@desk/core/model/timeline';
import { hasChanges, requireNoteForResolving } from '@desk/core/rules/along-changes';
import { fieldProblem } from '@desk/core/rules/macro-text';
import { gates, requireAllowed } from '@desk/core/rules/permissions';
import { plainText } from '@desk/core/rules/rich-text';
import { fold } from '@desk/core/rules/search-words';
import type { Write } from '../../desk/desk';
import { newId } from '../../desk/ids';
import { sanitizeRichText } from '../../html/sanitize';
import { isActiveMember } from '../members';
import { loadMacro, type MacroRow } from './access';

type Stored = Omit<Macro, 'shared'> & Pick<MacroRow, 'ownerUid'> & { sample?: boolean };

export async function createMacro(
  write: Write,
  {
    id = newId(),
    shared = false,
    kind = 'agent_reply',
    changes = {},
    ...given
  }: NewMacro & { sample?: boolean },
): Promise<Macro> {
  const { db, workspaceId, actor, now } = write;
  const taken = await db.selectFrom('macros').selectAll().where('id', '=', id).executeTakeFirst();
  if (taken && (taken.workspaceId !== workspaceId || (taken.ownerUid ?? actor.id) !== actor.id))
    throw new Refusal(timelineRefusals.idTaken);
  if (!taken) {
    const macro = { ...given, id, shared, kind, changes, updatedAt: now, version: 1 };
    await requireSound(write, macro);
    await requireRoom(write, ownerOf(write, macro));
    await restoreMacro(write, { ...macro, ownerUid: ownerOf(write, macro) });
  }
  return loadMacro(write, actor.id, id);
}

export async function editMacro(write: Write, id: string, { version, ...edited }: MacroEdit): Promise<Macro> {
  const before = await loadForChange(write, id);
  requireVersion(before, version);
  const macro = { ...before, ...edited, updatedAt: write.now, version: version + 1 };
  const ownerUid = ownerOf(write, macro);
  await requireSound(write, macro);
  if (macro.shared !== before.shared) await requireRoom(write, ownerUid);
  // A sample that someone has made their own is no longer removed with the samples.
  await write.db
    .updateTable('macros')
    .set(rowOf(write, { ...macro, ownerUid }))
    .where('id', '=', id)
    .execute();
  announce(write, before.shared ? null : ownerUid);
  return loadMacro(write, write.actor.id, id);
}

export async function deleteMacro(write: Write, id: string): Promise<void> {
  const macro = await loadForChange(write, id);
  await write.db.deleteFrom('macros').where('id', '=', id).execute();
  announce(write, ownerOf(write, macro));
}

/** Stores it as given, with its text sanitized. An import calls it directly. */
export async function restoreMacro(write: Write, macro: Stored): Promise<void> {
  await write.db.insertInto('macros').values(rowOf(write, macro)).execute();
  announce(write, macro.ownerUid);
}

async function loadForChange(write: Write, id: string): Promise<Macro> {
  const macro = await loadMacro(write, write.actor.id, id);
  if (macro.shared) requireAllowed(write.actor, gates.lead);
  return macro;
}

async function requireSound(write: Write, { shared, bodyHtml, changes }: MacroFields): Promise<void> {
  if (shared) requireAllowed(write.actor, gates.lead);
  const html = sanitizeRichText(bodyHtml);
  const isEmpty = !plainText(html) && !hasChanges(changes);
  const problem = isEmpty ? 'Write a text, or choose a change to the ticket' : fieldProblem(html);
  if (problem) throw invalidField('bodyHtml', problem);
  requireNoteForResolving(changes);
  const { assigneeUid } = changes;
  if (!assigneeUid || assigneeUid === whoeverUsesIt) return;
  if (!(await isActiveMember(write, assigneeUid)))
    throw invalidField('assigneeUid', 'Assignee is not a member of this workspace');
}

async function requireRoom({ db, workspaceId }: Write, ownerUid: string | null): Promise<void> {
  const { count } = await db
    .selectFrom('macros')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('ownerUid', ownerUid === null ? 'is' : '=', ownerUid)
    .where('workspaceId', '=', workspaceId)
    .executeTakeFirstOrThrow();
  if (count >= macroLimits.perOwner) throw new Refusal(macroRefusals.tooMany);
}

function ownerOf({ actor }: Write, { shared }: Pick<Macro, 'shared'>): string | null {
  return shared ? null : actor.id;
}

function rowOf({ workspaceId }: Write, macro: Stored): MacroRow {
  const { id, ownerUid, name, kind, updatedAt, version, sample = false } = macro;
  return {
    id,
    workspaceId,
    ownerUid,
    name,
    kind,
    updatedAt,
    version,
    sortName: fold(name),
    sample: Number(sample),
    changes: JSON.stringify(macro.changes),
    bodyHtml: sanitizeRichText(macro.bodyHtml),
  };
}

function announce(write: Write, ownerUid: string | null): void {
  write.announce({ topic: 'macros', memberUid: ownerUid ?? undefined });
}
