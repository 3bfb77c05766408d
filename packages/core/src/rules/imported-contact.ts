import { contactLimits } from '../model/contact';
import { emailField, storable } from '../model/fields';
import type { ContactColumn, Mapping } from '../model/import';

/** A person as a file has them. */
export interface GivenContact {
  name?: string;
  /** In order of preference. */
  emails: string[];
  phone?: string;
  organization?: string;
}

/** Fit for the contact form. The name is empty where the file has none. */
export interface FitContact {
  name: string;
  email: string;
  phone: string | null;
  organization: string | null;
}

export type Verdict = { contact: FitContact; remarks: string[] } | { problem: string };

/** Only the want of an address refuses a person. Whatever else the form would refuse is made to fit. */
export function judgeContact(given: GivenContact): Verdict {
  const typed = given.emails.filter((text) => text.trim() !== '');
  const email = typed.flatMap(addressesIn).find(isAddress);
  const name = lineOf(given.name ?? '');
  if (!email) {
    const whose = name ? `${lineOf(name, contactLimits.name)} has no` : 'No';
    return {
      problem: typed[0] ? `“${lineOf(typed[0], 100)}” is not an email address` : `${whose} email address`,
    };
  }
  const [phone, organization] = [lineOf(given.phone ?? ''), lineOf(given.organization ?? '')];
  const phoneFlaw = flawOfPhone(phone);
  return {
    contact: {
      name: lineOf(name, contactLimits.name),
      email,
      phone: (!phoneFlaw && phone) || null,
      organization: lineOf(organization, contactLimits.organization) || null,
    },
    remarks: [
      name.length > contactLimits.name && `The name is cut to ${contactLimits.name} characters`,
      phoneFlaw !== undefined && `The phone number is left out, as ${phoneFlaw}`,
      organization.length > contactLimits.organization &&
        `The organization is cut to ${contactLimits.organization} characters`,
    ].filter((remark) => remark !== false),
  };
}

function flawOfPhone(phone: string): string | undefined {
  if (phone.length > contactLimits.phone) return `it has more than ${contactLimits.phone} characters`;
  const isRounded = /^\d([.,]\d+)?E\+\d+$/i.test(phone);
  return isRounded ? `a spreadsheet has rounded it to ${phone}. Save that column as text` : undefined;
}

export function contactInRow(cells: string[], mapping: Mapping): GivenContact {
  const all = (column: ContactColumn): string[] =>
    cells.filter((cell, index) => mapping[index] === column && cell.trim() !== '');
  // Google joins several values in one cell.
  const first = (column: ContactColumn): string | undefined => all(column)[0]?.split(' ::: ')[0];
  const parts = (['firstName', 'middleName', 'lastName'] as const).map(first).join(' ');
  const emails = all('email');
  // Beside only a first name, a column called "Name" is the last name, and the other way round.
  const [hasFirst, hasLast] = [mapping.includes('firstName'), mapping.includes('lastName')];
  const whole = first('name');
  const isHalf = whole && hasFirst !== hasLast && !hasWords(whole, parts);
  const name = isHalf ? (hasFirst ? [parts, whole] : [whole, parts]).join(' ') : (whole ?? parts);
  return {
    name: name.trim() || /^"?([^<>@"]+)"?\s*</.exec(emails[0]?.slice(0, 500) ?? '')?.[1],
    emails,
    phone: first('phone'),
    organization: first('organization'),
  };
}

// "Maximilian" does not have the word "Max". In scripts that write a name without spaces, each sign counts as one.
function hasWords(text: string, part: string): boolean {
  const wordsOf = (it: string): string[] =>
    it.toLowerCase().match(/[\u3040-\ud7af]|[^\s,\u3040-\ud7af]+/g) ?? [];
  const words = new Set(wordsOf(text));
  return wordsOf(part).every((word) => words.has(word));
}

export function isAddress(text: string): boolean {
  return text.includes('@') && emailField.safeParse(text).success;
}

/** A cell may hold "Ann <ann@example.com>", a mailto link, or a list. */
export function addressesIn(text: string): string[] {
  const start = storable(text.slice(0, 2000));
  const bracketed = /<([^<>]+)>/.exec(start)?.[1];
  return (bracketed ?? start).split(/ ::: |;|,\s|\n/).map((part) =>
    part
      .replace(/\p{Cf}/gu, '')
      .trim()
      .replace(/^mailto:/i, ''),
  );
}

export function lineOf(text: string, length: number = Infinity): string {
  const line = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  return storable(line.slice(0, length).replace(/\p{Surrogate}$/u, '')).trimEnd();
}

export function nameOrLocalPart({ name, email }: Pick<FitContact, 'name' | 'email'>): string {
  return lineOf(name, contactLimits.name) || lineOf(email.replace(/@.*/, ''), contactLimits.name);
}
