import type { UnitFilter } from '@fleetlog/sync';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UnitFilters } from '@/components/equipment/UnitFilters';
import { UnitRow } from '@/components/equipment/UnitRow';
import { PaperPanel } from '@/components/labels/PaperPanel';
import { PrintBar } from '@/components/labels/PrintBar';
import { FirstSyncProgress } from '@/components/sync/FirstSyncProgress';
import { AppText, Button, Fill, PageList, Row, Screen, Vacancy } from '@/components/ui';
import { useLabelJob } from '@/hooks/useLabelJob';
import { useUnitSelection } from '@/hooks/useUnitSelection';
import { useFleet, useWorkspace } from '@/hooks/useWorkspace';
import { labelOf } from '@/labels/job';
import { describeJob } from '@/labels/wording';
import type { ScreenProps } from '@/navigation/routes';
import { gap } from '@/theme';
import { counted } from '@/utils/wording';

const TITLE = 'Print labels';

export function LabelSheetsScreen({ navigation }: ScreenProps<'LabelSheets'>): ReactElement {
  const { engine } = useWorkspace();
  const fleet = useFleet();
  const job = useLabelJob();
  const [filter, setFilter] = useState<UnitFilter>({});
  const listed = useMemo(() => fleet.units(filter), [fleet, filter]);
  const { chosen, has, set } = useUnitSelection();
  const ready = useMemo(() => chosen.flatMap(labelOf), [chosen]);
  const showBlanks = (): void => navigation.navigate('BlankLabels');

  function printChosen(): void {
    const ids = chosen.map(({ id }) => id);
    job.start('Equipment labels', {
      ready,
      count: ids.length,
      async complete() {
        await engine.units.generateCodes(ids);
        // Read back, so that only a code that was saved gets a label.
        return ids.flatMap((id) => labelOf(engine.state.fleet.unit(id)));
      },
    });
  }

  if (fleet.unitCount === 0) {
    return (
      <Screen title={TITLE}>
        <Vacancy
          icon="pricetags-outline"
          title="Start with blank labels"
          message="There are no units yet. Stick a blank label on each machine, then scan it to add the unit."
        >
          <Button label="Blank labels" kind="main" icon="qr-code-outline" onPress={showBlanks} />
        </Vacancy>
      </Screen>
    );
  }

  const missing = chosen.length - ready.length;
  const newCodes = missing > 0 ? ` · ${counted(missing, 'new code')}` : '';
  const summary =
    chosen.length > 0 ? describeJob(job.stock, chosen.length, job.firstPlace) + newCodes : 'Choose the units to label.';

  return (
    <Screen
      title={TITLE}
      scrolls={false}
      actions={<Button label="Blank labels" onPress={showBlanks} />}
      footer={<PrintBar job={job} count={chosen.length} summary={summary} onPrint={printChosen} />}
    >
      <PageList
        data={listed}
        extraData={chosen}
        renderItem={({ item }) => <UnitRow unit={item} checked={has(item)} onPress={() => set([item], !has(item))} />}
        ListHeaderComponent={
          <>
            <PaperPanel job={job} count={chosen.length} />
            <FirstSyncProgress />
            <View style={styles.chooser}>
              <Row>
                <Fill>
                  <AppText kind="overline" ink="inkSoft" role="heading" aria-level={2}>
                    {counted(listed.length, 'unit')}
                  </AppText>
                </Fill>
                {chosen.length > 0 && <Button label="Clear" kind="quiet" onPress={() => set(chosen, false)} />}
                <Button label="Select all" disabled={listed.length === 0} onPress={() => set(listed, true)} />
              </Row>
              <UnitFilters filter={filter} onChange={setFilter} />
            </View>
          </>
        }
        ListEmptyComponent={
          <Vacancy icon="search" title="No unit matches" message="Units that you chose before stay chosen." />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ chooser: { gap: gap.tight } });
