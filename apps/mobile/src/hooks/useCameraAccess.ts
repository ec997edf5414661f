import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

let hasAskedSinceLaunch = false;

/** Asks once, and looks again whenever the app returns, as it does from Settings. */
export function useCameraAccess(): 'asking' | 'granted' | 'denied' {
  const [permission, request, refresh] = useCameraPermissions();
  // Android reports a lapsed "Only this time" as denied, though it would ask again.
  const hasLapsed = permission?.granted === false && permission.canAskAgain && !hasAskedSinceLaunch;
  const isUndecided = permission?.status === PermissionStatus.UNDETERMINED || hasLapsed;

  useEffect(() => {
    if (!isUndecided) return;
    hasAskedSinceLaunch = true;
    void request();
  }, [isUndecided, request]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && void refresh());
    return () => subscription.remove();
  }, [refresh]);

  if (!permission || isUndecided) return 'asking';
  return permission.granted ? 'granted' : 'denied';
}
