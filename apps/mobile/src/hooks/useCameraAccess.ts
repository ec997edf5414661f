import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Asks the first time only, and looks again whenever the app returns, as it does from Settings. */
export function useCameraAccess(): 'asking' | 'granted' | 'denied' {
  const [permission, request, refresh] = useCameraPermissions();
  const isUndecided = permission?.status === PermissionStatus.UNDETERMINED;

  useEffect(() => {
    if (isUndecided) void request();
  }, [isUndecided, request]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && void refresh());
    return () => subscription.remove();
  }, [refresh]);

  if (!permission || isUndecided) return 'asking';
  return permission.granted ? 'granted' : 'denied';
}
