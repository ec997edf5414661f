import { LIMITS, type TechDetail } from '@fleetlog/shared';
import { randomUUID } from 'expo-crypto';
import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, IconButton, Notice, Panel, Section } from '@/components/ui';
import { isBlankDetail } from '@/utils/draft-content';
import type { RecordDraft } from '@/utils/record-draft';
import { DraftField } from './DraftField';
import { askToRemove } from './removal-question';

export function DetailFields({ draft }: { draft: RecordDraft }): ReactElement {
  const details = useStore(draft.store, ({ typed }) => typed.techDetails);
  return (
    <Section title="Technical details">
      {details.map((detail, index) => (
        <DetailPanel key={detail.id} draft={draft} detail={detail} index={index} />
      ))}
      {details.length < LIMITS.details ? (
        <Button
          label="Add detail"
          icon="add"
          onPress={() => draft.addRow('techDetails', { id: randomUUID(), label: '', value: '' })}
        />
      ) : (
        <Notice tone="info" message={`A record holds at most ${LIMITS.details} details.`} />
      )}
    </Section>
  );
}

interface DetailProps {
  draft: RecordDraft;
  detail: TechDetail;
  index: number;
}

const DetailPanel = memo(function DetailPanel({ draft, detail, index }: DetailProps): ReactElement {
  const name = `Detail ${index + 1}`;

  async function remove(): Promise<void> {
    if (isBlankDetail(detail) || (await askToRemove(name))) draft.removeRow('techDetails', detail.id);
  }

  return (
    <Panel role="group" aria-label={name}>
      <DraftField
        draft={draft}
        path={`techDetails.${index}.label`}
        label="Label"
        placeholder="e.g. Harness part no."
        autoFocus={isBlankDetail(detail)}
        value={detail.label}
        onChangeText={(label) => draft.changeRow('techDetails', detail.id, { label })}
        beside={<IconButton label={`Remove detail ${index + 1}`} icon="trash-outline" onPress={() => void remove()} />}
      />
      <DraftField
        draft={draft}
        path={`techDetails.${index}.value`}
        label="Value"
        placeholder="e.g. HX-220"
        autoCorrect={false}
        value={detail.value}
        onChangeText={(value) => draft.changeRow('techDetails', detail.id, { value })}
      />
    </Panel>
  );
});
