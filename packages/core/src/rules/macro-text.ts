import type { Macro } from '../model/macro';
import type { Viewer } from '../model/session';
import type { Ticket } from '../model/ticket';
import { escapeHtml, plainText } from './rich-text';
import { matchesTerms, searchTerms, wordsOf } from './search-words';

interface Facts extends Pick<Viewer, 'member' | 'workspace'> {
  ticket: Pick<Ticket, 'number' | 'subject' | 'contact'>;
}

// No name has a dot in it, which an editor would turn into a link.
const fields = new Map<string, (facts: Facts) => string>([
  ['first name', ({ ticket }) => firstNameIn(ticket.contact.name)],
  ['name', ({ ticket }) => ticket.contact.name],
  ['email', ({ ticket }) => ticket.contact.email],
  ['number', ({ ticket }) => String(ticket.number)],
  ['subject', ({ ticket }) => ticket.subject],
  ['my first name', ({ member }) => firstNameIn(member.displayName)],
  ['my name', ({ member }) => member.displayName],
  ['workspace', ({ workspace }) => workspace.name],
]);

export const macroFieldNames: string[] = [...fields.keys()];

// Tags are matched too and left alone, so a customer's words never end up inside a link's address.
const tagOrField = /<[^<>]*>|\{\{([^{}<>]*)\}\}/g;
const titles = /^((mr|mrs|ms|mx|miss|dr|prof|herr|frau|mme|sr|sra)\.?\s+)+/i;

/** One pass, so that a name which looks like a field or like markup stays the text that it is. */
export function fillFields(bodyHtml: string, facts: Facts): string {
  return bodyHtml.replace(tagOrField, (match, typed?: string) => {
    const value = typed === undefined ? undefined : fields.get(fieldName(typed))?.(facts);
    return value === undefined ? match : escapeHtml(value);
  });
}

/** Why a field would reach the customer unfilled, if one would. */
export function fieldProblem(bodyHtml: string): string | undefined {
  const left = bodyHtml.replace(tagOrField, (match, typed?: string) =>
    typed !== undefined && fields.has(fieldName(typed)) ? '' : match,
  );
  const [unfilled, typed = ''] = /\{\{([^{}]*)\}\}/.exec(plainText(left)) ?? [];
  if (!unfilled) return /href="[^"]*\{\{/.test(left) ? "A field cannot be in a link's address" : undefined;
  return fields.has(fieldName(typed))
    ? `Give all of ${unfilled} the same formatting`
    : `${unfilled} is not a field. The fields are ${macroFieldNames.join(', ')}`;
}

/** What follows the `/` that the text ends in, or null. A slash inside a word or an address is only a slash. */
export function commandBeingTyped(text: string): string | null {
  return /(?:^|\s)\/((?:[^\s/][^\n/]{0,39})?)$/.exec(text.slice(-50))?.[1] ?? null;
}

export function macrosNamed(typed: string, macros: Macro[]): Macro[] {
  return matching(typed, macros, ({ name }) => name);
}

/** Those whose name matches, then those whose text does. */
export function macrosAbout(typed: string, macros: Macro[]): Macro[] {
  const inText = matching(typed, macros, ({ name, bodyHtml }) => `${name} ${plainText(bodyHtml)}`);
  return [...new Set([...macrosNamed(typed, macros), ...inText])];
}

function matching(typed: string, macros: Macro[], textOf: (macro: Macro) => string): Macro[] {
  if (!typed.trim()) return macros;
  const terms = searchTerms(typed);
  return wordsOf(typed).length === 0 ? [] : macros.filter((it) => matchesTerms(wordsOf(textOf(it)), terms));
}

// Phone keyboards change case and spaces without being asked.
function fieldName(typed: string): string {
  return plainText(typed).replaceAll('_', ' ').toLowerCase();
}

/** "Doe, Jane" is how many companies' mail systems write a name. */
function firstNameIn(name: string): string {
  const [, given = name] = /^[^\s,]+,\s*(?!(?:inc|ltd|llc|jr|sr)\b)(\S.*)$/i.exec(name) ?? [];
  return given.replace(titles, '').split(/[\s,]/)[0] || name;
}
