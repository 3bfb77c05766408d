import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, startDesk, tap } from '../../testing/phone';
import { formatDuration } from './wording';

it('draws a report on a phone, and reads out the period that is touched', async () => {
  const { ada } = await startDesk({ sampleData: true });
  await openApp(ada);
  await tap('More', 'tab');
  await tap('Reports');
  await screen.findByText('Tomás Rivera');
  expect(screen.getByLabelText(/^Backlog by day\. Unresolved at the end: highest [1-9]/)).toBeTruthy();
  expect(screen.queryByText('Unresolved at the end 0')).toBeNull();

  const plot = screen.getByTestId('Backlog');
  await fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300 } } });
  await fireEvent(plot, 'responderGrant', { nativeEvent: { locationX: 2 } });
  await screen.findByText('Unresolved at the end 0');
});

it('writes a time in its two largest units', () => {
  expect([null, 0, 59, 3600, 3725, 90_061].map(formatDuration)).toEqual([
    '–',
    '0s',
    '59s',
    '1h',
    '1h 2m',
    '1d 1h',
  ]);
});
