import { stageOf, titleOf, type Installation } from '@fleetlog/shared';
import { positionOf } from '@fleetlog/shared/document';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Fact, Panel, Row } from '@/components/ui';
import { useFleet } from '@/hooks/useWorkspace';
import { gap } from '@/theme';
import { momentOf } from '@/utils/wording';
import { MapView } from './MapView';
import { StageTag } from './StageTag';

export function RecordSummary({ record }: { record: Installation }): ReactElement {
  const fleet = useFleet();
  const unit = fleet.unit(record.equipmentId);
  const position = positionOf(record);
  return (
    <Panel glows>
      <View style={styles.head}>
        <Row>
          <StageTag record={record} />
        </Row>
        <AppText kind="title" role="heading" selectable>
          {titleOf(record)}
        </AppText>
        {stageOf(record) === 'waiting' && (
          <AppText kind="small" ink="inkSoft">
            It goes through by itself once the server has its photos and videos.
          </AppText>
        )}
      </View>
      <Row wraps style={styles.facts}>
        <Fact label="Unit" value={unit?.name} />
        <Fact label="Fleet number" value={unit?.fleetNumber} />
        <Fact label="Date" value={momentOf(record.performedAt)} />
        <Fact label="Installer" value={fleet.nameOf(record.authorId)} />
        <Fact label="Site" value={record.siteName} />
      </Row>
      {position && <MapView pin={position} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  head: { gap: gap.tight },
  facts: { alignItems: 'flex-start', columnGap: gap.wide },
});
