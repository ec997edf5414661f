import type { Installation } from '@fleetlog/shared';
import type { ReactElement } from 'react';
import { CommentThread } from '@/components/records/CommentThread';
import { RecordBody } from '@/components/records/RecordBody';
import { RecordGone } from '@/components/records/RecordGone';
import { RecordSharing } from '@/components/records/RecordSharing';
import { RecordSummary } from '@/components/records/RecordSummary';
import { RecordUpkeep } from '@/components/records/RecordUpkeep';
import { Button, Notice, Screen } from '@/components/ui';
import { useTask } from '@/hooks/useTask';
import { useFleet, useWorkspace } from '@/hooks/useWorkspace';
import type { ScreenProps } from '@/navigation/routes';
import { ask } from '@/store/question.store';

export function RecordScreen({ navigation, route }: ScreenProps<'Record'>): ReactElement {
  const { engine } = useWorkspace();
  const fleet = useFleet();
  const task = useTask();
  const record = fleet.record(route.params.recordId);
  if (!record) return <RecordGone />;
  const mayChange = fleet.mayChange(record);

  async function edit({ id, submitRequested }: Installation): Promise<void> {
    // Its last upload would otherwise lock the author out in the middle of the edit.
    if (submitRequested && !fleet.isAdmin) {
      const message = 'It becomes a draft again. Submit it when you are done.';
      if (!(await ask({ title: 'Take this record back?', message, yes: 'Take back' }))) return;
      await engine.records.revertToDraft(id);
    }
    navigation.navigate('RecordEditor', { recordId: id });
  }

  return (
    <Screen
      title="Installation"
      actions={mayChange && <Button label="Edit" icon="create-outline" onPress={() => task.run(() => edit(record))} />}
      footer={task.error && <Notice tone="danger" message={task.error} />}
    >
      <RecordSummary record={record} />
      <RecordSharing record={record} />
      <RecordBody record={record} />
      <CommentThread recordId={record.id} />
      {mayChange && <RecordUpkeep record={record} />}
    </Screen>
  );
}
