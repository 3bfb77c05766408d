import { z } from 'zod';
import { Refusal, refusals } from './refusal';

export const fieldLimits = { id: 64, email: 254, search: 200, richText: 100_000 };

/** PostgreSQL refuses NUL and UTF-8 cannot hold half a surrogate pair, so neither is ever stored. */
export function storable(text: string): string {
  return text.replaceAll('\0', '').replace(/\p{Surrogate}/gu, '\uFFFD');
}

/** Text that may be empty. Its messages use `label`, so a form can show them as they are. */
export function optionalText(label: string, max: number): z.ZodString {
  return z
    .string({ error: ({ input }) => (input == null ? `${label} is required` : `${label} must be text`) })
    .overwrite(storable)
    .trim()
    .max(max, `${label} can have at most ${max} characters`);
}

export function requiredText(label: string, max: number): z.ZodString {
  return optionalText(label, max).min(1, `${label} is required`);
}

export function requiredLine(label: string, max: number): z.ZodString {
  return requiredText(label, max).overwrite((text) => text.replace(/\s+/g, ' '));
}

/** Text that is stored as null when it is left blank. */
export function nullableText(label: string, max: number): z.ZodType<string | null, string | null> {
  return optionalText(label, max)
    .nullable()
    .overwrite((text) => text || null);
}

export function wholeNumber(label: string, least: number, most: number): z.ZodInt {
  const message = `${label} must be a whole number from ${least} to ${most}`;
  return z.int(message).min(least, message).max(most, message);
}

export function reference(label: string): z.ZodString {
  return requiredText(label, fieldLimits.id);
}

// Characters that would let an address name a second recipient in a mail header are left out.
const addressPattern = /^[^\s\p{Cc}@<>()[\],;:"\\]+@[\p{L}\p{M}\p{N}_-]+(\.[\p{L}\p{M}\p{N}_-]+)+$/u;

export const emailField = requiredText('Email', fieldLimits.email).refine(
  (address) => addressPattern.test(address),
  'Email must look like name@example.com',
);

/** Addresses are compared in this form. */
export function emailKey(address: string): string {
  return address.normalize('NFC').toLowerCase();
}

export const searchField = optionalText('Search', fieldLimits.search);
export const versionField = z.int().min(1);
/** An id that the client makes, so that it can repeat a request whose answer was lost. */
export const ownIdField = z
  .uuid()
  .toLowerCase()
  .optional()
  .describe("The client's own id; a repeat returns what was stored under it");

export const idParams = z.object({ id: reference('Id') });

/** Any ISO 8601 instant, kept in UTC so that stored times sort as text. */
export const instantField = z.iso
  .datetime({ offset: true })
  .refine((text) => /^[12]/.test(text), { error: 'The year must be between 1000 and 2999', abort: true })
  .overwrite((text) => (Number.isNaN(Date.parse(text)) ? text : new Date(text).toISOString()));

const knownZones = new Set<string>();

function isTimeZone(zone: string): boolean {
  try {
    // Building a formatter costs more than a whole list query.
    if (!knownZones.has(zone.toLowerCase())) new Intl.DateTimeFormat('en', { timeZone: zone });
    knownZones.add(zone.toLowerCase());
    return true;
  } catch {
    return false;
  }
}

export const timeZoneField = requiredText('Time zone', 64).refine(
  isTimeZone,
  'Time zone must be an IANA name such as Europe/Berlin',
);

/** The first problem of each field. Zod's own sentences start "Invalid…" or "Too…" and name no field. */
export function refusalOf(error: z.ZodError): Refusal {
  const fields: Record<string, string> = {};
  for (const { path, message } of error.issues) {
    const field = path.join('.') || 'body';
    fields[field] ??= /^(Invalid|Too|Unrecognized)\b/.test(message) ? `${field}: ${message}` : message;
  }
  return new Refusal(refusals.invalid, { message: Object.values(fields)[0], fields });
}

export function parsed<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw refusalOf(result.error);
  return result.data;
}
