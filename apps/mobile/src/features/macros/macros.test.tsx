import { screen, waitFor } from '@testing-library/react-native';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { openApp, startDesk, tap, typeInEditor } from '../../testing/phone';

it('answers with a sample macro, and offers saved replies after a slash on the next ticket', async () => {
  const { ada } = await startDesk({ sampleData: true });
  await openApp(ada);
  await tap('New: 2');
  await tap(/Card reader will not connect/);
  await tap('Saved replies');
  await tap(/^Ask for details/);
  await screen.findByText('On sending: set pending');
  await tap('Send');
  await waitFor(async () => {
    const { items } = await ada.call(ticketEndpoints.listTickets, {
      query: { q: 'card reader screenshot helps' },
    });
    expect(items).toMatchObject([{ status: 'pending', assigneeUid: ada.uid }]);
  });

  await tap('Reply');
  await typeInEditor('<p>/fix</p>');
  await tap('Use Fixed');
  await screen.findByText('On sending: resolve as “Fixed”');
});
