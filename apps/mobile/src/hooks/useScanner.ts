import { CODE_REFUSALS, readCode } from '@fleetlog/shared';
import { messageOf } from '@fleetlog/sync';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { Vibration } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { readCodesInPickedPhoto } from '@/services/code-photo.service';
import { useQuestion } from '@/store/question.store';
import { ScanLatch } from '@/utils/scan-latch';

/** Long enough to feel through a glove. */
const VIBRATION_MS = 120;

interface Scanner {
  onLook: (texts: string[]) => void;
  onRestart: () => void;
  readPhoto: () => Promise<void>;
  choose: (value: string) => void;
  /** Codes that were read together, for the user to choose from. */
  several: string[];
  dismissSeveral: () => void;
  /** Set while the label that was last read is still in view, and so is not read by itself. */
  repeat: (() => void) | undefined;
  problem: string | undefined;
}

/** Turns what a camera or a photo shows into one result a scan. */
export function useScanner(onCode: (value: string) => void | Promise<void>): Scanner {
  const navigation = useNavigation();
  const [latch] = useState(() => new ScanLatch());
  const isDelivering = useRef(false);
  const [several, setSeveral] = useState<string[]>([]);
  const [isStillInView, setStillInView] = useState(false);
  const [problem, setProblem] = useState<string>();
  const isListening = (): boolean => navigation.isFocused() && !isDelivering.current && !useQuestion.getState().open;

  async function deliver(value: string): Promise<void> {
    if (!isListening()) return;
    isDelivering.current = true;
    setSeveral((current) => (current.length > 0 ? [] : current));
    setProblem(undefined);
    try {
      await onCode(value);
    } catch (error) {
      setProblem(messageOf(error));
    }
    isDelivering.current = false;
  }

  function take(texts: string[]): void {
    const readings = texts.map(readCode);
    const values = [...new Set(readings.flatMap((reading) => (reading.kind === 'code' ? reading.value : [])))];
    const refusal = readings.find((reading) => reading.kind === 'refused');
    Vibration.vibrate(VIBRATION_MS);
    // The code that was aimed at may be the refused one, so its neighbour is offered, never opened.
    if (values[0] && values.length === 1 && !refusal) return void deliver(values[0]);
    setProblem(refusal && CODE_REFUSALS[refusal.reason]);
    setSeveral(values);
  }

  const onLook = useLatestCallback((texts: string[]) => {
    const isNew = latch.isNew(texts, performance.now());
    if (!isListening() || several.length > 0) return;
    if (!isNew) return setStillInView(latch.held.length > 0 && (isStillInView || texts.length > 0));
    latch.hold(texts);
    setStillInView(false);
    take(texts);
  });

  async function readPhoto(): Promise<void> {
    try {
      const texts = await readCodesInPickedPhoto();
      if (texts?.length === 0) setProblem('No QR code was found in that photo. Try a closer or sharper one.');
      else if (texts) take(texts);
    } catch {
      setProblem('That photo could not be read. Try another one.');
    }
  }

  return {
    onLook,
    onRestart: useCallback(() => {
      latch.resume();
      setStillInView(false);
    }, [latch]),
    readPhoto,
    choose: (value) => void deliver(value),
    several,
    dismissSeveral: () => setSeveral([]),
    repeat: isStillInView && !problem && several.length === 0 ? () => take(latch.held) : undefined,
    problem,
  };
}
