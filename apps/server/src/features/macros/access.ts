import type { Selectable, SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { reference } from '@desk/core/model/fields';
import type { Macro } from '@desk/core/model/macro';
import type { Page, PageQuery } from '@desk/core/model/page';
import { found } from '@desk/core/model/refusal';
import { pageFrom, readCursor, rowsFor } from '../../db/paging';
import type { Schema } from '../../db/schema';
import type { Read } from '../../desk/desk';

export type MacroRow = Selectable<Schema['macros']>;

const cursorShape = z.tuple([z.string(), reference('Cursor')]);

export async function loadMacro(read: Read, uid: string, id: string): Promise<Macro> {
  return presentMacro(found(await macrosOf(read, uid).where('id', '=', id).executeTakeFirst()));
}

export async function listMacros(read: Read, uid: string, page: PageQuery): Promise<Page<Macro>> {
  const [afterName, afterId] = readCursor(page, cursorShape) ?? ['', ''];
  const rows = await macrosOf(read, uid)
    .where('sortName', '>=', afterName)
    .where((eb) => eb('sortName', '>', afterName).or('id', '>', afterId))
    .orderBy('sortName')
    .orderBy('id')
    .limit(rowsFor(page))
    .execute();
  return pageFrom(rows, page, { keyOf: ({ sortName, id }) => [sortName, id], present: presentMacro });
}

/** Where a query for macros starts. It cannot see another member's own. */
function macrosOf({ db, workspaceId }: Read, uid: string): SelectQueryBuilder<Schema, 'macros', MacroRow> {
  return db
    .selectFrom('macros')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where((eb) => eb('ownerUid', 'is', null).or('ownerUid', '=', uid));
}

function presentMacro({ id, name, ownerUid, kind, bodyHtml, changes, updatedAt, version }: MacroRow): Macro {
  return {
    id,
    name,
    kind,
    bodyHtml,
    updatedAt,
    version,
    shared: ownerUid === null,
    changes: JSON.parse(changes) as Macro['changes'],
  };
}
