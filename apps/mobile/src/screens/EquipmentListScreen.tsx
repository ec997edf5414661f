import type { Equipment } from '@fleetlog/shared';
import type { Fleet } from '@fleetlog/sync';
import type { ReactElement } from 'react';
import { UnitBrowser } from '@/components/equipment/UnitBrowser';
import { FirstSyncProgress } from '@/components/sync/FirstSyncProgress';
import { SyncTag } from '@/components/sync/SyncTag';
import { Button, Row, Screen, Vacancy } from '@/components/ui';
import { useEngineState } from '@/hooks/useWorkspace';
import { showTab, useAppNavigation } from '@/navigation/routes';
import { dayOf } from '@/utils/wording';

function lastInstallation(unit: Equipment, fleet: Fleet): string {
  const time = fleet.lastInstalledAt(unit.id);
  return time ? `Last installation ${dayOf(time)}` : 'Nothing submitted yet';
}

export function EquipmentListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const unitsComplete = useEngineState(({ status }) => status.unitsComplete);
  const hasUnits = useEngineState(({ fleet }) => fleet.unitCount > 0);

  const add = (
    <Button label="Add equipment" kind="main" icon="add" grows onPress={() => navigation.navigate('UnitForm', {})} />
  );
  const print = <Button label="Print labels" grows onPress={() => navigation.navigate('LabelSheets')} />;

  return (
    <Screen
      title="Equipment"
      scrolls={!hasUnits}
      actions={<SyncTag onPress={() => showTab(navigation, 'Team')} />}
      footer={
        hasUnits && (
          <Row wraps>
            {print}
            {add}
          </Row>
        )
      }
    >
      <FirstSyncProgress />
      {hasUnits ? (
        <UnitBrowser noteOf={lastInstallation} onChoose={({ id }) => navigation.navigate('Unit', { unitId: id })} />
      ) : unitsComplete ? (
        <Vacancy
          icon="construct-outline"
          title="No equipment yet"
          message="Add your first machine, or scan a code that is already on it."
        >
          {add}
          <Button label="Scan QR" icon="qr-code-outline" onPress={() => showTab(navigation, 'Scan')} />
          {print}
        </Vacancy>
      ) : (
        <Vacancy
          icon="cloud-download-outline"
          title="Fetching your team's equipment"
          message="This needs a connection once. After that, it all works with no signal."
        />
      )}
    </Screen>
  );
}
