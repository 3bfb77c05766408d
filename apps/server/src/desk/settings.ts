import type { z } from 'zod';
import { findRow, insertRow } from '../db/rows';
import type { Read, Write } from './desk';

/** A feature's per-workspace configuration, stored as one JSON value. */
export interface Setting<Value> {
  name: string;
  schema: z.ZodType<Value>;
  initial: Value;
}

export async function readSetting<Value>(read: Read, setting: Setting<Value>): Promise<Value> {
  const row = await findRow(read, 'settings', { workspaceId: read.workspaceId, name: setting.name });
  return row ? setting.schema.parse(JSON.parse(row.value)) : setting.initial;
}

export async function saveSetting<Value>(
  write: Write,
  { name }: Setting<Value>,
  given: Value,
): Promise<void> {
  const row = { workspaceId: write.workspaceId, name, value: JSON.stringify(given) };
  await insertRow(write, 'settings', row, { replacing: ['workspaceId', 'name'] });
}
