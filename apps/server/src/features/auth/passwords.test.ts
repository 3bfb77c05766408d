import { describe, expect, it } from 'vitest';
import { authEndpoints } from '@desk/core/api/auth';
import { join, teamDesk } from '../../testing/team';
import { callerWith, password } from '../../testing/test-client';
import { hashPassword, passwordMatches, setPassword } from './passwords';

describe('a new password', () => {
  it.each([
    'passwordpassword',
    '123456789012345',
    'qwertyuiopasdfgh',
    'P@ssw0rd123456789',
    'ｐａｓｓｗｏｒｄ1234567',
    'a'.repeat(256),
  ])('cannot be %s', (guessable) =>
    expect(hashPassword(guessable)).rejects.toMatchObject({
      body: { fields: { password: expect.stringContaining('too easy') } },
    }),
  );

  it("cannot be the member's own address", async () => {
    await hashPassword('zofia.kowalczyk@acme.test');
    await expect(hashPassword('zofia.kowalczyk@acme.test', ['zofia.kowalczyk@acme.test'])).rejects.toThrow(
      'too easy',
    );
  });

  it('needs no digits or capitals, and matches however its accents were typed', async () => {
    const hash = await hashPassword('crème brûlée on a tuesday'.normalize('NFC'));
    expect(await passwordMatches('crème brûlée on a tuesday'.normalize('NFD'), hash)).toBe(true);
  });

  it('lets a throttled member in, without buying guesses at another workspace', async () => {
    const desk = await teamDesk();
    const signIn = (workspace, email, typed) =>
      callerWith(desk)(authEndpoints.signInWithPassword, { body: { workspace, email, password: typed } });
    const olga = await join(desk, 'Olga', 'admin', 'other');
    for (let guess = 0; guess < 10; guess++) await signIn('acme', olga.email, 'guess').catch(() => {});
    await expect(signIn('other', olga.email, password)).rejects.toMatchObject({ status: 429 });
    const hash = await hashPassword(password);
    await desk.write((write) => setPassword(write, olga.uid, hash));
    await expect(signIn('other', olga.email, password)).resolves.toHaveProperty('accessToken');
  });
});
