import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { mailboxEndpoints } from '@desk/core/api/mailbox';
import { hour, minute } from '@desk/core/model/time';
import { mailAlertsOf, mailDesk } from '../../testing/mail-desk';
import { startSmtpSink } from '../../testing/smtp-sink';
import { join, reply } from '../../testing/team';

// Google and Microsoft cannot be reached from a test, so their hosts are swapped for ours on loopback.
const standIn = vi.hoisted(() => ({ tokenUrl: '', smtpPort: 0 }));
vi.mock('../mail-account/providers', async (original) => {
  const { providerOf } = await original<typeof import('../mail-account/providers')>();
  const server = () => ({ host: '127.0.0.1', port: standIn.smtpPort, security: 'starttls' });
  return {
    providerOf: (client: Parameters<typeof providerOf>[0]) => ({
      ...providerOf(client),
      tokenUrl: standIn.tokenUrl,
      imap: server(),
      smtp: server(),
    }),
  };
});
vi.mock('./imap', () => ({
  withFolder: (_desk: unknown, _id: string, _mailbox: unknown, work: (folder: object) => unknown) =>
    work({ uidValidity: '1', lastUid: 0 }),
}));

async function withProvider() {
  const test = await mailDesk();
  const provider = { challenge: '', refreshToken: '', accessToken: '', grants: 0 };
  const server = createServer(async (request, response) => {
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    const proof = createHash('sha256')
      .update(form.code_verifier ?? '')
      .digest('base64url');
    const isValid =
      form.client_secret === 'shh' &&
      (form.grant_type === 'refresh_token'
        ? form.refresh_token === provider.refreshToken
        : form.code === 'good' && proof === provider.challenge);
    if (!isValid) return response.writeHead(400).end(JSON.stringify({ error: 'invalid_grant' }));
    provider.grants++;
    Object.assign(provider, {
      refreshToken: `refresh ${provider.grants}`,
      accessToken: `access-${provider.grants}`,
    });

    response.end(
      JSON.stringify({
        access_token: provider.accessToken,
        refresh_token: provider.refreshToken,
        expires_in: 3600,
      }),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  Object.assign(standIn, {
    tokenUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    smtpPort: test.sink.port,
  });
  test.sink.behaviour.onSignIn = (_user, secret) =>
    secret === provider.accessToken ? undefined : '535 Bad token';

  const body = {
    provider: 'microsoft',
    address: 'help@acme.test',
    clientId: 'desk',
    clientSecret: 'shh',
    tenant: 'acme.test',
  } as const;
  const url = new URL((await test.admin.call(mailboxEndpoints.authorizeMailbox, { body })).url);
  provider.challenge = url.searchParams.get('code_challenge')!;
  const finish = (answer = {}, by = test.admin) =>
    by.call(mailboxEndpoints.finishAuthorizingMailbox, {
      body: { code: 'good', state: url.searchParams.get('state')!, ...answer },
    });
  return { test, provider, url, finish };
}

describe('a mailbox by OAuth', () => {
  it('is finished once, and only by the administrator who started it', async () => {
    const { test, url, finish } = await withProvider();
    expect(url.origin + url.pathname).toBe(
      'https://login.microsoftonline.com/acme.test/oauth2/v2.0/authorize',
    );
    expect(url.searchParams.get('redirect_uri')).toBe('http://127.0.0.1:4000/admin/mailbox');
    await expect(finish({ state: 'guessed' })).rejects.toMatchObject({ status: 400 });
    await expect(finish({}, await join(test, 'Bo', 'admin'))).rejects.toMatchObject({ status: 400 });
    expect((await finish()).sendsAs).toBe('help@acme.test');
    await expect(finish()).rejects.toMatchObject({ status: 400 });
    const stored = await test.desk.database.db.selectFrom('settings').select('value').execute();
    expect(JSON.stringify(stored)).not.toMatch(/"shh|refresh \d/);
  });

  it('keeps each renewed refresh token, and alerts leads when access is revoked', async () => {
    const { test, provider, finish } = await withProvider();
    await finish();
    const ticket = await test.ticketFrom();
    for (const words of ['One', 'Two']) {
      await reply(test.agent, ticket, words);
      await test.deliver(hour);
    }
    expect(test.sink.mails).toHaveLength(2);
    provider.refreshToken = 'revoked';
    await reply(test.agent, ticket, 'Three');
    await test.deliver(hour);
    expect(await mailAlertsOf(test.lead)).toEqual([
      'Mail is not being sent. Microsoft refused the sign-in: invalid_grant',
    ]);
  });
});

describe('a mail server', () => {
  it('on a private network is refused by the name of the setting that allows it', async () => {
    const test = await mailDesk({ DESK_ALLOW_PRIVATE_HOSTS: undefined });
    const smtp = { host: '127.0.0.1', port: test.sink.port, security: 'starttls', username: '' } as const;
    await expect(
      test.admin.call(mailboxEndpoints.connectMailbox, {
        body: { address: 'help@acme.test', imap: null, smtp },
      }),
    ).rejects.toThrow(/DESK_ALLOW_PRIVATE_HOSTS/);
  });

  it('whose certificate nobody vouches for is refused', async () => {
    const [test, sink] = [await mailDesk(), await startSmtpSink({ secure: true })];
    onTestFinished(sink.close);
    const smtp = { host: '127.0.0.1', port: sink.port, security: 'tls', username: '' } as const;
    await expect(
      test.admin.call(mailboxEndpoints.connectMailbox, {
        body: { address: 'help@acme.test', imap: null, smtp },
      }),
    ).rejects.toThrow(/certificate/);
  });

  it('that is down becomes an outage only after five minutes', async () => {
    const test = await mailDesk();
    await test.sink.close();
    await reply(test.agent, await test.ticketFrom(), 'One');
    const outage = async () => (await test.lead.call(mailboxEndpoints.getMailHealth, {})).sending;
    await test.deliver();
    await test.deliver(4 * minute);
    expect(await outage()).toBeNull();
    await test.deliver(minute);
    expect(await outage()).toMatchObject({ reason: expect.stringContaining('ECONNREFUSED') });
    expect(await mailAlertsOf(test.lead)).toHaveLength(1);
  });
});
