import { describe, expect, it, onTestFinished } from 'vitest';
import { assistantEndpoints } from '@desk/core/api/assistant';
import { portalEndpoints } from '@desk/core/api/portal';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { everyPage } from '@desk/core/model/portal';
import { download, upload } from '../../testing/files';
import { mailDesk } from '../../testing/mail-desk';
import { answerTo, multipartMail } from '../../testing/raw-mail';
import { edit, reload, reply, timelineOf } from '../../testing/team';
import { merge, numbersListed } from '../../testing/triage';
import { attributesIn, linkTo, visit } from '../../testing/visitor';
import { completion, startModelServer } from '../assistant/testing/model-server';
import { deleteTicket, loadTicket } from '../tickets';

const ann = { word: 'ANNWORD', From: 'Ann <ann@one.test>' };
const bob = { word: 'BOBWORD', From: 'Bob <bob@two.test>' };

function mailWithFile({ word, From }, step, headers = {}) {
  return multipartMail({ From, Subject: `${word} subject`, ...headers }, 'mixed', [
    `Content-Type: text/plain\n\n${word} ${step}`,
    `Content-Disposition: attachment; filename=${word}.txt\n\n${word} ${step} file`,
  ]);
}

/** Two tickets with mails, files, replies and notes, of which the second is merged into the first and then written to. */
async function story(second = bob) {
  const desk = await mailDesk();
  const { agent, admin, sink } = desk;
  await admin.call(portalEndpoints.changePortal, { body: everyPage(true) });
  const tickets = [];
  for (const who of [ann, second]) {
    const ticket = await desk.ticketFrom(mailWithFile(who, 'request'));
    const file = await upload(desk, agent, 'CANARY-71 file', { name: 'CANARY-71.txt' });
    await reply(agent, ticket, 'CANARY-71', { kind: 'internal_note', attachmentIds: [file.id] });
    await reply(agent, ticket, `${who.word} reply`);
    await desk.deliver();
    tickets.push(ticket);
  }
  const [survivor, merged] = tickets;
  const links = [await linkTo(desk, survivor), await linkTo(desk, merged)];
  await merge(agent, merged, survivor);
  const thread = { To: sink.mails[1].parsed.replyTo[0].address, Cc: `${second.word}@friend.test` };
  await desk.receive(
    mailWithFile(second, 'later', { ...thread, 'Message-ID': `<${second.word}@mail.test>` }),
  );
  await desk.receive(mailWithFile(second, 'latest', { References: `<${second.word}@mail.test>` }));
  const posted = await visit(desk, links[1], { message: `${second.word} posted` });
  await reply(agent, survivor, `${ann.word} answer`);
  await edit(agent, survivor, { status: 'resolved', resolutionNote: 'CANARY-71 resolved' });
  await desk.deliver();

  /** The page, and every file of either ticket that its link can be made to give. */
  async function behind(link) {
    const page = await visit(desk, link);
    const items = [...(await timelineOf(agent, survivor)), ...(await timelineOf(agent, merged))];
    const paths = items.flatMap(({ id, attachments }) =>
      attachments.map((file) => `${link}/files/${id}/${file.id}`),
    );
    const files = await Promise.all(paths.map((path) => visit(desk, path)));
    return [page.html, ...files.filter(({ status }) => status === 200).map(({ html }) => html)].join();
  }
  return { desk, survivor, merged, links, posted, behind };
}

async function promptFor(desk, endpoint, { id }) {
  const model = await startModelServer(completion({ content: 'Fine.' }));
  onTestFinished(model.close);
  const body = { kind: 'openai', baseUrl: model.baseUrl, model: 'some-model' };
  await desk.admin.call(assistantEndpoints.connectModel, { body });
  await desk.agent.call(endpoint, { params: { id } });
  return JSON.stringify(model.requests.at(-1).body);
}

describe("after two customers' tickets are merged", () => {
  it('shows each of them their own messages and files, and nothing else', async () => {
    const { links, posted, behind, survivor } = await story();
    const [anns, bobs] = [await behind(links[0]), await behind(links[1])];
    for (const step of ['request', 'request file', 'reply', 'answer'])
      expect(anns).toContain(`ANNWORD ${step}`);
    for (const step of ['request', 'request file', 'reply', 'later', 'later file', 'latest', 'posted'])
      expect(bobs).toContain(`BOBWORD ${step}`);
    expect(anns).not.toMatch(/BOBWORD|Bob|CANARY/);
    expect(bobs + posted.html + posted.path).not.toMatch(new RegExp(`ANNWORD|Ann|CANARY|${survivor.id}`));
  });

  it("mails the survivor's replies to its own customer alone, in their own thread", async () => {
    const { desk } = await story();
    const mailsTo = (address) =>
      desk.sink.mails
        .filter(({ to }) => to.includes(address))
        .map(({ raw }) => raw)
        .join();
    expect(desk.sink.mails.at(-1).to).toEqual(['ann@one.test']);
    expect(mailsTo('ann@one.test')).toContain('ANNWORD answer');
    expect(mailsTo('ann@one.test')).not.toMatch(/BOBWORD|two\.test|CANARY/i);
    expect(mailsTo('bob@two.test')).not.toMatch(/ANNWORD|one\.test|CANARY/i);
  });

  it('drafts from the one conversation, and summarizes both', async () => {
    const { desk, survivor } = await story();
    const draft = await promptFor(desk, assistantEndpoints.draftReply, survivor);
    expect(draft).toContain('ANNWORD request');
    expect(draft).not.toMatch(/BOBWORD|CANARY/);
    expect(await promptFor(desk, assistantEndpoints.summarizeTicket, survivor)).toMatch(
      /BOBWORD request.*BOBWORD later/,
    );
  });

  const erase = (desk, { id }) =>
    desk.write(async (write) => deleteTicket(write, await loadTicket(write, id)));

  it("deletes the merged ticket's later messages with it", async () => {
    const { desk, survivor, merged } = await story();
    const file = (await timelineOf(desk.agent, survivor)).findLast(({ attachments }) => attachments.length)
      .attachments[0];
    await erase(desk, merged);
    expect(JSON.stringify(await timelineOf(desk.agent, survivor))).not.toMatch(/BOBWORD/);
    expect((await download(desk, desk.agent, file)).statusCode).toBe(404);
    expect(await numbersListed(desk.agent, { q: 'bobword' })).toEqual([]);
    expect(await numbersListed(desk.agent, { q: 'annword request' })).toEqual([1]);
  });

  it('gives the merged ticket back whole when the survivor is deleted', async () => {
    const { desk, survivor, merged, links } = await story();
    await erase(desk, survivor);
    expect(await reload(desk.agent, merged)).toMatchObject({ folder: 'inbox', mergedIntoId: null });
    const page = await visit(desk, links[1]);
    expect(page.text).toMatch(/BOBWORD request.*BOBWORD later.*BOBWORD latest.*BOBWORD posted/);
    expect((await visit(desk, attributesIn(page, 'href', '/files/').at(-1))).html).toContain('latest file');
    expect(await numbersListed(desk.agent, { q: 'posted' })).toEqual([2]);
    expect(await numbersListed(desk.agent, { q: 'annword' })).toEqual([]);
  });
});

describe("after one customer's tickets are merged", () => {
  it('leads the old link to one page with both histories, and drafts from both', async () => {
    const { desk, links, behind, survivor } = await story({ ...ann, word: 'AGAIN' });
    const page = await visit(desk, links[1]);
    expect(page.path).toBe(new URL(links[0]).pathname);
    expect(page.text).toMatch(/ANNWORD request.*AGAIN request.*AGAIN later.*AGAIN posted.*ANNWORD answer/);
    expect(await behind(links[0])).toContain('AGAIN request file');
    expect(await behind(links[0])).not.toContain('CANARY');
    expect(await promptFor(desk, assistantEndpoints.draftReply, survivor)).toMatch(
      /AGAIN request.*AGAIN later/,
    );
  });

  it.each(['into', 'from'])(
    'opens nothing more to whoever typed their address into the form, merged %s it',
    async (way) => {
      const desk = await mailDesk();
      await desk.admin.call(portalEndpoints.changePortal, { body: everyPage(true) });
      const real = await desk.ticketFrom(mailWithFile(ann, 'request'));
      await reply(desk.agent, real, 'ANNWORD reply');
      await desk.deliver();
      const request = { name: 'Ann', email: 'ann@one.test', subject: 'Me again', message: 'Hello' };
      await visit(desk, '/help/acme/new', request);
      const [typed] = (await desk.agent.call(ticketEndpoints.listTickets, { query: { q: '#2' } })).items;
      await (way === 'into' ? merge(desk.agent, real, typed) : merge(desk.agent, typed, real));
      await desk.receive(answerTo(desk.sink.mails[0], 'ANNWORD later', { From: ann.From }));
      const page = await visit(desk, await linkTo(desk, typed));
      expect(page.text).toContain('Hello');
      expect(page.html).not.toContain('ANNWORD');
    },
  );
});
