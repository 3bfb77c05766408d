import fc from 'fast-check';
import { expect, it } from 'vitest';
import { mentionBeingTyped, mentionCandidates, mentionedIn, mentionOf } from './mentions';

const names = ['Sam', 'Sam Lee', 'Tomás Rivera', "Pat O'Neil", 'Jo Ann', 'Jo Ann', '田中', 'A. (Ops) B+'];
const team = names.map((displayName, uid) => ({ uid: String(uid), displayName, email: `m${uid}@acme.test` }));

it.each([
  ['@Sam, look', [0]],
  ['@Sam Lee. And @sam', [1, 0]],
  ['(@TOMAS) @tomás\u00a0rivera', [2]],
  ['@Pat O’Neil’s idea', [3]],
  ['@Jo Ann', [4, 5]],
  ['@m5@acme.test.', [5]],
  ['お願い@田中さん', [6]],
  ['@A. (Ops) B+ please', [7]],
  ['@Jo @Samuel @Sam-Marie @sam.example bob@sam https://social.example/@sam Sam @', []],
])('reads %s', (text, uids) => {
  expect(mentionedIn(text, team)).toEqual(uids.map(String));
});

it('finds exactly the member that the picker wrote', () => {
  const name = fc.array(fc.constantFrom('Al', 'al', 'Bo', 'Zoë', '李', '(x)', 'a.b'), {
    minLength: 1,
    maxLength: 3,
  });
  const finds = fc.property(fc.array(name, { minLength: 1, maxLength: 6 }), (parts) => {
    const members = parts.map((words, uid) => ({ ...team[uid], displayName: words.join(' ') }));
    for (const member of members)
      expect(mentionedIn(`Ask ${mentionOf(member, members)} today`, members)).toEqual([member.uid]);
  });
  fc.assert(finds, { seed: 4, numRuns: 100 });
});

it.each([
  ['Ask @', ''],
  ['Ask @Sam L', 'Sam L'],
  ['Mail sam@acme', null],
  ['Meet @ noon', null],
  ['@Sam\nNext line', null],
])('sees what is being typed in %j', (text, typed) => {
  expect(mentionBeingTyped(text)).toBe(typed);
});

it('offers members by the start of any word', () => {
  const offered = (typed) => mentionCandidates(typed, team).map(({ displayName }) => displayName);
  expect([offered('riv'), offered('sam '), offered('am')]).toEqual([['Tomás Rivera'], ['Sam Lee'], []]);
});
