import type { Member } from '../model/member';

/** A mention is plain text, `@` and a handle, so it survives every editor, draft and API client. */
type Colleague = Pick<Member, 'uid' | 'displayName' | 'email'>;

// A letter or digit of a script that puts spaces between words. In the others a name may touch its neighbours.
const inWord = String.raw`(?![\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}])[\p{L}\p{M}\p{N}_]`;
const sign = `(?<!${inWord}|/)@`;
const beingTyped = new RegExp(String.raw`${sign}((?:[^\s@][^\n@]{0,39})?)$`, 'u');

/** Who a note names: by full name, by address, or by a first name that nobody else has. The longest wins. */
export function mentionedIn(text: string, team: Colleague[]): string[] {
  const owners = handleOwners(team);
  if (owners.size === 0) return [];
  const handles = [...owners.keys()]
    .sort((one, other) => other.length - one.length)
    .map((handle) => handle.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&'));
  const mention = new RegExp(`${sign}(${handles.join('|')})(?![.@-]?${inWord})`, 'gu');
  return [
    ...new Set([...fold(text).matchAll(mention)].flatMap(([, handle = '']) => owners.get(handle) ?? [])),
  ];
}

/** What the picker writes: the name, or the address where two members share one. */
export function mentionOf(member: Colleague, team: Colleague[]): string {
  const shared = handleOwners(team).get(fold(member.displayName))?.length !== 1;
  return `@${shared ? member.email : member.displayName}`;
}

/** What follows the `@` of a mention that the text ends in, or null. */
export function mentionBeingTyped(text: string): string | null {
  return beingTyped.exec(text.slice(-50))?.[1] ?? null;
}

export function mentionCandidates<Candidate extends Colleague>(
  typed: string,
  team: Candidate[],
): Candidate[] {
  const start = fold(typed);
  return team.filter(
    ({ displayName, email }) =>
      ` ${fold(displayName)}`.includes(` ${start}`) || fold(email).startsWith(start),
  );
}

function handleOwners(team: Colleague[]): Map<string, string[]> {
  const group = (pairs: [string, string][]): Map<string, string[]> =>
    pairs.reduce(
      (owners, [handle, uid]) => owners.set(fold(handle), [...(owners.get(fold(handle)) ?? []), uid]),
      new Map<string, string[]>(),
    );
  const firstNames = group(team.map(({ displayName, uid }) => [displayName.replace(/ .*/, ''), uid]));
  return new Map([
    ...[...firstNames].filter(([, uids]) => uids.length === 1),
    ...group(team.map(({ displayName, uid }) => [displayName, uid])),
    ...group(team.map(({ email, uid }) => [email, uid])),
  ]);
}

// Phone keyboards change case, accents, apostrophes and spaces without being asked.
function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replaceAll('’', "'")
    .replaceAll('\u00a0', ' ');
}
