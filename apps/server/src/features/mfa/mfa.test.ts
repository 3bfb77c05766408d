import { describe, expect, it, onTestFinished } from 'vitest';
import { authEndpoints } from '@desk/core/api/auth';
import { mfaEndpoints as api } from '@desk/core/api/mfa';
import { minute, second } from '@desk/core/model/time';
import { codeAt, enrolled } from '../../testing/authenticator-app';
import { startSmtpSink } from '../../testing/smtp-sink';
import { join, teamDesk } from '../../testing/team';
import { callerWith, password } from '../../testing/test-client';
import { endSessionsOf, notePasswordReset } from '../auth';
import { removeMember } from '../members';
import { stepOf } from './totp';

const firstStep = (desk, email = 'sam@acme.test') =>
  callerWith(desk)(authEndpoints.signInWithPassword, { body: { workspace: 'acme', email, password } });
const answer = (desk, { challenge }, code, more = {}) =>
  callerWith(desk)(api.passSecondStep, { body: { challenge, code, ...more } });
const signIn = async (desk, code) => answer(desk, await firstStep(desk), code);
const viewer = (desk, token) => callerWith(desk, token)(authEndpoints.getViewer, {});
const resend = (desk, { challenge }) => callerWith(desk)(api.mailCode, { body: { challenge } });
const setPolicy = (desk, body) => desk.admin.call(api.saveMfaPolicy, { body });
const messageOf = (promise) =>
  promise.then(
    () => 'signed in',
    ({ message }) => message,
  );

// Of four codes, one is none of the three that are right.
function wrongCode({ desk }, { key }) {
  return ['000000', '000001', '000002', '000003'].find((code) => stepOf(key, code, desk.now()) === undefined);
}

async function enrolledDesk(settings) {
  const desk = await teamDesk(settings);
  return { desk, app: await enrolled(desk, desk.agent) };
}

it('reads the code of RFC 6238', () => {
  expect(stepOf('GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ', '287082', '1970-01-01T00:00:59Z')).toBe(1);
});

describe('the second step', () => {
  it('stands between the password and any token', async () => {
    const { desk, app } = await enrolledDesk();
    const first = await firstStep(desk);
    expect(first).toEqual({ mfaRequired: true, challenge: expect.any(String), enrolled: true });
    await expect(viewer(desk, first.challenge)).rejects.toMatchObject({ status: 401 });
    const { accessToken } = await answer(desk, first, app.next().replace(/^.../, ' $& '));
    expect((await viewer(desk, accessToken)).member.uid).toBe(desk.agent.uid);
    await expect(answer(desk, first, app.next())).rejects.toThrow('That sign-in has expired');
  });

  it('takes a code once, also when it comes twice at the same time', async () => {
    const { desk, app } = await enrolledDesk();
    await expect(signIn(desk, codeAt(app.key, desk.desk.now()))).rejects.toThrow('That code has been used');
    const [code, firsts] = [app.next(), [await firstStep(desk), await firstStep(desk)]];
    const outcomes = await Promise.all(firsts.map((first) => messageOf(answer(desk, first, code))));
    expect(outcomes.sort()).toEqual([expect.stringContaining('has been used'), 'signed in']);
  });

  it('allows one step of drift and no more', async () => {
    const { desk, app } = await enrolledDesk();
    const [tooOld, old] = [app.next(), app.next()];
    app.next();
    await expect(signIn(desk, tooOld)).rejects.toThrow('Wrong code. 4 tries left');
    await expect(signIn(desk, old)).resolves.toHaveProperty('accessToken');
  });

  it('is locked for 5 minutes by 5 wrong codes, through new sign-ins and a restart', async () => {
    const { desk, app } = await enrolledDesk();
    const first = await firstStep(desk);
    const burst = await Promise.all(
      Array.from({ length: 8 }, () => messageOf(answer(desk, first, wrongCode(desk, app)))),
    );
    expect(burst.filter((message) => message.startsWith('Wrong code'))).toHaveLength(4);
    await desk.restart();
    desk.advance(4 * minute);
    await expect(signIn(desk, app.next())).rejects.toMatchObject({
      status: 429,
      body: { message: 'Too many wrong codes. Try again in 5 minutes', details: { secondsLeft: '30' } },
    });
    await expect(answer(desk, first, app.next())).resolves.toHaveProperty('accessToken');
  });

  it('takes only a recovery code after 100 wrong codes in a row', async () => {
    const { desk, app } = await enrolledDesk();
    for (let round = 0; round < 20; round++) {
      const first = await firstStep(desk);
      for (let guess = 0; guess < 5; guess++) await messageOf(answer(desk, first, wrongCode(desk, app)));
      desk.advance(5 * minute);
    }
    await expect(signIn(desk, app.next())).rejects.toThrow('Use a recovery code');
    await signIn(desk, app.recoveryCodes[0]);
    await expect(signIn(desk, app.next())).resolves.toHaveProperty('accessToken');
  });

  it('takes each recovery code once, however it is typed', async () => {
    const { desk, app } = await enrolledDesk();
    await signIn(
      desk,
      app.recoveryCodes[3].toLowerCase().replaceAll('-', ' ').replaceAll('o', '0').replaceAll('i', '1'),
    );
    await expect(signIn(desk, app.recoveryCodes[3])).rejects.toThrow('Wrong code');
    expect(await desk.agent.call(api.getSecondStep, {})).toMatchObject({ recoveryCodesLeft: 9 });
  });

  it('cannot be finished late, after a password change or after removal', async () => {
    const { desk, app } = await enrolledDesk();
    for (const interruption of [
      () => desk.advance(30 * minute),
      () => desk.write((write) => endSessionsOf(write, desk.agent.uid)),
      () => desk.write((write) => removeMember(write, desk.agent)),
    ]) {
      const first = await firstStep(desk);
      await interruption();
      await expect(answer(desk, first, app.next())).rejects.toMatchObject({ status: 401 });
    }
  });

  it('keeps no key or code readable', async () => {
    const { desk, app } = await enrolledDesk();
    const { challenge } = await firstStep(desk);
    const tables = ['authenticators', 'recovery_codes', 'challenges', 'audit_entries'];
    const rows = await Promise.all(
      tables.map((table) => desk.desk.database.db.selectFrom(table).selectAll().execute()),
    );
    for (const secret of [app.key, challenge, app.recoveryCodes[0].replaceAll('-', '')])
      expect(JSON.stringify([rows, desk.logLines])).not.toContain(secret);
  });
});

describe('requiring it', () => {
  it('ends older sessions that never passed it, for good, and keeps the others', async () => {
    const { desk } = await enrolledDesk();
    await enrolled(desk, desk.admin);
    const { accessToken, refreshToken } = await firstStep(desk, 'lena@acme.test');
    await setPolicy(desk, { mfaRequired: true });
    await expect(viewer(desk, accessToken)).rejects.toThrow('now asks for a second step');
    await expect(callerWith(desk)(authEndpoints.refresh, { body: { refreshToken } })).rejects.toMatchObject({
      status: 401,
    });
    await expect(desk.agent.call(authEndpoints.getViewer, {})).resolves.toBeDefined();
    await setPolicy(desk, { mfaRequired: false });
    await expect(viewer(desk, accessToken)).rejects.toThrow('Sign in again');
  });

  it('makes a member enrol on the way in, but never over an authenticator that they have', async () => {
    const desk = await teamDesk();
    await setPolicy(desk, { mfaRequired: true });
    const [first, rival] = [await firstStep(desk), await firstStep(desk)];
    expect(first.enrolled).toBe(false);
    await expect(answer(desk, first, '123456')).rejects.toThrow('Set up an authenticator first');
    const offer = ({ challenge }) => callerWith(desk)(api.enrolWhileSigningIn, { body: { challenge } });
    const [mine, theirs] = [await offer(first), await offer(rival)];
    expect(mine.uri).toContain(`otpauth://totp/acme:sam%40acme.test?issuer=acme&secret=${mine.key}`);
    const confirm = (challenge, { key, enrolment }) =>
      answer(desk, challenge, codeAt(key, desk.desk.now()), { enrolment });
    await expect(answer(desk, first, wrongCode(desk, mine), { enrolment: mine.enrolment })).rejects.toThrow(
      'Wrong code',
    );
    await expect(confirm(await firstStep(desk, 'lena@acme.test'), mine)).rejects.toThrow('no longer valid');
    expect((await confirm(first, mine)).recoveryCodes).toHaveLength(10);
    await expect(confirm(rival, theirs)).rejects.toMatchObject({ status: 403 });
    await expect(offer(rival)).rejects.toMatchObject({ status: 403 });
  });
});

describe('Resend', () => {
  async function mailingDesk() {
    const sink = await startSmtpSink();
    onTestFinished(sink.close);
    const { desk, app } = await enrolledDesk(sink.environment);
    async function mailed(first) {
      expect(await resend(desk, first)).toEqual({ sentTo: 'sam@acme.test' });
      await desk.runJobs();
      return /\d{6}/.exec(sink.mails.at(-1).parsed.text)[0];
    }
    return { desk, app, mailed };
  }

  it('mails a code for that one sign-in, good for 10 minutes', async () => {
    const { desk, mailed } = await mailingDesk();
    const first = await firstStep(desk);
    const late = await mailed(first);
    desk.advance(10 * minute);
    await expect(answer(desk, first, late)).rejects.toThrow('Wrong code');
    const code = await mailed(first);
    await expect(signIn(desk, code)).rejects.toThrow('Wrong code');
    await expect(answer(desk, first, code)).resolves.toHaveProperty('accessToken');
  });

  it('is refused after a password reset until the authenticator has been used', async () => {
    const { desk, app, mailed } = await mailingDesk();
    await desk.write((write) => notePasswordReset(write, desk.agent));
    await expect(resend(desk, await firstStep(desk))).rejects.toThrow('after a password reset');
    await signIn(desk, app.next());
    expect(await mailed(await firstStep(desk))).toHaveLength(6);
  });

  it('says why not: turned off, asked too often, or no mail set up', async () => {
    const { desk, mailed } = await mailingDesk();
    const first = await firstStep(desk);
    for (let time = 0; time < 4; time++) await mailed(first);
    const code = await mailed(first);
    await expect(resend(desk, first)).rejects.toThrow('Too many codes');
    await setPolicy(desk, { mailedCodes: false });
    await expect(resend(desk, first)).rejects.toThrow('does not send codes by mail');
    await expect(answer(desk, first, code)).rejects.toThrow('Wrong code');
    const mailless = (await enrolledDesk()).desk;
    await expect(resend(mailless, await firstStep(mailless))).rejects.toThrow(
      'This workspace has no outgoing mail set up. Use your authenticator or a recovery code',
    );
  });
});

describe("a member's own authenticator", () => {
  it('is replaced only with a code, and the old key and recovery codes then stop', async () => {
    const { desk, app } = await enrolledDesk();
    const begin = (body) => desk.agent.call(api.beginEnrolment, { body });
    await expect(begin({})).rejects.toThrow('Code is required');
    await expect(begin({ code: wrongCode(desk, app) })).rejects.toThrow('4 tries left');
    const { key, enrolment } = await begin({ code: app.next() });
    const finish = () =>
      desk.agent.call(api.finishEnrolment, { body: { enrolment, code: codeAt(key, desk.desk.now()) } });
    await finish();
    await expect(finish()).rejects.toThrow('no longer valid');
    await expect(signIn(desk, app.recoveryCodes[0])).rejects.toThrow('Wrong code');
    await expect(signIn(desk, app.next())).rejects.toThrow('Wrong code');
    await expect(signIn(desk, codeAt(key, desk.desk.now()))).resolves.toHaveProperty('accessToken');
  });

  it('gets new recovery codes, and is turned off unless the workspace requires it', async () => {
    const { desk, app } = await enrolledDesk();
    await enrolled(desk, desk.admin);
    const { recoveryCodes } = await desk.agent.call(api.renewRecoveryCodes, { body: { code: app.next() } });
    const turnOff = (code) => desk.agent.call(api.turnOffSecondStep, { body: { code } });
    await expect(turnOff(app.recoveryCodes[0])).rejects.toThrow('Wrong code');
    await setPolicy(desk, { mfaRequired: true });
    await expect(turnOff(recoveryCodes[0])).rejects.toThrow('requires a second step');
    await setPolicy(desk, { mfaRequired: false });
    await turnOff(recoveryCodes[0]);
    await expect(firstStep(desk)).resolves.toHaveProperty('accessToken');
  });

  it('is reset by an administrator of that workspace, which signs them out', async () => {
    const { desk } = await enrolledDesk();
    const reset = (admin, id) => admin.call(api.resetSecondStep, { params: { id } });
    await expect(reset(await join(desk, 'Olga', 'admin', 'other'), desk.agent.uid)).rejects.toMatchObject({
      status: 404,
    });
    await expect(reset(desk.admin, desk.admin.uid)).rejects.toMatchObject({ status: 400 });
    expect((await desk.admin.call(api.getMfaPolicy, {})).enrolledUids).toEqual([desk.agent.uid]);
    await reset(desk.admin, desk.agent.uid);
    desk.advance(second);
    await expect(desk.agent.call(authEndpoints.getViewer, {})).rejects.toThrow('Sign in again');
    await expect(firstStep(desk)).resolves.toHaveProperty('accessToken');
  });
});
