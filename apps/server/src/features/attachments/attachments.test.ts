import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync, utimesSync } from 'node:fs';
import { request } from 'node:http';
import { describe, expect, it } from 'vitest';
import { attachmentEndpoints } from '@desk/core/api/attachments';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { attachmentLimits, megabyte } from '@desk/core/model/attachment';
import { day } from '@desk/core/model/time';
import { download, filesOnDisk, png, tryUpload, upload } from '../../testing/files';
import { addTicket, join, reply, teamDesk, timelineOf, type Team } from '../../testing/team';
import { deleteTicket, loadTicket } from '../tickets';

const refusal = (code: string) => ({ body: { code } });

describe('uploading', () => {
  it('puts files on a reply, a note and a new ticket, in the order given', async () => {
    const team = await teamDesk();
    const [first, second, third, fourth] = [
      await upload(team, team.agent, 'one', { name: 'b.txt' }),
      await upload(team, team.agent, png, { name: 'a.png' }),
      await upload(team, team.agent, 'three'),
      await upload(team, team.agent, ''),
    ];
    const ticket = await addTicket(team.agent, { attachmentIds: [fourth.id] });
    const sent = await reply(team.agent, ticket, '', { attachmentIds: [second.id, first.id] });
    await reply(team.agent, ticket, 'See this', { kind: 'internal_note', attachmentIds: [third.id] });

    expect(sent.attachments).toEqual([second, first]);
    const messages = (await timelineOf(team.lead, ticket)).filter(({ kind }) => kind !== 'event');
    expect(messages.map(({ attachments }) => attachments)).toEqual([[fourth], [second, first], [third]]);
    expect((await download(team, team.lead, second)).rawPayload).toEqual(png);
  });

  it('stores a repeated upload once, before and after its message', async () => {
    const team = await teamDesk();
    const id = randomUUID();
    const [file, again] = await Promise.all([1, 2].map(() => upload(team, team.agent, 'same', { id })));
    await reply(team.agent, await addTicket(team.agent), 'Here', { attachmentIds: [id] });

    expect(again).toEqual(file);
    expect(await upload(team, team.agent, 'same', { id })).toEqual(file);
    await upload(team, team.lead, 'same');
    expect(filesOnDisk(team)).toEqual([
      expect.stringContaining(createHash('sha256').update('same').digest('hex')),
    ]);
  });

  it('keeps an id for its first content and its first uploader', async () => {
    const team = await teamDesk();
    const file = await upload(team, team.agent, 'first');
    const stranger = await join(team, 'Olga', 'admin', 'other');

    expect((await tryUpload(team, team.agent, 'second', file)).statusCode).toBe(409);
    expect((await tryUpload(team, stranger, 'first', file)).statusCode).toBe(409);
    expect((await download(team, team.agent, file)).body).toBe('first');
  });

  it('refuses a file past the limit as soon as it knows, and keeps none of a cut one', async () => {
    const team = await teamDesk();
    const url = `${await team.listen()}/api/attachments/${randomUUID()}?name=film.mov`;
    const authorization = `Bearer ${await team.agent.token()}`;
    const start = (headers = {}) =>
      request(url, { method: 'PUT', headers: { authorization, 'content-type': 'video/mp4', ...headers } }).on(
        'error',
        () => {},
      );

    const declared = start({ 'content-length': attachmentLimits.fileBytes + 1 });
    declared.write('x');
    const [answer] = await once(declared, 'response');
    expect(JSON.parse((await answer.toArray()).join(''))).toMatchObject({
      message: 'film.mov is larger than 50 MB',
    });
    declared.destroy();

    const endless = start();
    endless.write(Buffer.alloc(attachmentLimits.fileBytes + 1));
    expect((await once(endless, 'response'))[0].statusCode).toBe(413);
    endless.destroy();

    const cut = start({ 'content-length': 1000 });
    cut.write('half');
    await expect.poll(() => filesOnDisk(team)).toHaveLength(1);
    cut.destroy();
    await expect.poll(() => filesOnDisk(team)).toEqual([]);
  });
});

describe('who gets a file', () => {
  it("never lets a note's file travel on a reply or a new ticket", async () => {
    const team = await teamDesk();
    const ticket = await addTicket(team.agent);
    const attachmentIds = [(await upload(team, team.agent, 'secret')).id];
    await reply(team.agent, ticket, 'Ours', { kind: 'internal_note', attachmentIds });

    await expect(reply(team.agent, ticket, 'Hi', { attachmentIds })).rejects.toMatchObject(
      refusal('attachment_taken'),
    );
    await expect(addTicket(team.agent, { attachmentIds })).rejects.toMatchObject(refusal('attachment_taken'));
    expect((await timelineOf(team.agent, ticket)).map(({ kind }) => kind)).toEqual(['internal_note']);
  });

  it('keeps an upload to its uploader, and a sent file to the workspace', async () => {
    const team = await teamDesk();
    const stranger = await join(team, 'Olga', 'admin', 'other');
    const ticket = await addTicket(team.agent);
    const file = await upload(team, team.agent, 'draft');
    const attachmentIds = [file.id];

    expect((await download(team, team.lead, file)).statusCode).toBe(404);
    await expect(reply(team.lead, ticket, 'Hi', { attachmentIds })).rejects.toMatchObject(
      refusal('attachment_missing'),
    );
    await reply(team.agent, ticket, 'Hi', { attachmentIds });
    expect((await download(team, team.lead, file)).statusCode).toBe(200);
    expect((await download(team, stranger, file)).statusCode).toBe(404);
    expect((await team.http.inject(`/api/attachments/${file.id}`)).statusCode).toBe(401);
  });

  it('frees the files of a reply that is taken back', async () => {
    const team = await teamDesk();
    const ticket = await addTicket(team.agent);
    const file = await upload(team, team.agent, 'invoice');
    const { id: itemId } = await reply(team.agent, ticket, 'Oops', { attachmentIds: [file.id] });
    await team.agent.call(ticketEndpoints.withdrawReply, { params: { id: ticket.id, itemId } });

    expect((await reply(team.agent, ticket, 'Better', { attachmentIds: [file.id] })).attachments).toEqual([
      file,
    ]);
  });
});

describe('serving', () => {
  it.each([
    [
      'a page',
      '<script>alert(1)</script>',
      'text/html',
      'text/html',
      'application/octet-stream',
      'attachment',
    ],
    [
      'a drawing',
      '<svg xmlns="http://www.w3.org/2000/svg"/>',
      'image/svg+xml',
      'image/svg+xml',
      'application/octet-stream',
      'attachment',
    ],
    [
      'a page posing as a picture',
      '<html>',
      'image/png',
      'application/octet-stream',
      'application/octet-stream',
      'attachment',
    ],
    ['a picture with a wrong type', png, 'text/html', 'image/png', 'image/png', 'inline'],
    ['a PDF with no type', '%PDF-1.4\n%%EOF', '', 'application/pdf', 'application/pdf', 'attachment'],
    [
      'a type with a line break',
      'x',
      'text/plain\r\nBcc: a@b.test',
      'application/octet-stream',
      'application/octet-stream',
      'attachment',
    ],
  ])('gives %s no chance to run', async (_, content, contentType, stored, served, disposition) => {
    const team = await teamDesk();
    const file = await upload(team, team.agent, content, { contentType });
    const { headers } = await download(team, team.agent, file);

    expect(file.contentType).toBe(stored);
    expect(headers).toMatchObject({
      'content-type': served,
      'content-disposition': `${disposition}; filename=log.txt`,
      'content-security-policy': expect.stringContaining('sandbox'),
      'x-content-type-options': 'nosniff',
    });
  });

  it('carries any name safely', async () => {
    const team = await teamDesk();
    const file = await upload(team, team.agent, 'x', { name: '../Счёт "1"\r\n\u202Efdp.exe' });

    expect(file.name).toBe('.._Счёт "1"fdp.exe');
    const { headers } = await download(team, team.agent, file);
    expect(decodeURIComponent(String(headers['content-disposition']).split("UTF-8''")[1]!)).toBe(file.name);
    const long = await upload(team, team.agent, 'x', { name: `${'a'.repeat(400)}.pdf` });
    expect(long.name).toBe(`${'a'.repeat(146)}.pdf`);
  });

  it('says so when the file has gone from the disk', async () => {
    const team = await teamDesk();
    const file = await upload(team, team.agent, 'x');
    rmSync(filesOnDisk(team)[0]!);

    expect((await download(team, team.agent, file)).json()).toMatchObject({ code: 'file_lost' });
  });
});

describe('the size of a reply', () => {
  it('is 18 MB of files, while a note may hold more', async () => {
    const team = await teamDesk();
    const ticket = await addTicket(team.agent);
    const big = await upload(team, team.agent, Buffer.alloc(18 * megabyte));
    const attachmentIds = [big.id, (await upload(team, team.agent, 'x')).id];

    await expect(reply(team.agent, ticket, 'Hi', { attachmentIds })).rejects.toThrow(
      'Too large to email: a reply can carry 18 MB of files, and this one has 18.1 MB',
    );
    expect(
      (await reply(team.agent, ticket, 'Hi', { kind: 'internal_note', attachmentIds })).attachments,
    ).toHaveLength(2);
  });

  it("allows for mail's encoding under a mail server's lower limit", async () => {
    const team = await teamDesk();
    await team.admin.call(attachmentEndpoints.saveAttachmentSettings, { body: { largestMailMb: 10 } });
    const { id } = await upload(team, team.agent, Buffer.alloc(9 * megabyte));

    await expect(
      reply(team.agent, await addTicket(team.agent), 'Hi', { attachmentIds: [id] }),
    ).rejects.toThrow('can carry 7.2 MB');
  });
});

describe('clearing away', () => {
  // Files age by the machine's clock, rows by the test's.
  async function wait(team: Team, days: number) {
    const then = new Date(Date.now() - days * day);
    for (const path of filesOnDisk(team)) utimesSync(path, then, then);
    team.advance(days * day);
    await team.runJobs();
    await team.runJobs();
  }

  it('forgets an upload after a week without a message, and keeps the ones that were sent', async () => {
    const team = await teamDesk();
    const [waiting, sent] = [
      await upload(team, team.agent, 'waiting'),
      await upload(team, team.agent, 'sent'),
    ];
    await upload(team, team.agent, 'sent');
    await reply(team.agent, await addTicket(team.agent), 'Hi', { attachmentIds: [sent.id] });

    await wait(team, 6);
    expect((await download(team, team.agent, waiting)).body).toBe('waiting');
    await wait(team, 2);
    expect((await download(team, team.agent, waiting)).json()).toMatchObject({ code: 'not_found' });
    expect((await download(team, team.agent, sent)).body).toBe('sent');
    expect(filesOnDisk(team)).toHaveLength(1);
  });

  it("removes a deleted ticket's files unless another message has the same", async () => {
    const team = await teamDesk();
    const ids = async (...contents: string[]) =>
      Promise.all(contents.map(async (it) => (await upload(team, team.agent, it)).id));
    const gone = await addTicket(team.agent, { attachmentIds: await ids('shared', 'own') });
    const [kept] = await ids('shared');
    await addTicket(team.agent, { attachmentIds: [kept!] });
    await wait(team, 2);
    await team.write(async (write) => deleteTicket(write, await loadTicket(write, gone.id)));

    await wait(team, 2);
    expect(filesOnDisk(team)).toHaveLength(1);
    expect((await download(team, team.agent, { id: kept! })).body).toBe('shared');
  });

  it('gives a file that no row names a day, since its row may be on the way', async () => {
    const team = await teamDesk();
    await tryUpload(team, team.agent, 'refused', await upload(team, team.agent, 'first'));

    await wait(team, 0.5);
    expect(filesOnDisk(team)).toHaveLength(2);
    await wait(team, 1.5);
    expect(filesOnDisk(team)).toHaveLength(1);
  });
});
