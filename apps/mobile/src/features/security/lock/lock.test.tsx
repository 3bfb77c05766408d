import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { AppState } from 'react-native';
import { openApp, startDesk, tap } from '../../../testing/phone';
import { turnLock } from './lock';

// The listeners that the app's modules added as they loaded.
const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
const become = (state) => act(async () => listeners.forEach((listener) => listener(state)));
const cover = () => screen.queryByTestId('lock-cover');

async function stayAway(milliseconds) {
  await become('background');
  expect(cover()).not.toBeNull();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + milliseconds);
  await become('active');
  clock.mockRestore();
}

it('locks after a minute away, and opens only for the owner or a new sign-in', async () => {
  const { ada } = await startDesk();
  await openApp(ada);
  getEnrolledLevelAsync.mockResolvedValueOnce(0);
  await expect(turnLock(true)).rejects.toThrow('Set a passcode');
  await tap('More', 'tab');
  await tap('Settings');
  await tap('Lock the app', 'switch');
  await screen.findByRole('switch', { name: 'Lock the app', checked: true });

  await stayAway(50_000);
  expect(cover()).toBeNull();

  authenticateAsync.mockResolvedValueOnce({ success: false });
  await stayAway(60_000);
  await screen.findByText('The desk is locked');
  // Found and pressed in one step, since the button is busy for a moment after the first prompt.
  await waitFor(() => fireEvent.press(screen.getByRole('button', { name: 'Unlock', busy: false })));
  await waitFor(() => expect(cover()).not.toBeOnTheScreen());

  authenticateAsync.mockResolvedValueOnce({ success: false });
  await stayAway(-5000);
  await tap('Sign in again instead');
  await screen.findByLabelText('Password');
});

it('is locked at a cold start', async () => {
  const { ada } = await startDesk();
  await openApp(ada);
  await act(() => turnLock(true));
  jest.isolateModules(() => expect(jest.requireActual('./lock').useLock.getState().locked).toBe(true));
});
