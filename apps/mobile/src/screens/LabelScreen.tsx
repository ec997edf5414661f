import type { Equipment } from '@fleetlog/shared';
import { useMemo, useRef, type ReactElement } from 'react';
import { UnitGone } from '@/components/equipment/UnitGone';
import type { Easel } from '@/components/labels/label-easel.types';
import { LabelEasel } from '@/components/labels/LabelEasel';
import { LabelPreview } from '@/components/labels/LabelPreview';
import { PaperPanel } from '@/components/labels/PaperPanel';
import { PrintBar } from '@/components/labels/PrintBar';
import { UnitCode } from '@/components/qr/UnitCode';
import { Button, Notice, Row, Screen } from '@/components/ui';
import { useLabelJob } from '@/hooks/useLabelJob';
import { useTask } from '@/hooks/useTask';
import { useFleet } from '@/hooks/useWorkspace';
import { pictureOf } from '@/labels/label';
import { refusalOf } from '@/labels/refusal';
import { symbolOf } from '@/labels/symbol';
import type { ScreenProps } from '@/navigation/routes';
import { makePdf } from '@/services/print.service';
import type { Print } from '@/services/print.types';
import { shareFile } from '@/services/share.service';
import { chooseStock } from '@/store/label-stock.store';

const TITLE = 'Print label';

export function LabelScreen({ route }: ScreenProps<'Label'>): ReactElement {
  const unit = useFleet().unit(route.params.unitId);
  const task = useTask();
  if (!unit) return <UnitGone />;
  if (unit.qrValue !== null) return <UnitLabel unit={unit} value={unit.qrValue} />;
  // A teammate has moved or unlinked the code while this screen was open.
  return (
    <Screen title={TITLE}>
      <UnitCode unit={unit} task={task} />
      <Notice tone="danger" message={task.error} />
    </Screen>
  );
}

function UnitLabel({ unit: { name, fleetNumber }, value }: { unit: Equipment; value: string }): ReactElement {
  const job = useLabelJob();
  const { stock, task } = job;
  const easel = useRef<Easel>(null);
  const { content, refusal, picture } = useMemo(() => {
    const content = { name, fleetNumber, value };
    const symbol = symbolOf(value);
    const refusal = refusalOf(content, symbol, stock);
    return { content, refusal, picture: refusal ? undefined : pictureOf(content, symbol, stock.label) };
  }, [name, fleetNumber, value, stock]);

  const title = `Label ${name}`;
  const send = (deliver?: Print): void => job.start(title, { ready: [], count: 1, complete: () => [content] }, deliver);
  const saveImage = (): void => task.run(async () => easel.current?.makePng(title).then(shareFile));
  const sharePdf = (): void => send(async (printout) => makePdf?.(printout).then(shareFile));
  const isIdle = picture && !task.isBusy;
  const instead = refusal?.instead;

  return (
    <Screen
      title={TITLE}
      footer={
        <PrintBar job={job} count={picture ? 1 : 0} onPrint={send}>
          <Row wraps>
            {picture && <LabelEasel ref={easel} picture={picture} />}
            <Button label="Save image" icon="image-outline" grows disabled={!isIdle} onPress={saveImage} />
            {makePdf && <Button label="Share PDF" icon="share-outline" grows disabled={!isIdle} onPress={sharePdf} />}
          </Row>
        </PrintBar>
      }
    >
      {picture && <LabelPreview picture={picture} />}
      <Notice tone="danger" message={refusal?.message}>
        {instead && <Button label={`Use ${instead.name}`} onPress={() => chooseStock(instead)} />}
      </Notice>
      <PaperPanel job={job} count={1} />
    </Screen>
  );
}
