import { z } from 'zod';
import { requiredLine } from './fields';
import type { Reason } from './refusal';
import { day } from './time';

export const recordKinds = [
  'contacts',
  'tickets',
  'messages',
  'attachments',
  'articles',
  'organizations',
  'agents',
  'other',
] as const;
export type RecordKind = (typeof recordKinds)[number];

const tallySchema = z.object({
  added: z.int(),
  updated: z.int(),
  unchanged: z.int().describe('The desk has them already'),
  duplicate: z.int().describe('Repeats within the files'),
  skipped: z.int(),
});
export type Tally = z.infer<typeof tallySchema>;
export type StoredOutcome = Extract<keyof Tally, 'added' | 'updated' | 'unchanged'>;

const noticeSchema = z.object({
  outcome: z.enum(['skipped', 'duplicate', 'changed']),
  kind: z.enum(recordKinds),
  file: z.string(),
  record: z.string().describe('Which one, such as "row 4" or "ticket 1002"'),
  reason: z.string(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const importLimits = {
  fileBytes: 10 * 1024 ** 3,
  files: 1000,
  fileName: 255,
  /** The characters of one row, card or JSON record. */
  record: 32_000_000,
  columns: 1000,
  previewRows: 100,
  /** Beyond these, notices are only in the report's file. */
  noticesShown: 100,
  keptMs: 7 * day,
};

export const contactColumns = [
  'name',
  'firstName',
  'middleName',
  'lastName',
  'email',
  'phone',
  'organization',
] as const;
export type ContactColumn = (typeof contactColumns)[number];

/** What a text that is not Unicode may be in, the commonest first. */
export const encodingNames = {
  'windows-1252': 'Western European',
  'windows-1250': 'Central European',
  'windows-1257': 'Baltic',
  'windows-1254': 'Turkish',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  'windows-1258': 'Vietnamese',
  'windows-874': 'Thai',
  shift_jis: 'Japanese',
  gbk: 'Simplified Chinese',
  big5: 'Traditional Chinese',
  'euc-kr': 'Korean',
  macintosh: 'Western European (Mac)',
  cp850: 'Western European (DOS)',
  cp852: 'Central European (DOS)',
  cp866: 'Cyrillic (DOS)',
  'iso-8859-15': 'Western European (ISO)',
  'iso-8859-2': 'Central European (ISO)',
  'utf-8': 'UTF-8 with damaged letters',
};
export type Encoding = keyof typeof encodingNames;
export const encodings = Object.keys(encodingNames) as Encoding[];

const encodingField = z
  .enum(encodings, `Encoding must be one of ${encodings.join(', ')}`)
  .describe('Of a text that is neither UTF-8 nor UTF-16');

const mappingSchema = z
  .array(z.enum(contactColumns).nullable())
  .max(importLimits.columns)
  .describe("What each of a sheet's columns holds; null leaves it out");
export type Mapping = z.infer<typeof mappingSchema>;

export const sheetSchema = z.object({
  titles: z.array(z.string()),
  mapping: mappingSchema,
  rows: z.array(z.object({ row: z.int(), cells: z.array(z.string()) })).describe('The first of them'),
});
export type Sheet = z.infer<typeof sheetSchema>;

const summarySchema = z.object({
  counts: z.partialRecord(z.enum(recordKinds), tallySchema),
  files: z.array(
    z.object({
      name: z.string(),
      format: z.string().nullable(),
      problem: z.string().nullable().describe('Why it could not be imported'),
    }),
  ),
});
export type Summary = z.infer<typeof summarySchema>;

const progressSchema = z.object({ step: z.string(), share: z.number().describe('From 0 to 1') });
export type Progress = z.infer<typeof progressSchema>;

export const importSchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  state: z.enum(['draft', 'running', 'done', 'failed']).describe('A dry run ends in `draft`, with a report'),
  dryRun: z.boolean(),
  files: z.array(
    z.object({
      name: z.string(),
      size: z.number(),
      format: z.string(),
      encoding: encodingField.optional(),
      mapping: mappingSchema.optional(),
    }),
  ),
  progress: progressSchema.nullable(),
  problem: z.string().nullable(),
  report: summarySchema.extend({ notices: z.array(noticeSchema), noticeCount: z.int() }).nullable(),
});
export type Import = z.infer<typeof importSchema>;

export const fileQuery = z.object({ name: requiredLine('Name', importLimits.fileName) });

export const uploadQuery = fileQuery.extend({ encoding: encodingField.optional() });
export type UploadQuery = z.infer<typeof uploadQuery>;

export const importStartSchema = z.object({
  dryRun: z.boolean().default(false),
  mappings: z
    .record(z.string(), mappingSchema)
    .optional()
    .describe('By file name. A sheet without one is mapped by its titles.'),
});
export type ImportStart = z.infer<typeof importStartSchema>;

export const sheetFormat = 'CSV';

export const importRefusals = {
  unreadable: { status: 400, code: 'unreadable_file', message: 'The file cannot be read' },
  /** Its details are a few words of the file, as each encoding reads them. */
  unknownEncoding: { status: 400, code: 'unknown_encoding', message: 'The text is not UTF-8' },
  noSheet: { status: 404, code: 'no_sheet', message: 'This import has no CSV file of that name' },
  noReport: { status: 404, code: 'no_report', message: 'This import has no report' },
  noFiles: { status: 409, code: 'no_files', message: 'Add a file first' },
  started: { status: 409, code: 'import_started', message: 'This import has started and cannot be changed' },
} satisfies Record<string, Reason>;
