import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Accuracy, getCurrentPositionAsync } from 'expo-location';
import { Platform } from 'react-native';
import { locate } from '@/services/location.service';
import { closeApp, fill, press, setAppState } from './support/phone';
import { recordOnServer, startRecord } from './support/records';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  getCurrentPositionAsync: jest.fn(),
}));
// The pause after a keystroke never ends here, so only an explicit flush can store it.
jest.mock('lodash.debounce', () => () => Object.assign(() => undefined, { cancel() {} }));

afterEach(() => jest.useRealTimers());

function onDisk(text) {
  return waitFor(async () =>
    expect((await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join()).toContain(text),
  );
}

test('the last keystrokes are stored when the app goes to the background, and when its screens are torn down', async () => {
  await startRecord();
  await fill({ Description: 'Before the call' });
  await setAppState('background');
  await onDisk('Before the call');

  await setAppState('active');
  await fill({ Description: 'After the call' });
  await closeApp();
  await onDisk('After the call');
});

test('the chosen date and a fix of high accuracy reach the server', async () => {
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: -23.35912, longitude: 119.73561, accuracy: 4.5 } });
  const admin = await startRecord();
  await press('Use GPS');
  await screen.findByText('-23.35912, 119.73561 (±5 m)');
  expect(getCurrentPositionAsync).toHaveBeenCalledWith(expect.objectContaining({ accuracy: Accuracy.High }));

  await press(/^\d+ \w+ \d{4}$/);
  const performedAt = '2024-02-29T22:30:00.000Z';
  await act(async () => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, new Date(performedAt)));
  // Android's dialog would open again for as long as the picker is rendered.
  expect(screen.UNSAFE_queryAllByType(DateTimePicker)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  await press('Save draft');
  await recordOnServer(admin, { performedAt, latitude: -23.35912, accuracyM: 4.5 });
});

test('the wait for a fix ends after 15 seconds, though the library would wait for ever', async () => {
  jest.useFakeTimers();
  getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  const failed = jest.fn();
  locate().catch(({ message }) => failed(message));
  await jest.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith('No GPS fix arrived within 15 seconds.');
});
