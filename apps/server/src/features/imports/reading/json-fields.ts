import { instantField, storable } from '@desk/core/model/fields';
import { tagField, ticketLimits } from '@desk/core/model/ticket';
import { lineOf } from '@desk/core/rules/imported-contact';
import { tagSet } from '@desk/core/rules/ticket-tags';

/** A record of another desk. Any field may be missing, null or of another type than its documentation says. */
export type Fields = Record<string, unknown>;

export function isFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function fieldsAt(value: unknown, ...path: string[]): Fields {
  const found = path.reduce((outer, key) => (isFields(outer) ? outer[key] : undefined), value);
  return isFields(found) ? found : {};
}

export function hasAny(fields: Fields, ...keys: string[]): boolean {
  return keys.some((key) => key in fields);
}

export function listIn(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

/** The first that has something to say. Phone numbers and ids come as numbers too. */
export function textIn(...values: unknown[]): string | undefined {
  const found = values.find(
    (value): value is string | number =>
      typeof value === 'number' || (typeof value === 'string' && /\S/.test(value)),
  );
  return found === undefined ? undefined : storable(String(found));
}

export function idIn(...values: unknown[]): string | undefined {
  return values.map((value) => textIn(value)?.trim()).find((id) => id && /^[\w-]{1,40}$/.test(id));
}

/** An ISO time, one with spaces as in "2019-02-20 06:51:50 +0100", or seconds since 1970. Without a zone it is UTC. */
export function timeIn(...values: unknown[]): string | undefined {
  for (const value of values) {
    if (typeof value === 'number' && value > 0 && value < 1e10) return new Date(value * 1000).toISOString();
    // Nearly all times come in this form, and need no second look.
    const isUsual = typeof value === 'string' && /^20\d\d-\d\d-\d\dT[\d:.]{8,12}Z$/.test(value);
    if (isUsual && Date.parse(value) > 0) return new Date(value).toISOString();
    const parts = typeof value === 'string' && timePattern.exec(value.trim());
    if (!parts) continue;
    const [, year, month, day, clock = '00:00', seconds = ':00', hours, minutes = '00'] = parts;
    const time = instantField.safeParse(
      `${year}-${month}-${day}T${clock}${seconds}${hours ? `${hours}:${minutes}` : 'Z'}`,
    );
    if (time.success) return time.data;
  }
  return undefined;
}

const timePattern =
  /^(\d{4})[-/](\d\d)[-/](\d\d)(?:[T ](\d\d:\d\d)(:\d\d(?:\.\d+)?)?)? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;

/** The tags that fit a ticket, and whether any had to be cut or left out. */
export function tagsIn(value: unknown): { tags: string[]; isCut: boolean } {
  const given = (typeof value === 'string' ? value.split(',') : listIn(value)).flatMap(
    (tag) => textIn(tag, fieldsAt(tag).name) ?? [],
  );
  const tags = tagSet(
    given.flatMap((tag) => tagField.safeParse(lineOf(tag.toLowerCase(), ticketLimits.tag)).data ?? []),
  );
  const isCut = tags.length > ticketLimits.tags || given.some((tag) => tag.length > ticketLimits.tag);
  return { tags: tags.slice(0, ticketLimits.tags), isCut };
}
