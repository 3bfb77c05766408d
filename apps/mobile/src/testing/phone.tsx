import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeskProcess, password, workspace } from '../../../../tests/support/desk-process';
import { signOut } from '../data/session/tokens';
import { App } from '../shell/app';

let desk;

afterEach(async () => {
  await act(signOut);
  await desk?.remove();
});

/** Starts a real server with the workspace "acme". `choices` may ask for `sampleData`. */
export async function startDesk(choices = {}, settings = {}) {
  desk = await new DeskProcess(settings).start();
  return { desk, ada: await desk.setUp(choices) };
}

/** Renders the whole app and signs in through its form. */
export async function openApp({ email }) {
  render(<App />);
  await fill('Server address', desk.url);
  await fill('Workspace', workspace);
  await fill('Email', email);
  await fill('Password', password);
  await tap('Sign in');
  await screen.findByText('Assigned to me');
}

export async function tap(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
}

export async function fill(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function typeInEditor(html) {
  const data = JSON.stringify({ type: 'CONTENT_CHANGE', data: html });
  fireEvent(await screen.findByTestId('web-view'), 'message', { nativeEvent: { data } });
}
