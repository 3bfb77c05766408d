import { screen } from '@testing-library/react-native';
import { openApp, startDesk, tap } from '../../testing/phone';

it("explains a waiting ticket's clocks, and hands it to a colleague", async () => {
  const { ada } = await startDesk({ sampleData: true });
  await openApp(ada);
  await tap('More', 'tab');
  await tap('Team queue');
  await tap(/^Unassigned/);
  await tap(/Card reader will not connect/);
  await tap(/^(Due|Overdue)/);
  await screen.findByText('Reply within 1h');
  await screen.findByText('Resolution within 8h');
  await tap('Close');

  await tap('Back');
  await tap('Assign #7');
  await tap(/^Tomás Rivera/, 'radio');
  await screen.findByText('1 active');
  expect(screen.queryByLabelText('Assign #7')).toBeNull();
});
