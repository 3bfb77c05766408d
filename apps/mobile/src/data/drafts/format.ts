import { z } from 'zod';
import { localFileSchema } from '@desk/core/model/attachment';
import { messageKinds, type TimelineItem } from '@desk/core/model/timeline';
import { alongChangesSchema } from '@desk/core/model/triage';

/**
 * The version of what is stored on the device. A release that changes a shape below raises it and
 * converts older rows in `decode`. A row that this release cannot read is left as it is.
 */
const format = 1;

const messageSchema = z.object({
  kind: z.enum(messageKinds),
  /** Enough of the ticket to name it in a list when it is no longer on the device. */
  ticket: z.object({ id: z.string(), number: z.int(), subject: z.string() }),
  bodyHtml: z.string(),
  files: z.array(localFileSchema),
  /** The newest item that the author had seen on starting to write, or has acknowledged since. */
  lastSeenItemId: z.string().nullable(),
  /** What changes on the ticket when the message is taken. */
  changes: alongChangesSchema.optional(),
  /** The number of the merged ticket from which it was brought here, until its author has seen that. */
  begunOn: z.int().optional(),
  updatedAt: z.string(),
});

const formDraftSchema = z.object({
  kind: z.literal('form'),
  id: z.string(),
  /** What is being written, such as "New ticket", and what its author has called it so far. */
  label: z.string(),
  title: z.string(),
  /** The screen that opens it. */
  place: z.object({ name: z.string(), path: z.string() }),
  params: z.record(z.string(), z.string().optional()),
  values: z.record(z.string(), z.unknown()),
  files: z.array(localFileSchema),
  updatedAt: z.string(),
});

const outgoingSchema = messageSchema.extend({
  id: z.string(),
  position: z.int(),
  /** `recalling` and `discarding` wait for the server to confirm that it does not keep the message. */
  state: z.enum(['queued', 'held', 'failed', 'sent', 'recalling', 'discarding']),
  failures: z.int(),
  problem: z.string().nullable(),
  /** When it last left the device. Once it has, the server may have it, whatever we heard back. */
  leftAt: z.number().nullable(),
  /** No tab touches the row before this: one is working on it, or it waits to be tried again. */
  busyUntil: z.number(),
  /** The tab that is working on it. */
  holder: z.string().nullable(),
  /** The server's copy, once sent. */
  item: z.custom<TimelineItem>().nullable(),
});

export type MessageDraft = z.infer<typeof messageSchema>;
export type FormDraft = z.infer<typeof formDraftSchema>;
export type Draft = MessageDraft | FormDraft;
export type Outgoing = z.infer<typeof outgoingSchema>;

/** One member's work that the server does not have yet. */
export interface Unsent {
  drafts: Record<string, Draft>;
  outbox: Record<string, Outgoing>;
}

export type Shelf = keyof Unsent;

const rowSchemas = { drafts: z.union([messageSchema, formDraftSchema]), outbox: outgoingSchema };

export function encode(row: Draft | Outgoing): string {
  return JSON.stringify({ format, row });
}

export function decode(shelf: Shelf, text: string): Draft | Outgoing | undefined {
  try {
    return z.object({ format: z.literal(format), row: rowSchemas[shelf] }).parse(JSON.parse(text)).row;
  } catch {
    return undefined;
  }
}
