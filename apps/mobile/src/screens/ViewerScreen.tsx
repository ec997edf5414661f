import { mediaName } from '@fleetlog/shared/document';
import type { ReactElement } from 'react';
import { FullMedia } from '@/components/media/FullMedia';
import { AppText, Button, Row, Screen } from '@/components/ui';
import type { ScreenProps } from '@/navigation/routes';

/** Buttons turn the pages, since a glove does not swipe well. */
export function ViewerScreen({ navigation, route }: ScreenProps<'Viewer'>): ReactElement | null {
  const items = route.params.steps.flatMap(({ caption, media }, stepIndex) =>
    media.map((item, index) => ({ media: item, caption, name: mediaName(item, stepIndex, index) })),
  );
  const place = items.findIndex(({ media }) => media.id === route.params.mediaId);
  const shown = items[place];
  if (!shown) return null;

  function turn(by: number): { disabled: boolean; onPress: () => void } {
    const mediaId = items[place + by]?.media.id;
    return { disabled: !mediaId, onPress: () => navigation.setParams({ mediaId }) };
  }

  return (
    <Screen
      title={shown.name}
      exit="Close"
      scrolls={false}
      actions={<AppText ink="inkSoft">{`${place + 1} of ${items.length}`}</AppText>}
      footer={
        <>
          {shown.caption !== '' && <AppText numberOfLines={2}>{shown.caption}</AppText>}
          <Row>
            <Button label="Previous" icon="arrow-back" grows {...turn(-1)} />
            <Button label="Next" icon="arrow-forward" grows {...turn(1)} />
          </Row>
        </>
      }
    >
      <FullMedia key={shown.media.id} media={shown.media} name={shown.name} />
    </Screen>
  );
}
