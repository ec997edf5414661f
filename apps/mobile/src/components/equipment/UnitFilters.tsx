import { EQUIPMENT_TYPE_NAMES, EQUIPMENT_TYPES } from '@fleetlog/shared';
import type { UnitFilter } from '@fleetlog/sync';
import debounce from 'lodash.debounce';
import { useMemo, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Choice, Field } from '@/components/ui';
import { gap } from '@/theme';

/** The first key filters at once; a run of keys filters again when it pauses. */
const TYPING_PAUSE_MS = 80;

interface Props {
  filter: UnitFilter;
  onChange: Dispatch<SetStateAction<UnitFilter>>;
}

export function UnitFilters({ filter, onChange }: Props): ReactElement {
  const search = useMemo(
    () => debounce((text: string) => onChange((current) => ({ ...current, text })), TYPING_PAUSE_MS, { leading: true }),
    [onChange],
  );
  return (
    <>
      <Field
        label="Search equipment"
        labelInside
        icon="search"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={search}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.choices}
      >
        <Choice
          label="No code"
          role="checkbox"
          isChosen={Boolean(filter.withoutCode)}
          onPress={() => onChange({ ...filter, withoutCode: !filter.withoutCode })}
        />
        {EQUIPMENT_TYPES.map((type) => (
          <Choice
            key={type}
            label={EQUIPMENT_TYPE_NAMES[type]}
            role="checkbox"
            isChosen={filter.type === type}
            onPress={() => onChange({ ...filter, type: filter.type === type ? undefined : type })}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -gap.usual },
  choices: { gap: gap.tight, paddingHorizontal: gap.usual },
});
