import { memo, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import { askToRemove } from '@/components/records/removal-question';
import { useAppNavigation } from '@/navigation/routes';
import type { RecordDraft } from '@/utils/record-draft';
import { MediaGrid } from './MediaGrid';

interface Props {
  draft: RecordDraft;
  stepId: string;
  /** Its items can be opened and removed. */
  isEditable?: boolean;
}

export const StepAttachments = memo(function StepAttachments({ draft, stepId, isEditable }: Props): ReactElement {
  const navigation = useAppNavigation();
  const index = useStore(draft.store, ({ typed }) => typed.steps.findIndex(({ id }) => id === stepId));
  const media = useStore(draft.store, ({ typed }) => typed.steps[index]?.media);

  const onOpen = useLatestCallback((mediaId: string) => {
    navigation.navigate('Viewer', { steps: draft.state.typed.steps, mediaId });
  });
  const onRemove = useLatestCallback((mediaId: string, name: string) => {
    void askToRemove(name).then((agreed) => agreed && draft.detach(stepId, mediaId));
  });

  return <MediaGrid media={media ?? []} stepIndex={index} {...(isEditable && { onOpen, onRemove })} />;
});
