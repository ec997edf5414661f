import { useMemo, useState, type ReactElement } from 'react';
import { LabelPreview } from '@/components/labels/LabelPreview';
import { PaperPanel } from '@/components/labels/PaperPanel';
import { PrintBar } from '@/components/labels/PrintBar';
import { AppText, Field, Screen } from '@/components/ui';
import { MOST_LABELS, useLabelJob } from '@/hooks/useLabelJob';
import { useWorkspace } from '@/hooks/useWorkspace';
import { readCount } from '@/labels/count';
import { pictureOf } from '@/labels/label';
import { labelsPerPage } from '@/labels/stock';
import { symbolOf } from '@/labels/symbol';
import { describeJob } from '@/labels/wording';

export function BlankLabelsScreen(): ReactElement {
  const { engine } = useWorkspace();
  const job = useLabelJob();
  const { stock, firstPlace } = job;
  const [sample] = useState(() => engine.units.newCode());
  const picture = useMemo(() => pictureOf({ value: sample }, symbolOf(sample), stock.label), [sample, stock]);
  const [typed, setTyped] = useState<string>();
  const text = typed ?? String(labelsPerPage(stock) - firstPlace);
  const count = readCount(text, MOST_LABELS) ?? 0;

  function printFresh(): void {
    job.start('Blank labels', {
      ready: [],
      count,
      complete: () => Array.from({ length: count }, () => ({ value: engine.units.newCode() })),
    });
  }

  const summary = count > 0 ? describeJob(stock, count, firstPlace) : 'Say how many labels to print.';
  return (
    <Screen title="Blank labels" footer={<PrintBar job={job} count={count} summary={summary} onPrint={printFresh} />}>
      <LabelPreview picture={picture} />
      <AppText ink="inkSoft">Stick one on each machine, then scan it to link it. Every label has its own code.</AppText>
      <Field
        label="Number of labels"
        inputMode="numeric"
        selectTextOnFocus
        value={text}
        onChangeText={setTyped}
        hint="Leave the printer at one copy, or two machines get one code."
        error={count > 0 ? undefined : `Enter a whole number from 1 to ${MOST_LABELS.toLocaleString('en')}.`}
      />
      <PaperPanel job={job} count={count} />
    </Screen>
  );
}
