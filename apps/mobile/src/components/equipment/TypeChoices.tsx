import { EQUIPMENT_TYPE_NAMES, EQUIPMENT_TYPES, type EquipmentType } from '@fleetlog/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Choice, Row } from '@/components/ui';

export function TypeChoices({
  value,
  onChange,
}: {
  value: EquipmentType;
  onChange: (type: EquipmentType) => void;
}): ReactElement {
  return (
    <Row wraps role="radiogroup" aria-label="Type">
      <AppText kind="smallStrong" ink="inkSoft" aria-hidden style={styles.label}>
        Type
      </AppText>
      {EQUIPMENT_TYPES.map((type) => (
        <Choice
          key={type}
          label={EQUIPMENT_TYPE_NAMES[type]}
          isChosen={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ label: { width: '100%' } });
