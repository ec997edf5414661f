import { titleOf, type Equipment, type Installation } from '@fleetlog/shared';
import type { ReactElement } from 'react';
import { UnitBrowser } from '@/components/equipment/UnitBrowser';
import { RecordGone } from '@/components/records/RecordGone';
import { Notice, Screen } from '@/components/ui';
import { useTask } from '@/hooks/useTask';
import { useFleet, useWorkspace } from '@/hooks/useWorkspace';
import type { ScreenProps } from '@/navigation/routes';
import { ask } from '@/store/question.store';

export function MoveRecordScreen({ navigation, route }: ScreenProps<'MoveRecord'>): ReactElement {
  const { engine } = useWorkspace();
  const record = useFleet().record(route.params.recordId);
  const task = useTask();
  if (!record) return <RecordGone />;

  async function move(moved: Installation, unit: Equipment): Promise<void> {
    if (unit.id !== moved.equipmentId) {
      const message = `${titleOf(moved)} will be listed under ${unit.name}, with its media and comments.`;
      if (!(await ask({ title: 'Move this record?', message, yes: 'Move record' }))) return;
      await engine.records.moveToUnit(moved.id, unit.id);
    }
    navigation.goBack();
  }

  return (
    <Screen title="Move to which unit?" exit="Cancel" scrolls={false}>
      <Notice tone="danger" message={task.error} />
      <UnitBrowser
        onChoose={(unit) => task.run(() => move(record, unit))}
        noteOf={({ id }) => (id === record.equipmentId ? 'The record is here now' : undefined)}
      />
    </Screen>
  );
}
