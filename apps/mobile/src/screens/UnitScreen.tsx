import type { Equipment } from '@fleetlog/shared';
import { useMemo, type ReactElement } from 'react';
import { UnitGone } from '@/components/equipment/UnitGone';
import { UnitPlate } from '@/components/equipment/UnitPlate';
import { CodeDisputes } from '@/components/qr/CodeDisputes';
import { UnitCode } from '@/components/qr/UnitCode';
import { RecordRow } from '@/components/records/RecordRow';
import { Button, IconButton, Notice, PageList, Row, Screen, Section, Vacancy, Waiting } from '@/components/ui';
import { useTask } from '@/hooks/useTask';
import { useEngineState, useFleet, useWorkspace } from '@/hooks/useWorkspace';
import { showTab, type ScreenProps } from '@/navigation/routes';
import { ask } from '@/store/question.store';
import { counted } from '@/utils/wording';

export function UnitScreen({ navigation, route }: ScreenProps<'Unit'>): ReactElement {
  const { engine } = useWorkspace();
  const fleet = useFleet();
  const historyComplete = useEngineState(({ status }) => status.historyComplete);
  const task = useTask();
  const unit = fleet.unit(route.params.unitId);
  const records = useMemo(() => (unit ? fleet.recordsOf(unit.id) : []), [fleet, unit]);
  if (!unit) return <UnitGone />;
  const { linkedCode } = route.params;

  async function remove({ id, name }: Equipment): Promise<void> {
    const message = `${name} and its ${counted(records.length, 'record')} will be deleted for the whole team.`;
    if (!(await ask({ title: 'Delete this unit?', message, yes: 'Delete', isDestructive: true }))) return;
    await engine.units.remove(id);
    navigation.goBack();
  }

  return (
    <Screen
      title="Unit"
      scrolls={false}
      actions={
        <>
          {fleet.isAdmin && (
            <IconButton label="Delete unit" icon="trash-outline" onPress={() => task.run(() => remove(unit))} />
          )}
          <Button
            label="Edit unit"
            icon="create-outline"
            onPress={() => navigation.navigate('UnitForm', { unitId: unit.id })}
          />
        </>
      }
      footer={
        <>
          <Notice tone="danger" message={task.error} />
          <Row wraps>
            <Button
              label="New installation"
              kind={linkedCode ? 'plain' : 'main'}
              icon={linkedCode ? undefined : 'add'}
              grows
              onPress={() => navigation.navigate('RecordEditor', { unitId: unit.id })}
            />
            {linkedCode && (
              <Button
                label="Scan next"
                kind="main"
                icon="qr-code-outline"
                grows
                onPress={() => showTab(navigation, 'Scan')}
              />
            )}
          </Row>
        </>
      }
    >
      <PageList
        data={records}
        renderItem={({ item }) => (
          <RecordRow record={item} onPress={() => navigation.navigate('Record', { recordId: item.id })} />
        )}
        ListHeaderComponent={
          <>
            {linkedCode === unit.qrValue && <Notice tone="good" message="Linked. Its code now opens this unit." />}
            <UnitPlate unit={unit} />
            <CodeDisputes unit={unit} task={task} />
            <UnitCode unit={unit} task={task} />
            <Section title={records.length > 0 ? counted(records.length, 'installation') : 'Installations'}>
              {!historyComplete && (
                <Waiting message="Its history is still loading, so some installations may be missing." />
              )}
            </Section>
          </>
        }
        ListEmptyComponent={
          historyComplete ? (
            <Vacancy icon="clipboard-outline" title="No installations yet" message="Log the first one below." />
          ) : undefined
        }
      />
    </Screen>
  );
}
