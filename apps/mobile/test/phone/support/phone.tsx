import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '@/App';
import { useSession } from '@/store/session.store';
import { Member, PASSWORD } from '../../../../../e2e/support/team';
import { resetCamera } from './camera';

configure({ asyncUtilTimeout: 30_000 });

const appStateListeners = new Set();
const { error: logError } = console;

beforeEach(async () => {
  resetCamera();
  await AsyncStorage.clear();
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
  // A real server answers when it likes, which is not inside `act`.
  console.error = (...line) => /not wrapped in act/.test(line[0]) || logError(...line);
});

afterEach(closeApp);

export async function closeApp() {
  cleanup();
  await useSession.getState().workspace?.engine.close();
  useSession.setState({ stage: 'starting' }, true);
}

export function foundTeam() {
  return Member.foundTeam(process.env.SERVER_ADDRESS);
}

export function launchApp() {
  render(<App />);
}

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fill(fields) {
  for (const [label, text] of Object.entries(fields)) fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

/** Starts the whole app, and signs in to the real server. */
export async function launchAs(member) {
  launchApp();
  await fill({ 'Server address': member.address, 'E-mail': member.user.email, Password: PASSWORD });
  await press('Sign in');
  await waitFor(() => expect(screen.getByText('Synced')).toBeOnTheScreen());
}
