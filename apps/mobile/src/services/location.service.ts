import type { Position } from '@fleetlog/shared/document';
import { Accuracy, getCurrentPositionAsync, PermissionStatus, requestForegroundPermissionsAsync } from 'expo-location';
import { within } from '@/utils/within';

const FIX_SECONDS = 15;
/** The default accuracy is 100 m, and in a browser the default is a fix of any age: the last site's. */
const FRESH_AND_EXACT = { accuracy: Accuracy.High, maximumAge: 0 };

/** An error says why there is no position. */
export async function locate(): Promise<Position> {
  const { status } = await requestForegroundPermissionsAsync();
  if (status !== PermissionStatus.GRANTED) throw new Error('Location access is off.');
  const fix = await within(FIX_SECONDS * 1000, getCurrentPositionAsync(FRESH_AND_EXACT)).catch((cause: unknown) => {
    throw new Error('This device cannot find its position.', { cause });
  });
  if (!fix) throw new Error(`No GPS fix arrived within ${FIX_SECONDS} seconds.`);
  const { latitude, longitude, accuracy } = fix.coords;
  // iOS gives a negative accuracy when it has none.
  return { latitude, longitude, accuracyM: accuracy !== null && accuracy >= 0 ? accuracy : null };
}
