import type { Equipment } from '@fleetlog/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, Fill, Panel, Row } from '@/components/ui';
import { useSetCode } from '@/hooks/useSetCode';
import type { Task } from '@/hooks/useTask';
import { useWorkspace } from '@/hooks/useWorkspace';
import { useAppNavigation } from '@/navigation/routes';
import { gap } from '@/theme';
import { shownCode } from '@/utils/shown-code';
import { CodeSources } from './CodeSources';
import { CodeTile } from './CodeTile';

export function UnitCode({ unit, task }: { unit: Equipment; task: Task }): ReactElement {
  const navigation = useAppNavigation();
  const { engine } = useWorkspace();
  const setCode = useSetCode();
  const scan = (): void => navigation.navigate('ScanForUnit', { unitId: unit.id });

  if (unit.qrValue === null) {
    return (
      <Panel>
        <AppText ink="inkSoft">This unit has no code yet, so no scan can open it.</AppText>
        <CodeSources onGenerate={() => task.run(() => setCode(unit, engine.units.newCode()))} onScan={scan} />
      </Panel>
    );
  }
  return (
    <Panel style={styles.panel}>
      <Row style={styles.code}>
        <CodeTile value={unit.qrValue} />
        <Fill style={styles.beside}>
          <AppText kind="small" ink="inkSoft" numberOfLines={3} selectable>
            {shownCode(unit.qrValue)}
          </AppText>
          <Button
            label="Print label"
            icon="print-outline"
            onPress={() => navigation.navigate('Label', { unitId: unit.id })}
          />
        </Fill>
      </Row>
      <Row wraps>
        <Button label="Replace code" kind="quiet" grows onPress={scan} />
        <Button label="Unlink code" kind="quiet" grows onPress={() => task.run(() => setCode(unit, null))} />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingBottom: 0 },
  code: { gap: gap.usual },
  beside: { gap: gap.tight },
});
