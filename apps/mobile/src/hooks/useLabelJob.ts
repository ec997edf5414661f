import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { drawOrder, type LabelOrder } from '@/labels/job';
import { sheetsOf } from '@/labels/sheets';
import type { Stock } from '@/labels/stock';
import { print } from '@/services/print.service';
import type { Print } from '@/services/print.types';
import { useLabelStock } from '@/store/label-stock.store';
import { counted } from '@/utils/wording';
import { useTask, type Task } from './useTask';

/** A label is about 6 KB of markup, and a phone hands the whole job to a web view in one piece. */
export const MOST_LABELS = Platform.select({ web: 10_000, default: 2_000 });

/** Undefined unless a job is long enough to show it. */
type Progress = { done: number; total: number } | undefined;

export interface LabelJob {
  stock: Stock;
  /** Where on a used sheet the first label goes. */
  firstPlace: number;
  setFirstPlace: (place: number) => void;
  task: Task;
  /** A store, so that each step redraws the bar and not the screen's list. */
  progress: StoreApi<Progress>;
  start: (title: string, order: LabelOrder, deliver?: Print) => void;
  cancel: () => void;
}

/** What the label screens share: the paper, and one job at a time, which ends if its screen closes. */
export function useLabelJob(): LabelJob {
  const { stock } = useLabelStock();
  const [sheet, setSheet] = useState({ stock, firstPlace: 0 });
  const [triedOn, setTriedOn] = useState<Stock>();
  const [progress] = useState(() => createStore<Progress>(() => undefined));
  const running = useRef<AbortController>(undefined);
  const { run, isBusy, error } = useTask();
  useEffect(() => () => running.current?.abort(), []);

  // A place on one stock, or its refusal of a code, says nothing about another.
  const firstPlace = sheet.stock === stock ? sheet.firstPlace : 0;
  const task: Task = {
    isBusy,
    error: triedOn === stock ? error : undefined,
    run(work) {
      setTriedOn(stock);
      run(work);
    },
  };

  async function make(title: string, order: LabelOrder, deliver: Print): Promise<void> {
    if (order.count > MOST_LABELS) throw new Error(`Print at most ${counted(MOST_LABELS, 'label')} at a time.`);
    running.current = new AbortController();
    const labels = await drawOrder(order, stock, {
      signal: running.current.signal,
      onProgress: (done, total) => progress.setState({ done, total }),
    }).finally(() => progress.setState(undefined, true));
    if (labels?.length) await deliver(sheetsOf(title, labels, stock, firstPlace));
  }

  return {
    stock,
    firstPlace,
    setFirstPlace: (place) => setSheet({ stock, firstPlace: place }),
    task,
    progress,
    start: (title, order, deliver = print) => task.run(() => make(title, order, deliver)),
    cancel: () => running.current?.abort(),
  };
}
