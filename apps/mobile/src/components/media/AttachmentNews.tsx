import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Notice, Waiting } from '@/components/ui';
import type { DraftState, RecordDraft } from '@/utils/record-draft';
import { counted } from '@/utils/wording';

/** A line for each reason, naming its files. */
function refusalText(refused: DraftState['refused']): string {
  const lines = [...new Set(refused.map(({ reason }) => reason))].map((reason) => {
    const names = refused.filter((shot) => shot.reason === reason).map(({ name }) => name);
    return `Not added: ${names.join(', ')}. ${reason}`;
  });
  return lines.join('\n');
}

/** What is on its way into a step, and what was turned away. */
export function AttachmentNews({ draft, stepId }: { draft: RecordDraft; stepId: string }): ReactElement {
  const waiting = useStore(draft.store, ({ preparing }) => preparing.filter((id) => id === stepId).length);
  const refusal = useStore(draft.store, ({ refused }) => refusalText(refused.filter((shot) => shot.stepId === stepId)));
  return (
    <>
      {waiting > 0 && <Waiting message={`Adding ${counted(waiting, 'item')}`} />}
      <Notice tone="danger" message={refusal} />
    </>
  );
}
