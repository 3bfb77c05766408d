import type { ColumnDefinitionBuilder, Kysely } from 'kysely';
import type { Dialect } from '../database';

/** Migrations only go forward. Times are ISO text, flags are 0 or 1 and structures are JSON text. */
export type Migration = (db: Kysely<unknown>, dialect: Dialect) => Promise<void>;

type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const required: Column = (column) => column.notNull();
export const primary: Column = (column) => column.primaryKey().notNull();
export const unique: Column = (column) => column.notNull().unique();
export const zero: Column = (column) => column.notNull().defaultTo(0);

/** The row is deleted with the one that it names, such as `tickets.id`. */
export function belongsTo(parent: string): Column {
  return (column) => column.notNull().references(parent).onDelete('cascade');
}
