import type { ReactElement } from 'react';
import { UnitBrowser } from '@/components/equipment/UnitBrowser';
import { Notice, Screen } from '@/components/ui';
import { useTask } from '@/hooks/useTask';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { ScreenProps } from '@/navigation/routes';

export function SaveUnsentScreen({ navigation, route }: ScreenProps<'SaveUnsent'>): ReactElement {
  const { engine } = useWorkspace();
  const task = useTask();

  async function saveTo(unitId: string): Promise<void> {
    await engine.unsent.saveToUnit(route.params.workId, unitId);
    navigation.replace('Unit', { unitId });
  }

  return (
    <Screen title="Save as a draft on…" exit="Cancel" scrolls={false}>
      <Notice tone="danger" message={task.error} />
      <UnitBrowser onChoose={({ id }) => task.run(() => saveTo(id))} />
    </Screen>
  );
}
