import { mediaOf, STAGE_NAMES, stageOf, titleOf, type Installation } from '@fleetlog/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Fill, Icon, PanelButton, Row, type IconName } from '@/components/ui';
import { useEngineState } from '@/hooks/useWorkspace';
import { gap } from '@/theme';
import { counted, dayOf } from '@/utils/wording';
import { StageTag } from './StageTag';

export function RecordRow({ record, onPress }: { record: Installation; onPress: () => void }): ReactElement {
  const comments = useEngineState(({ fleet }) => fleet.commentCount(record.id));
  const media = mediaOf(record).length;
  const day = dayOf(record.performedAt);
  const label = [
    titleOf(record),
    STAGE_NAMES[stageOf(record)],
    day,
    counted(media, 'media item'),
    counted(comments, 'comment'),
  ];
  return (
    <PanelButton label={label.join(', ')} onPress={onPress}>
      <Fill style={styles.lines}>
        <AppText kind="subheading" numberOfLines={2}>
          {titleOf(record)}
        </AppText>
        <Row wraps>
          <StageTag record={record} />
          <AppText kind="small" ink="inkSoft">
            {day}
          </AppText>
          <Tally icon="images-outline" count={media} />
          <Tally icon="chatbubble-outline" count={comments} />
        </Row>
      </Fill>
    </PanelButton>
  );
}

function Tally({ icon, count }: { icon: IconName; count: number }): ReactElement {
  return (
    <Row style={styles.tally}>
      <Icon name={icon} ink="inkSoft" size={15} />
      <AppText kind="small" ink="inkSoft">
        {count}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ lines: { gap: gap.tight }, tally: { gap: gap.hair } });
