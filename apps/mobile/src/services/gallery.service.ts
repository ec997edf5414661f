import { File } from 'expo-file-system';
import { launchImageLibraryAsync, VideoExportPreset } from 'expo-image-picker';
import type { PickFromGallery } from './media.types';

/** The system's picker needs no permission, and hands over copies in the cache. */
export const pickFromGallery: PickFromGallery = async () => {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    // An iPhone's own HEVC does not play on every teammate's device.
    videoExportPreset: VideoExportPreset.H264_1280x720,
  });
  return (assets ?? []).map(({ uri, type, fileName, mimeType, duration }, index) => ({
    kind: type === 'video' ? 'video' : 'photo',
    file: new File(uri),
    name: fileName ?? `Item ${index + 1} of your choice`,
    mimeType: mimeType ?? (type === 'video' ? 'video/mp4' : 'image/jpeg'),
    durationS: duration ? duration / 1000 : undefined,
  }));
};
