import type { ReactElement } from 'react';
import { UnitGone } from '@/components/equipment/UnitGone';
import { Scanner } from '@/components/qr/Scanner';
import { AppText, Button, Notice, Screen } from '@/components/ui';
import { useSetCode } from '@/hooks/useSetCode';
import { useTask } from '@/hooks/useTask';
import { useFleet, useWorkspace } from '@/hooks/useWorkspace';
import type { ScreenProps } from '@/navigation/routes';

export function ScanForUnitScreen({ navigation, route }: ScreenProps<'ScanForUnit'>): ReactElement {
  const { engine } = useWorkspace();
  const unit = useFleet().unit(route.params.unitId);
  const setCode = useSetCode();
  const task = useTask();
  if (!unit) return <UnitGone />;

  const link = async (value: string): Promise<void> => {
    if (await setCode(unit, value)) navigation.goBack();
  };

  return (
    <Screen
      title="Scan its code"
      exit="Close"
      footer={
        <>
          <Notice tone="danger" message={task.error} />
          <Button
            label="Generate code"
            icon="qr-code-outline"
            onPress={() => task.run(() => link(engine.units.newCode()))}
          />
        </>
      }
    >
      <AppText ink="inkSoft">The code you scan will open {unit.name}.</AppText>
      <Scanner onCode={link} />
    </Screen>
  );
}
