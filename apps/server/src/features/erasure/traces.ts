import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Contact } from '@desk/core/model/contact';
import { emailKey } from '@desk/core/model/fields';
import { escapeHtml } from '@desk/core/rules/rich-text';

export const erasedMark = '[erased]';

/** How a contact is known outside their own tickets: by their id and address. A name is not theirs alone. */
export interface Traces {
  contactId: string;
  addressKey: string;
  /** SQL that finds at least the rows in which one of these columns has a trace. */
  mayBeIn(...columns: string[]): RawBuilder<SqlBool>;
  areIn(text: string | null): boolean;
  removeFrom(this: void, text: string): string;
}

export function tracesOf({ id, email }: Contact): Traces {
  const spellings = [...new Set([email, emailKey(email), escapeHtml(email), id])];
  const choices = spellings.map((text) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')).join('|');
  // Not as a part of a longer address, which is someone else's.
  const pattern = new RegExp(`(?<![\\p{L}\\d][.+-]?|_)(?:${choices})(?![.-]?[\\p{L}\\d])`, 'giu');
  const removeFrom = (text: string): string => text.replace(pattern, erasedMark);
  return {
    contactId: id,
    addressKey: emailKey(email),
    mayBeIn(...columns) {
      const all = sql.join(
        columns.map((column) => sql`coalesce(${sql.ref(column)}, '')`),
        sql` || ' ' || `,
      );
      const tests = spellings.map((text) => sql`lower(${all}) like lower(${`%${text}%`})`);
      return sql`(${sql.join(tests, sql` or `)})`;
    },
    areIn: (text) => text !== null && removeFrom(text) !== text,
    removeFrom,
  };
}
