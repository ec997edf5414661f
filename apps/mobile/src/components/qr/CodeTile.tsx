import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { color, corner } from '@/theme';

const SIZE = 112;
/** Four modules of the smallest code, which has 21. */
const QUIET_ZONE = (4 * SIZE) / 21;

/** Pasted text can hold half of a surrogate pair, which no QR code can. The unit must open all the same. */
const drawNothing = (): undefined => undefined;

/** On a screen there is no mud to correct for, so the lower level keeps its modules large. */
export const CodeTile = memo(function CodeTile({ value }: { value: string }): ReactElement {
  return (
    <View accessible role="img" aria-label="Code image" style={styles.tile}>
      <QRCode value={value} size={SIZE} ecl="M" quietZone={QUIET_ZONE} onError={drawNothing} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { borderRadius: corner.control, overflow: 'hidden', backgroundColor: color.paper },
});
