import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Notice } from '@/components/ui';
import type { FileAddress } from '@/services/files.types';

interface Props {
  address: FileAddress;
  name: string;
  style: ViewStyle;
}

export function ClipPlayer({ address: { uri, headers }, name, style }: Props): ReactElement {
  const player = useVideoPlayer({ uri, headers, useCaching: headers !== undefined });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  return (
    <>
      <View style={style}>
        <VideoView player={player} nativeControls playsInline contentFit="contain" style={styles.player} />
      </View>
      {status === 'error' && (
        <Notice
          tone="caution"
          message={`${name} cannot be played. You may be offline, or this device may not know its format.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ player: { position: 'absolute', width: '100%', height: '100%' } });
