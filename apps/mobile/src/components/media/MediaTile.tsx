import type { Media } from '@fleetlog/shared';
import { durationText } from '@fleetlog/shared/document';
import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { AppText, Icon, IconButton, Row, Tappable } from '@/components/ui';
import { useSmallPicture } from '@/hooks/useMediaFile';
import { color, corner, gap } from '@/theme';
import { UploadProgress } from './UploadProgress';

interface Props {
  media: Media;
  name: string;
  /** The server does not hold it yet. */
  isAwaited: boolean;
  onOpen?: (mediaId: string) => void;
  onRemove?: (mediaId: string, name: string) => void;
}

export const MediaTile = memo(function MediaTile({ media, name, isAwaited, onOpen, onRemove }: Props): ReactElement {
  const picture = <SmallPicture media={media} />;
  return (
    <View style={styles.tile}>
      {onOpen ? (
        <Tappable label={name} onPress={() => onOpen(media.id)} style={styles.frame}>
          {picture}
        </Tappable>
      ) : (
        <View accessible tabIndex={0} role="img" aria-label={name} style={styles.frame}>
          {picture}
        </View>
      )}
      <UploadProgress fileId={media.id} isAwaited={isAwaited} />
      {onRemove && (
        <IconButton label={`Remove ${name}`} icon="trash-outline" onPress={() => onRemove(media.id, name)} />
      )}
    </View>
  );
});

function SmallPicture({ media }: { media: Media }): ReactElement {
  const uri = useSmallPicture(media);
  return (
    <>
      {uri ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={media.kind === 'photo' ? 'image-outline' : 'videocam-outline'} ink="inkFaint" size={28} />
      )}
      {media.kind === 'video' && (
        <Row style={styles.length}>
          <Icon name="play" size={12} />
          {media.durationS !== null && <AppText kind="smallStrong">{durationText(media.durationS)}</AppText>}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { width: '33.33%', maxWidth: 165, gap: gap.tight, padding: gap.hair },
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
    backgroundColor: color.lineQuiet,
    overflow: 'hidden',
  },
  length: {
    position: 'absolute',
    left: gap.hair,
    bottom: gap.hair,
    gap: gap.hair,
    paddingHorizontal: gap.tight - 2,
    paddingVertical: 2,
    borderRadius: corner.small,
    backgroundColor: color.veil,
  },
});
