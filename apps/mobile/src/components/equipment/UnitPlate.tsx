import { EQUIPMENT_TYPE_NAMES, type Equipment } from '@fleetlog/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Fact, Fill, Panel, Row } from '@/components/ui';
import { gap } from '@/theme';
import { TypeIcon } from './TypeIcon';

const LONGEST_HERO_NAME = 30;

/** Large enough to check against the machine at arm's length. */
export function UnitPlate({ unit }: { unit: Equipment }): ReactElement {
  const makeAndModel = [unit.make, unit.model].filter(Boolean).join(' ');
  return (
    <Panel glows>
      <Row style={styles.title}>
        <TypeIcon type={unit.type} />
        <Fill>
          <AppText kind={unit.name.length > LONGEST_HERO_NAME ? 'heading' : 'hero'} role="heading">
            {unit.name}
          </AppText>
          <AppText ink="inkSoft">{[EQUIPMENT_TYPE_NAMES[unit.type], makeAndModel].filter(Boolean).join(' · ')}</AppText>
        </Fill>
      </Row>
      {(unit.fleetNumber ?? unit.serialNumber) !== null && (
        <Row wraps style={styles.numbers}>
          <Fact label="Fleet number" value={unit.fleetNumber} isLarge />
          <Fact label="Serial number" value={unit.serialNumber} isLarge />
        </Row>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ title: { gap: gap.usual - gap.hair }, numbers: { columnGap: gap.section } });
