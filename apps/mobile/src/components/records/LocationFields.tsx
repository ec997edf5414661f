import { positionOf } from '@fleetlog/shared/document';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Button, Fill, IconButton, Notice, Row, Section } from '@/components/ui';
import { useTask } from '@/hooks/useTask';
import { locate } from '@/services/location.service';
import type { RecordDraft } from '@/utils/record-draft';
import { DraftText } from './DraftField';
import { MapView } from './MapView';
import { askToRemove } from './removal-question';

export function LocationFields({ draft }: { draft: RecordDraft }): ReactElement {
  const position = useStore(
    draft.store,
    useShallow(({ typed }) => positionOf(typed)),
  );
  const gps = useTask();

  async function removePosition(): Promise<void> {
    if (await askToRemove('The GPS position')) draft.change({ latitude: null, longitude: null, accuracyM: null });
  }

  return (
    <Section title="Location">
      {position && (
        <Row>
          <Fill>
            <MapView pin={position} />
          </Fill>
          <IconButton label="Remove position" icon="trash-outline" onPress={() => void removePosition()} />
        </Row>
      )}
      <Button
        label="Use GPS"
        icon="locate"
        isBusy={gps.isBusy}
        onPress={() => gps.run(async () => draft.change(await locate()))}
      />
      <Notice
        tone="caution"
        message={gps.error && `${gps.error} ${position ? 'The earlier position is kept.' : 'Name the site instead.'}`}
      />
      <DraftText draft={draft} path="siteName" label="Site name" />
    </Section>
  );
}
