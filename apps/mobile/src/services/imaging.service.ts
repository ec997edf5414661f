import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import type { Imaging } from './media.types';

export const imaging: Imaging = {
  async decode(picture) {
    const context = ImageManipulator.manipulate((picture as File).uri);
    // Only the decoded picture tells which edge is the long one: a gallery's figures can be missing or sideways.
    let image = await context.renderAsync().catch((error: unknown) => {
      context.release();
      throw error;
    });
    return {
      async shrink({ edge, quality }) {
        if (Math.max(image.width, image.height) > edge) {
          const larger = image;
          image = await context.resize(image.width >= image.height ? { width: edge } : { height: edge }).renderAsync();
          larger.release();
        }
        const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
        return { file: new File(uri), width, height };
      },
      release() {
        image.release();
        context.release();
      },
    };
  },

  async inspectVideo(video) {
    const { uri, width, height } = await getThumbnailAsync((video as File).uri);
    return { frame: { file: new File(uri), width, height } };
  },

  discard(file) {
    const copy = file as File;
    // Android hands over the user's own file, as a `content:` address, when it cannot tell what that is.
    if (copy.uri.startsWith('file:') && copy.exists) copy.delete();
  },
};
