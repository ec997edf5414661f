import { memo, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import { askToRemove } from '@/components/records/removal-question';
import { Notice, Waiting } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import type { DraftState, RecordDraft } from '@/utils/record-draft';
import { counted } from '@/utils/wording';
import { MediaGrid } from './MediaGrid';

interface Props {
  draft: RecordDraft;
  stepId: string;
  /** Its items can be opened and removed. */
  isEditable?: boolean;
}

/** A line for each reason, naming its files. */
function refusalText(refused: DraftState['refused']): string {
  const lines = [...new Set(refused.map(({ reason }) => reason))].map((reason) => {
    const names = refused.filter((shot) => shot.reason === reason).map(({ name }) => name);
    return `Not added: ${names.join(', ')}. ${reason}`;
  });
  return lines.join('\n');
}

/** What a step of the open draft holds, what is on its way in, and what was turned away. */
export const StepAttachments = memo(function StepAttachments({ draft, stepId, isEditable }: Props): ReactElement {
  const navigation = useAppNavigation();
  const index = useStore(draft.store, ({ typed }) => typed.steps.findIndex(({ id }) => id === stepId));
  const media = useStore(draft.store, ({ typed }) => typed.steps[index]?.media);
  const waiting = useStore(draft.store, ({ preparing }) => preparing.filter((id) => id === stepId).length);
  const refusal = useStore(draft.store, ({ refused }) => refusalText(refused.filter((shot) => shot.stepId === stepId)));

  const onOpen = useLatestCallback((mediaId: string) => {
    navigation.navigate('Viewer', { steps: draft.state.typed.steps, mediaId });
  });
  const onRemove = useLatestCallback((mediaId: string, name: string) => {
    void askToRemove(name).then((agreed) => agreed && draft.detach(stepId, mediaId));
  });

  return (
    <>
      <MediaGrid media={media ?? []} stepIndex={index} {...(isEditable && { onOpen, onRemove })} />
      {waiting > 0 && <Waiting message={`Adding ${counted(waiting, 'item')}`} />}
      <Notice tone="danger" message={refusal} />
    </>
  );
});
