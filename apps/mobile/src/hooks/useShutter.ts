import { LIMITS, type MediaKind } from '@fleetlog/shared';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import type { Shutter } from '@/components/media/capture-camera.types';
import type { Shot } from '@/services/media.types';
import { useTask, type Task } from './useTask';

async function photograph(shutter: Shutter): Promise<Shot[]> {
  return [{ ...(await shutter.photograph()), kind: 'photo', name: 'the last photo' }];
}

/** The camera tells no duration, so this times it. Leaving the app ends the clip, whenever the camera then reports. */
async function record(shutter: Shutter): Promise<Shot[]> {
  const start = performance.now();
  let end: number | undefined;
  const appState = AppState.addEventListener('change', (state) => {
    if (state !== 'background') return;
    end ??= performance.now();
    shutter.stop();
  });
  const clip = await shutter.record().finally(() => appState.remove());
  const durationS = Math.min(LIMITS.videoSeconds, Math.round((end ?? performance.now()) - start) / 1000);
  return [{ ...clip, kind: 'video', name: 'the last video', durationS }];
}

/** One shot at a time: on iOS a second recording that starts during the first never ends. */
export function useShutter(
  kind: MediaKind,
  shutter: Shutter | undefined,
  onShot: (shots: Promise<Shot[]>) => Promise<void>,
): Omit<Task, 'run'> & { press: () => void } {
  const navigation = useNavigation();
  const { run, isBusy, error } = useTask();
  const leaving = useRef<NavigationAction>(undefined);

  // A camera that is unmounted throws its shot away, so leaving ends the shot first.
  usePreventRemove(isBusy, ({ data }) => {
    leaving.current = data.action;
    if (kind === 'video') shutter?.stop();
  });
  useEffect(() => {
    if (isBusy) return;
    if (leaving.current && !error) navigation.dispatch(leaving.current);
    leaving.current = undefined;
  }, [isBusy, error, navigation]);

  function press(): void {
    if (!shutter) return;
    if (isBusy && kind === 'video') shutter.stop();
    else run(() => onShot(kind === 'photo' ? photograph(shutter) : record(shutter)));
  }

  return { press, isBusy, error };
}
