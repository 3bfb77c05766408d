import { expect, it } from 'vitest';
import { commandBeingTyped, fieldProblem, fillFields } from './macro-text';

const facts = (name, subject = 'Jam') => ({
  ticket: { number: 7, subject, contact: { name, email: 'c@customer.test' } },
  member: { displayName: 'Sam Reed' },
  workspace: { name: 'Acme' },
});

it('fills fields as text, whatever their case and spacing', () => {
  expect(
    fillFields(
      '<p>{{ Name }} {{subject}} #{{number}} {{my&nbsp;first_name}}</p>',
      facts('<img src=x> $& {{email}}', 'a & b'),
    ),
  ).toBe('<p>&lt;img src=x&gt; $&amp; {{email}} a &amp; b #7 Sam</p>');
});

it("leaves a link's address alone", () => {
  const link = '<a href="https://x.test/{{subject}}">here</a>';
  expect(fillFields(link, facts('Casey'))).toBe(link);
});

it.each([
  ['Casey Customer', 'Casey'],
  ['Doe, Jane M.', 'Jane'],
  ['Dr. Ana Silva', 'Ana'],
  ['Acme, Inc.', 'Acme'],
  ['John Smith, PhD', 'John'],
  ['山田太郎', '山田太郎'],
])('finds the first name of %s', (name, first) => {
  expect(fillFields('{{first name}}', facts(name))).toBe(first);
});

it.each([
  ['<p>{{name}} and { braces }</p>', undefined],
  ['<p>{{constructor}}</p>', expect.stringContaining('is not a field')],
  ['<p>{{first <b>name</b>}}</p>', expect.stringContaining('same formatting')],
  ['<a href="https://x.test/{{number}}">x</a>', expect.stringContaining("link's address")],
])('names what would stay unfilled in %s', (html, problem) => {
  expect(fieldProblem(html)).toEqual(problem);
});

it.each([
  ['/', ''],
  ['Hello\n/ask for', 'ask for'],
  ['and/or', null],
  ['this / that', null],
  ['see https://x.test/', null],
  ['open /etc/hosts', null],
])('reads a command at the end of %j', (text, command) => {
  expect(commandBeingTyped(text)).toBe(command);
});
