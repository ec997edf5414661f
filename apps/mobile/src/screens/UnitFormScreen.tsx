import type { Equipment } from '@fleetlog/shared';
import { useEffect, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { TwinNotices } from '@/components/equipment/TwinNotices';
import { TypeChoices } from '@/components/equipment/TypeChoices';
import { CODE_INPUT } from '@/components/qr/code-input';
import { CodeSources } from '@/components/qr/CodeSources';
import { CodeTile } from '@/components/qr/CodeTile';
import { Button, Fill, FormField, Notice, Panel, Row, Screen } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSetCode } from '@/hooks/useSetCode';
import { useTask } from '@/hooks/useTask';
import { useUnitForm } from '@/hooks/useUnitForm';
import { useWorkspace } from '@/hooks/useWorkspace';
import { showUnitAlone, type ScreenProps } from '@/navigation/routes';

const AS_STAMPED = { autoCapitalize: 'characters', autoCorrect: false } as const;
const AS_EDIT = { shouldDirty: true, shouldValidate: true };

export function UnitFormScreen({ navigation, route }: ScreenProps<'UnitForm'>): ReactElement {
  const { unitId, unknownCode, scannedCode } = route.params;
  const { engine } = useWorkspace();
  const { form, code, holder, twins, save } = useUnitForm(unitId, unknownCode);
  const { control, setValue, formState } = form;
  const allowLeaving = useLeaveGuard(formState.isDirty);
  const setCode = useSetCode();
  const task = useTask();

  useEffect(() => {
    if (scannedCode === undefined) return;
    setValue('qrValue', scannedCode, AS_EDIT);
    navigation.setParams({ scannedCode: undefined });
  }, [scannedCode, setValue, navigation]);

  function showSaved(savedId: string): void {
    allowLeaving();
    if (unitId) navigation.goBack();
    else showUnitAlone(navigation, { unitId: savedId, linkedCode: unknownCode && code });
  }

  function showLabel(savedId: string): void {
    showSaved(savedId);
    navigation.navigate('Label', { unitId: savedId });
  }

  async function takeInstead(twin: Equipment): Promise<void> {
    if (code && !(await setCode(twin, code))) return;
    allowLeaving();
    showUnitAlone(navigation, { unitId: twin.id, linkedCode: code });
  }

  const onInstead = (twin: Equipment): void => task.run(() => takeInstead(twin));
  const instead = unitId
    ? undefined
    : { label: code ? 'Link that unit instead' : 'Open that unit instead', onPress: onInstead };
  // Between the save and the screen closing, the new unit would be shown as its own twin.
  const others = task.isBusy ? { twins: [], holder: undefined } : { twins, holder };

  return (
    <Screen
      title={unitId ? 'Edit unit' : 'New unit'}
      exit="Cancel"
      footer={
        <>
          <Notice
            tone="caution"
            message={others.holder && `This code opens ${others.holder.name}. Saving asks before it moves.`}
          >
            {holder && !unitId && <Button label="Open that unit instead" onPress={() => onInstead(holder)} />}
          </Notice>
          <Notice tone="danger" message={task.error} />
          <Button label="Save" kind="main" isBusy={task.isBusy} onPress={() => task.run(() => save(showSaved))} />
        </>
      }
    >
      <FormField control={control} name="name" label="Name" autoFocus={!unitId} autoCorrect={false} />
      <Controller
        control={control}
        name="type"
        render={({ field }) => <TypeChoices value={field.value} onChange={field.onChange} />}
      />
      <FormField control={control} name="fleetNumber" label="Fleet number" {...AS_STAMPED} />
      <TwinNotices twins={others.twins} field="fleetNumber" instead={instead} />
      <FormField control={control} name="make" label="Make" autoCorrect={false} />
      <FormField control={control} name="model" label="Model" autoCorrect={false} />
      <FormField control={control} name="serialNumber" label="Serial number" {...AS_STAMPED} />
      <TwinNotices twins={others.twins} field="serialNumber" instead={instead} />
      <Panel>
        <FormField control={control} name="qrValue" label="QR code" {...CODE_INPUT} />
        <CodeSources
          onGenerate={() => setValue('qrValue', engine.units.newCode(), AS_EDIT)}
          onScan={() => navigation.navigate('ScanForForm')}
        />
        {code && (
          <Row>
            <CodeTile value={code} />
            <Fill>
              <Button label="Print label" icon="print-outline" onPress={() => task.run(() => save(showLabel))} />
            </Fill>
          </Row>
        )}
      </Panel>
    </Screen>
  );
}
