import { TOO_MANY_MEDIA, LIMITS, type MediaKind, type Step } from '@fleetlog/shared';
import { randomUUID } from 'expo-crypto';
import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { AttachmentNews } from '@/components/media/AttachmentNews';
import { GalleryButton } from '@/components/media/GalleryButton';
import { StepAttachments } from '@/components/media/StepAttachments';
import { AppText, Button, FieldError, Fill, IconButton, Notice, Panel, Row, Section } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { isBlankStep, isFullOfMedia } from '@/utils/draft-content';
import type { RecordDraft } from '@/utils/record-draft';
import { counted } from '@/utils/wording';
import { DraftField } from './DraftField';
import { askToRemove } from './removal-question';

export function StepFields({ draft }: { draft: RecordDraft }): ReactElement {
  const steps = useStore(draft.store, ({ typed }) => typed.steps);
  // As the only fault it is shown above the buttons, where it cannot be missed.
  const error = useStore(draft.store, ({ faults }) => (Object.keys(faults).length > 1 ? faults.steps : undefined));
  const isFull = isFullOfMedia({ steps });
  return (
    <Section title="Steps">
      <FieldError message={error} />
      {steps.map((step, index) => (
        <StepPanel key={step.id} draft={draft} step={step} index={index} isFull={isFull} />
      ))}
      {steps.length < LIMITS.steps ? (
        <Button
          label="Add step"
          icon="add"
          onPress={() => draft.addRow('steps', { id: randomUUID(), caption: '', media: [] })}
        />
      ) : (
        <Notice tone="info" message={`A record holds at most ${LIMITS.steps} steps.`} />
      )}
    </Section>
  );
}

interface StepProps {
  draft: RecordDraft;
  step: Step;
  index: number;
  isFull: boolean;
}

const StepPanel = memo(function StepPanel({ draft, step, index, isFull }: StepProps): ReactElement {
  const navigation = useAppNavigation();
  const name = `Step ${index + 1}`;
  const capture = (kind: MediaKind): void => navigation.navigate('Capture', { stepId: step.id, kind });

  async function remove(): Promise<void> {
    const what = step.media.length > 0 ? `${name} and its ${counted(step.media.length, 'media item')}` : name;
    if (isBlankStep(step) || (await askToRemove(what))) draft.removeRow('steps', step.id);
  }

  return (
    <Panel role="group" aria-label={name}>
      <Row>
        <Fill>
          <AppText kind="subheading">{name}</AppText>
        </Fill>
        <IconButton label={`Remove step ${index + 1}`} icon="trash-outline" onPress={() => void remove()} />
      </Row>
      <DraftField
        draft={draft}
        path={`steps.${index}.caption`}
        label="Caption"
        multiline
        value={step.caption}
        onChangeText={(caption) => draft.changeRow('steps', step.id, { caption })}
      />
      <StepAttachments draft={draft} stepId={step.id} isEditable />
      <AttachmentNews draft={draft} stepId={step.id} />
      {isFull ? (
        <AppText kind="small" ink="inkSoft">
          {TOO_MANY_MEDIA}
        </AppText>
      ) : (
        <Row wraps>
          <Button label="Take photo" icon="camera" grows onPress={() => capture('photo')} />
          <Button label="Record video" icon="videocam" grows onPress={() => capture('video')} />
          <GalleryButton draft={draft} stepId={step.id} />
        </Row>
      )}
    </Panel>
  );
});
