import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel } from '@/components/ui';
import type { LabelPicture } from '@/labels/label';
import { color, corner, measure } from '@/theme';
import { LabelDrawing } from './LabelDrawing';

const TALLEST = 320;

export function LabelPreview({ picture: { svg, pixels } }: { picture: LabelPicture }): ReactElement {
  const aspectRatio = pixels.width / pixels.height;
  const maxWidth = Math.min(measure.form, TALLEST * aspectRatio);
  return (
    <Panel glows>
      <View accessible role="img" aria-label="Label preview" style={[styles.label, { aspectRatio, maxWidth }]}>
        <LabelDrawing svg={svg} width="100%" height="100%" />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  label: {
    alignSelf: 'center',
    width: '100%',
    borderRadius: corner.small,
    backgroundColor: color.paper,
    overflow: 'hidden',
  },
});
