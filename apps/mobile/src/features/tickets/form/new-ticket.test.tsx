import { screen } from '@testing-library/react-native';
import { contactEndpoints } from '@desk/core/api/contacts';
import { routingEndpoints } from '@desk/core/api/routing';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { fill, openApp, startDesk, tap } from '../../../testing/phone';

async function beginTicket(member) {
  await member.call(contactEndpoints.createContact, { body: { name: 'Casey', email: 'casey@example.com' } });
  await openApp(member);
  await tap('New ticket');
  await fill('Subject', 'Till is frozen');
  await tap('Contact: Choose a contact');
  await tap(/Casey/);
}

async function assign(from, to) {
  await tap(`Assignee: ${from}`);
  await tap(new RegExp(`^${to}`), 'radio');
}

async function saveAndLoseAnswer() {
  const send = globalThis.fetch;
  const lossy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, request) => {
    const answer = await send(url, request);
    if (request?.method === 'POST' && url.endsWith('/api/tickets')) throw new Error('Lost');
    return answer;
  });
  await tap('Save');
  await screen.findByText("Can't reach the server");
  lossy.mockRestore();
}

async function saveAndList(member) {
  await tap('Save');
  await screen.findByText('Ticket #1');
  return (await member.call(ticketEndpoints.listTickets, { query: {} })).items;
}

it('stores a ticket once, with what was typed since its answer was lost and what a rule set', async () => {
  const { ada } = await startDesk();
  const { version } = await ada.call(routingEndpoints.getRouting, {});
  const rule = { id: 'all', name: 'All', enabled: true, match: 'all', conditions: [], tags: [] };
  const rules = [{ ...rule, priority: 'high', assign: 'chosen', assigneeUids: [ada.uid] }];
  await ada.call(routingEndpoints.saveRouting, { body: { rules, version } });
  await beginTicket(ada);
  await saveAndLoseAnswer();

  await fill('Description', 'Since Monday');
  expect(await saveAndList(ada)).toMatchObject([
    { subject: 'Till is frozen', description: 'Since Monday', priority: 'high', assigneeUid: ada.uid },
  ]);
});

it('takes back the priority and assignee of a Save whose answer was lost', async () => {
  const { ada } = await startDesk();
  await beginTicket(ada);
  await tap('Urgent', 'radio');
  await assign('Unassigned', ada.displayName);
  await saveAndLoseAnswer();

  await tap('Normal', 'radio');
  await assign(ada.displayName, 'Unassigned');
  expect(await saveAndList(ada)).toMatchObject([{ priority: 'normal', assigneeUid: null }]);
});

it('saves the other changes of an agent who may not give a ticket back', async () => {
  const { desk } = await startDesk();
  const sam = await desk.addMember('Sam', 'agent');
  await beginTicket(sam);
  await tap('Urgent', 'radio');
  await assign('Unassigned', sam.displayName);
  await saveAndLoseAnswer();

  await tap('Normal', 'radio');
  await assign(sam.displayName, 'Unassigned');
  expect(await saveAndList(sam)).toMatchObject([{ priority: 'normal', assigneeUid: sam.uid }]);
});
