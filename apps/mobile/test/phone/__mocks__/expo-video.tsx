import { useState } from 'react';
import { View } from 'react-native';

// The preset has no stand-in for this library's native player, without which it cannot even be imported.
export function useVideoPlayer(source) {
  return useState({ source, status: 'readyToPlay', addListener: () => ({ remove() {} }) })[0];
}

export function VideoView(props) {
  return <View {...props} testID="video-player" />;
}
