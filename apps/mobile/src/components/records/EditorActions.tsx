import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, Notice, Row } from '@/components/ui';
import { useDraftGuard } from '@/hooks/useDraftGuard';
import { useTask } from '@/hooks/useTask';
import type { Faults } from '@/utils/draft-content';
import type { RecordDraft } from '@/utils/record-draft';

/** The focus leads to a fault in a text field. The other two have to be pointed out. */
function outOfSight(faults: Faults): string | undefined {
  if (faults.performedAt) return 'Check the date and time.';
  return Object.keys(faults).length === 1 ? faults.steps : undefined;
}

export function EditorActions({ draft }: { draft: RecordDraft }): ReactElement {
  const navigation = useNavigation();
  const task = useTask();
  const trouble = useStore(draft.store, ({ failure, faults }) => failure ?? outOfSight(faults));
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
