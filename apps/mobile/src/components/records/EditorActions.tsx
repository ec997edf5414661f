import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, Notice, Row } from '@/components/ui';
import { useDraftGuard } from '@/hooks/useDraftGuard';
import { useTask } from '@/hooks/useTask';
import type { RecordDraft } from '@/utils/record-draft';

export function EditorActions({ draft }: { draft: RecordDraft }): ReactElement {
  const navigation = useNavigation();
  const task = useTask();
  // The two faults that have no text field for the focus to go to.
  const trouble = useStore(
    draft.store,
    ({ failure, faults }) => failure ?? faults.steps ?? (faults.performedAt && 'Check the date and time.'),
  );
  useDraftGuard(draft);

  const finish = (how: 'save' | 'submit'): void => task.run(async () => (await draft[how]()) && navigation.goBack());

  return (
    <>
      <Notice tone="danger" message={trouble ?? task.error} />
      {draft.wasSubmitted ? (
        <Button label="Save" kind="main" isBusy={task.isBusy} onPress={() => finish('save')} />
      ) : (
        <Row wraps>
          <Button label="Save draft" grows disabled={task.isBusy} onPress={() => finish('save')} />
          <Button label="Submit" kind="main" grows isBusy={task.isBusy} onPress={() => finish('submit')} />
        </Row>
      )}
    </>
  );
}
