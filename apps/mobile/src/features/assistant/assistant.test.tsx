import { screen } from '@testing-library/react-native';
import { openApp, startDesk, tap, typeInEditor } from '../../testing/phone';

it('summarizes a ticket, and asks before a draft takes the place of typed text', async () => {
  const { ada } = await startDesk({ sampleData: true });
  await openApp(ada);
  await tap(/Receipt printer stops halfway/);
  await tap('Summarize');
  await screen.findByText(/Amara needs another way forward/);
  await tap('Close');
  await tap('Reply');
  await typeInEditor('<p>My own words</p>');
  await tap('Draft with AI');
  await screen.findByText('Use this draft?');
  await screen.findByText(/^Hi Amara, Thank you .* from our article/);
});
