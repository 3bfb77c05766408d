import { screen } from '@testing-library/react-native';
import { routingEndpoints } from '@desk/core/api/routing';
import { openApp, startDesk, tap } from '../../testing/phone';

it('lets a lead mark a colleague away from a phone', async () => {
  const { ada } = await startDesk({ sampleData: true });
  await openApp(ada);
  await tap('More', 'tab');
  await tap('Team queue');
  await tap(/Tomás Rivera/);
  await tap('Mark away');
  await screen.findByText('Mark back');
  expect((await ada.call(routingEndpoints.listAway, {})).items).toHaveLength(1);
});
