import { render, screen } from '@testing-library/react-native';
import { password, workspace } from '../../../../../tests/support/desk-process';
import { App } from '../../shell/app';
import { fill, openApp, startDesk, tap } from '../../testing/phone';

it('asks a phone that has never signed in for its server, and says whom to ask when it has no mail', async () => {
  const { desk, ada } = await startDesk();
  render(<App />);
  await tap('Forgot password?');
  await screen.findByText('Send link');
  await fill('Server address', desk.url);
  await fill('Workspace', workspace);
  await fill('Email', ada.email);
  await tap('Send link');
  expect(await screen.findByText(/Ask an administrator for a reset link/)).toBeTruthy();
});

it('changes the password from Settings', async () => {
  const { desk, ada } = await startDesk();
  await openApp(ada);
  await tap(/^More/, 'tab');
  await tap(/^Settings/);
  await tap('Change password');
  await fill('Current password', password);
  await fill('New password', 'violet anchor mumbles twice');
  await tap('Change password');
  await screen.findByText('Change name');
  await expect(desk.signIn(ada.email)).rejects.toThrow('Wrong email or password');
});
