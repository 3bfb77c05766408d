import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { queueEndpoints } from '@desk/core/api/queues';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { fill, openApp, startDesk, tap } from '../../testing/phone';

const row = async (name) => (await screen.findAllByRole('button', { name })).at(-1);

it('takes a ticket with a screen reader’s action, and tags it after a long press', async () => {
  const { ada } = await startDesk({ sampleData: true });
  await openApp(ada);
  await tap(/^Needs reply: /);
  const subject = /Card reader will not connect/;
  fireEvent(await row(subject), 'accessibilityAction', { nativeEvent: { actionName: 'Take' } });
  await waitFor(async () => within(await row(subject)).getByText('You'));

  fireEvent(await row(subject), 'longPress');
  await screen.findByText('1 selected');
  await tap('Tag');
  await fill('Find or add a tag', 'Hardware fault');
  await tap('Save');
  await screen.findByText('1 ticket tagged');
  const { items } = await ada.call(ticketEndpoints.listTickets, { query: { tag: 'hardware fault' } });
  expect(items).toMatchObject([{ subject: expect.stringMatching(subject), assigneeUid: ada.uid }]);
});

it('asks for the read mark of a changed row alone, and follows marks made on another device', async () => {
  const { ada } = await startDesk({ sampleData: true });
  await openApp(ada);
  await tap(/^Needs reply: /);
  const subject = /Card reader will not connect/;
  await waitFor(async () => within(await row(subject)).getByLabelText('Unread'));
  const { items } = await ada.call(ticketEndpoints.listTickets, { query: { q: 'card reader connect' } });
  let [ticket] = items;
  const { id } = ticket;

  await ada.call(queueEndpoints.markRead, { body: { ticketIds: [id], read: true } });
  await waitFor(async () => expect(within(await row(subject)).queryAllByLabelText('Unread').length).toBe(0));

  const fetched = jest.spyOn(globalThis, 'fetch');
  const askedAbout = () => fetched.mock.calls.map(([url]) => /read-marks\?ticketIds=(.*)/.exec(url)?.[1]);
  // A change that is heard of together with the marks is asked about with all rows, so it may take another.
  for (let tries = 0; tries < 10 && !askedAbout().includes(id); tries++) {
    const priority = ticket.priority === 'low' ? 'High' : 'Low';
    const body = { priority: priority.toLowerCase(), version: ticket.version };
    ticket = await ada.call(ticketEndpoints.editTicket, { params: { id }, body });
    await waitFor(async () => within(await row(subject)).getByText(priority));
  }
  await waitFor(() => expect(askedAbout()).toContain(id));
  fetched.mockRestore();
});
