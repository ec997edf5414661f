import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { AppText, Button, Fill, Notice, ProgressBar, Row } from '@/components/ui';
import type { LabelJob } from '@/hooks/useLabelJob';
import { counted } from '@/utils/wording';

interface Props {
  job: LabelJob;
  /** With none, there is nothing to print. */
  count: number;
  /** What "Print" will make, or why it cannot. */
  summary?: string;
  onPrint: () => void;
  /** Other ways out for the same labels. */
  children?: ReactNode;
}

/** The foot of a label screen. */
export function PrintBar({ job, count, summary, onPrint, children }: Props): ReactElement {
  const progress = useStore(job.progress);
  return (
    <>
      <Notice tone="danger" message={job.task.error} />
      {progress ? (
        // Not where "Print" is, or a double tap would cancel its own job.
        <Row>
          <Fill>
            <ProgressBar label={`Preparing ${counted(count, 'label')}`} {...progress} />
          </Fill>
          <Button label="Cancel" onPress={job.cancel} />
        </Row>
      ) : (
        <AppText kind="small" ink="inkSoft" centered aria-live="polite">
          {summary && <AppText kind="smallStrong">{count > 0 ? `${summary}\n` : summary}</AppText>}
          {count > 0 && 'Print at actual size (100%), on one side.'}
        </AppText>
      )}
      {children}
      <Button
        label="Print"
        kind="main"
        icon="print-outline"
        disabled={count === 0}
        isBusy={job.task.isBusy}
        onPress={onPrint}
      />
    </>
  );
}
