import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';
import type { Size } from '@/labels/stock';
import { writeOutgoingFile } from '@/services/outgoing-file';
import type { LabelEaselProps } from './label-easel.types';
import { LabelDrawing } from './LabelDrawing';

/** iOS never answers for a view that it cannot find. */
const PATIENCE_MS = 15_000;

function capture(view: Svg | null, size: Size): Promise<string | undefined> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(undefined), PATIENCE_MS);
    view?.toDataURL((base64) => {
      clearTimeout(timer);
      resolve(base64);
    }, size);
  });
}

/** The preview would not do: iOS draws a view at the size that it has, whatever size of image is asked for. */
export function LabelEasel({ picture: { svg, pixels }, ref }: LabelEaselProps): ReactElement {
  const view = useRef<Svg>(null);
  const points = { width: pixels.width / PixelRatio.get(), height: pixels.height / PixelRatio.get() };

  useImperativeHandle(ref, () => ({
    async makePng(title) {
      const base64 = await capture(view.current, Platform.OS === 'ios' ? points : pixels);
      if (!base64) throw new Error('The image could not be made. Try again, or use “Share PDF”.');
      return writeOutgoingFile(title, 'png', (file) => file.write(base64, { encoding: 'base64' }));
    },
  }));

  return (
    <View aria-hidden collapsable={false} style={styles.pinhole}>
      <LabelDrawing ref={view} svg={svg} {...points} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Android answers only once it has drawn the view, so a trace of it stays on the screen.
  pinhole: { position: 'absolute', width: 1, height: 1, opacity: 0.01, overflow: 'hidden', pointerEvents: 'none' },
});
