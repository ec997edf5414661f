import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { closeApp, foundTeam, launchApp, launchAs, press } from './support/phone';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: 'localhost:8081' } }));

test('in development the server is suggested on the machine that serves the bundle', async () => {
  launchApp();
  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue('http://localhost:4000');
});

test('a restart stays signed in with its units, and the token is not in plain storage', async () => {
  const admin = await foundTeam();
  await admin.addUnit({ name: 'Loader 7' });
  await launchAs(admin);
  await closeApp();
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('token');

  launchApp();
  await press(/Loader 7/);
  expect(await screen.findByRole('heading', { name: 'Loader 7' })).toBeOnTheScreen();
});

test('a reinstall starts signed out, though the keychain has outlived the app', async () => {
  await launchAs(await foundTeam());
  await closeApp();
  await AsyncStorage.clear();

  launchApp();
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('joining a network with no internet starts a sync, and no outside host is polled', async () => {
  const admin = await foundTeam();
  await launchAs(admin);
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );

  await admin.addUnit({ name: 'Loader 7' });
  const [onNetwork] = NetInfo.addEventListener.mock.lastCall;
  await act(async () => onNetwork({ type: 'wifi', isConnected: true, isInternetReachable: false }));
  expect(await screen.findByRole('button', { name: /Loader 7/ })).toBeOnTheScreen();
});
