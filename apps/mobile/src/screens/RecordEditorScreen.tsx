import { useLayoutEffect, type ReactElement } from 'react';
import { DetailFields } from '@/components/records/DetailFields';
import { DraftText } from '@/components/records/DraftField';
import { EditorActions } from '@/components/records/EditorActions';
import { LocationFields } from '@/components/records/LocationFields';
import { MomentField } from '@/components/records/MomentField';
import { StepFields } from '@/components/records/StepFields';
import { AppText, Notice, Screen } from '@/components/ui';
import { useEngineState, useWorkspace } from '@/hooks/useWorkspace';
import type { ScreenProps } from '@/navigation/routes';
import { openDraft, useOpenDraft } from '@/store/draft.store';

export function RecordEditorScreen({ route: { params } }: ScreenProps<'RecordEditor'>): ReactElement | null {
  const workspace = useWorkspace();
  const draft = useOpenDraft((state) => state.draft);
  const isNew = 'unitId' in params;
  const unit = useEngineState(({ fleet }) => {
    const unitId = isNew ? params.unitId : fleet.record(params.recordId)?.equipmentId;
    const found = unitId === undefined ? undefined : fleet.unit(unitId);
    return found && [found.name, found.fleetNumber].filter(Boolean).join(' · ');
  });
  useLayoutEffect(() => openDraft(workspace, params), [workspace, params]);
  if (!draft) return null;

  return (
    <Screen title={isNew ? 'New installation' : 'Edit installation'} footer={<EditorActions draft={draft} />}>
      {unit ? (
        <AppText kind="strong" ink="accentLight" numberOfLines={2}>
          {unit}
        </AppText>
      ) : (
        <Notice
          tone="caution"
          message="This record or its unit was deleted. Your work will be on the Team tab, to save to another unit."
        />
      )}
      <DraftText draft={draft} path="title" label="Title" />
      <MomentField draft={draft} />
      <DraftText draft={draft} path="description" label="Description" multiline />
      <LocationFields draft={draft} />
      <DetailFields draft={draft} />
      <StepFields draft={draft} />
    </Screen>
  );
}
