import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Tappable } from '@/components/ui';
import { labelsPerPage, type Stock } from '@/labels/stock';
import { color, corner, gap, tones } from '@/theme';

interface Props {
  stock: Stock;
  firstPlace: number;
  isFilled: (place: number) => boolean;
  onChoose: (place: number) => void;
}

/** The sheet as it lies in the hand, to point at its first free label. */
export function SheetMap({ stock, firstPlace, isFilled, onChoose }: Props): ReactElement {
  return (
    <View style={styles.map}>
      <AppText kind="small" ink="inkSoft" centered>
        Tap the first label that is still on your sheet.
      </AppText>
      <View role="radiogroup" aria-label="First label" style={styles.sheet}>
        {Array.from({ length: labelsPerPage(stock) }, (_, place) => (
          <View key={place} style={[styles.cell, { width: `${100 / stock.columns}%` }]}>
            <Tappable
              label={`Label ${place + 1}`}
              role="radio"
              aria-checked={place === firstPlace}
              onPress={() => onChoose(place)}
              style={[styles.label, place < firstPlace && styles.used, isFilled(place) && styles.filled]}
            >
              {isFilled(place) && <Icon name="qr-code" ink="accentLight" size={16} />}
              <AppText kind="smallStrong" ink={isFilled(place) ? 'accentLight' : 'inkSoft'}>
                {place < firstPlace ? 'Used' : place + 1}
              </AppText>
            </Tappable>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { alignItems: 'center', gap: gap.tight, padding: gap.usual - gap.hair },
  sheet: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    width: '100%',
    maxWidth: 260,
    padding: gap.tight,
    borderRadius: corner.control,
    backgroundColor: color.ground,
  },
  cell: { padding: gap.hair - 1 },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.tight,
    borderRadius: corner.small,
    borderWidth: 1,
    borderColor: color.lineStrong,
    backgroundColor: color.panel,
  },
  used: { borderStyle: 'dashed', backgroundColor: color.ground },
  filled: { borderColor: color.accent, backgroundColor: tones.accent.fill },
});
