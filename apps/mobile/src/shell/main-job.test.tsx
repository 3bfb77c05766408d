import { screen } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { fill, openApp, startDesk, tap, typeInEditor } from '../testing/phone';

it('takes a ticket from the overview to resolved', async () => {
  const { ada } = await startDesk({ sampleData: true });
  await openApp(ada);
  expect(await getItemAsync('refresh-token')).toEqual(expect.any(String));

  await tap('New: 2');
  await tap(/Card reader will not connect/);
  await screen.findByText(/We can only take cash/);
  await tap('Assign to me');
  await screen.findByLabelText('Status: Open');

  await tap('Reply');
  await typeInEditor('<p>Please restart the reader.</p>');
  await tap('Send');
  await screen.findByLabelText('Reply by Ada');

  await tap('Resolve');
  await tap('Save');
  await screen.findByText('Resolution note is required');
  await fill('Resolution note', 'Restarted');
  await tap('Save');

  // Closing is for the web, even for an administrator.
  await tap('Status: Resolved');
  await screen.findByRole('radio', { name: 'Open' });
  expect(screen.queryByRole('radio', { name: /Closed/ })).toBeNull();
  const { items } = await ada.call(ticketEndpoints.listTickets, { query: { q: 'please restart' } });
  expect(items).toMatchObject([{ status: 'resolved', resolutionNote: 'Restarted', assigneeUid: ada.uid }]);
});

it('creates a ticket for a new contact in an empty workspace', async () => {
  const { ada } = await startDesk();
  await openApp(ada);
  await tap('Tickets', 'tab');
  await screen.findByText('No tickets match');
  await tap('Create a ticket');
  await fill('Subject', 'Till is frozen');
  await tap(/^Contact:/);
  await tap('Add a new contact');
  await fill('Name', 'Casey Customer');
  await fill('Email', 'casey@customer.test');
  await tap('Save contact');
  await screen.findByLabelText(/^Contact: Casey Customer/);
  await tap('Save');
  await screen.findByText('Ticket #1');

  await tap('Contact: Casey Customer');
  await screen.findByText('Recent tickets');
  await screen.findByRole('button', { name: /Till is frozen/ });
});

it('links out to the administration, and remembers the server after signing out', async () => {
  const { desk, ada } = await startDesk();
  await openApp(ada);
  await tap('More', 'tab');
  expect(screen.queryByRole('button', { name: 'Administration' })).toBeNull();
  await tap('Settings');
  await screen.findByText('Workspace administration (web)');
  await tap('Sign out');
  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue(desk.url);
  expect(await getItemAsync('refresh-token')).toBeNull();
});
