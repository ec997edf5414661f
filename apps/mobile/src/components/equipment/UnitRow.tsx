import { EQUIPMENT_TYPE_NAMES, type Equipment } from '@fleetlog/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Fill, Icon, PanelButton, Row, Tag } from '@/components/ui';
import { useEngineState } from '@/hooks/useWorkspace';
import { TypeIcon } from './TypeIcon';

interface Props {
  unit: Equipment;
  /** A last line, such as why the unit is offered. */
  note?: string;
  /** Makes the row a checkbox. */
  checked?: boolean;
  onPress: () => void;
}

export function UnitRow({ unit, note, ...button }: Props): ReactElement {
  const isDisputed = useEngineState(({ fleet }) => fleet.disputesOf(unit).length > 0);
  const identity = [unit.fleetNumber, EQUIPMENT_TYPE_NAMES[unit.type]].filter(Boolean).join(' · ');
  const codeState = isDisputed ? 'code needs checking' : unit.qrValue === null ? 'untagged' : 'has a code';
  return (
    <PanelButton {...button} label={[unit.name, unit.fleetNumber, codeState, note].filter(Boolean).join(', ')}>
      <TypeIcon type={unit.type} />
      <Fill>
        <AppText kind="subheading" numberOfLines={2}>
          {unit.name}
        </AppText>
        <Row wraps style={styles.identity}>
          <AppText ink="inkSoft" numberOfLines={1}>
            {identity}
          </AppText>
          {isDisputed ? (
            <Tag label="Check code" tone="caution" />
          ) : unit.qrValue === null ? (
            <Tag label="No code" />
          ) : (
            <Icon name="qr-code" ink="inkSoft" size={18} />
          )}
        </Row>
        {note && (
          <AppText kind="small" ink="inkSoft" numberOfLines={2}>
            {note}
          </AppText>
        )}
      </Fill>
    </PanelButton>
  );
}

const styles = StyleSheet.create({ identity: { justifyContent: 'space-between', rowGap: 2 } });
