import type { Media } from '@fleetlog/shared';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Button, Notice, Waiting } from '@/components/ui';
import { useFullFile, useSmallPicture } from '@/hooks/useMediaFile';
import { gap } from '@/theme';
import { ClipPlayer } from './ClipPlayer';

/** Fills the screen with one item. Its small picture stands in while the full file cannot be had. */
export function FullMedia({ media, name }: { media: Media; name: string }): ReactElement {
  const small = useSmallPicture(media);
  const full = useFullFile(media);
  if (full.kind === 'ready' && media.kind === 'video')
    return <ClipPlayer address={full} name={name} style={styles.stage} />;

  const uri = full.kind === 'ready' ? full.uri : small;
  return (
    <>
      <View style={styles.stage}>
        {uri && (
          <Image accessible aria-label={name} source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
        )}
      </View>
      {full.kind === 'loading' && <Waiting message={`Fetching the full ${media.kind}`} />}
      {full.kind === 'absent' && (
        <Notice
          tone="caution"
          message={`${name} cannot be fetched in full. You are offline, or it is not uploaded yet.`}
        >
          <Button label="Try again" onPress={full.retry} />
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, marginHorizontal: -gap.usual } });
