import { screen } from '@testing-library/react-native';
import { calendarEndpoints } from '@desk/core/api/calendar';
import { fill, openApp, startDesk, tap } from '../../testing/phone';

it('plans an item from a ticket, finds it in the calendar and opens the feed', async () => {
  const { ada } = await startDesk({ sampleData: true });
  await openApp(ada);
  await screen.findByText('Weekly review of the queue');
  await tap('New: 2');
  await tap(/Card reader will not connect/);
  await tap('Schedule');
  await fill('Title', 'Bring a spare reader');
  await tap('Save');
  await screen.findByLabelText(/^On your calendar:/);
  const { items } = await ada.call(calendarEndpoints.listCalendarItems, { query: {} });
  expect(items[0]).toMatchObject({ title: 'Bring a spare reader', ticketId: expect.any(String) });

  await tap('Back');
  await tap('More', 'tab');
  await tap('Calendar');
  await screen.findByRole('radio', { name: 'Agenda', checked: true });
  await screen.findByLabelText('Edit Bring a spare reader');
  await tap('Day', 'radio');
  await tap('Previous week');
  await screen.findByText('Nothing on this day');

  await tap('Subscribe');
  await tap('Create a private address');
  expect(await screen.findByLabelText('Private address')).toHaveDisplayValue(/calendar\.ics$/);
});
