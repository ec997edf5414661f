import type { Media } from '@fleetlog/shared';
import { mediaName } from '@fleetlog/shared/document';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Notice } from '@/components/ui';
import { useTask } from '@/hooks/useTask';
import { useEngineState, useWorkspace } from '@/hooks/useWorkspace';
import { gap } from '@/theme';
import { MediaTile } from './MediaTile';

interface Props extends Pick<ComponentProps<typeof MediaTile>, 'onOpen' | 'onRemove'> {
  media: Media[];
  stepIndex: number;
  awaitedFiles?: string[];
}

/** One step's photos and videos, each with the state of its upload. */
export function MediaGrid({ media, stepIndex, awaitedFiles = [], ...actions }: Props): ReactElement | null {
  if (media.length === 0) return null;
  return (
    <>
      <View style={styles.grid}>
        {media.map((item, index) => (
          <MediaTile
            key={item.id}
            media={item}
            name={mediaName(item, stepIndex, index)}
            isAwaited={awaitedFiles.includes(item.id)}
            {...actions}
          />
        ))}
      </View>
      <FailedUploads media={media} stepIndex={stepIndex} />
    </>
  );
}

function FailedUploads({ media, stepIndex }: Pick<Props, 'media' | 'stepIndex'>): ReactElement {
  const { engine } = useWorkspace();
  const retry = useTask();
  const message = useEngineState(({ uploads }) =>
    media
      .flatMap((item, index) => {
        const failure = uploads.get(item.id)?.failure ?? uploads.get(item.thumbnailId ?? item.id)?.failure;
        return failure ? `${mediaName(item, stepIndex, index)} was not uploaded. ${failure}` : [];
      })
      .join('\n'),
  );
  return (
    <Notice tone="danger" message={message}>
      <Button label="Retry" icon="sync" isBusy={retry.isBusy} onPress={() => retry.run(() => engine.retry())} />
    </Notice>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -gap.hair } });
