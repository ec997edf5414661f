import { drawn, jpegOf, snapshotOf } from './canvas.web';
import type { Imaging } from './media.types';

function once(video: HTMLVideoElement, event: 'loadeddata' | 'seeked'): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener(event, resolve, { once: true });
    video.onerror = () => reject(new Error('This browser cannot play the video.'));
  });
}

// In a browser expo-image-manipulator resizes pixel by pixel in script, and expo-video-thumbnails throws.
export const imaging: Imaging = {
  async decode(picture) {
    const bitmap = await createImageBitmap(picture);
    let latest: ImageBitmap | OffscreenCanvas = bitmap;
    return {
      shrink: ({ edge, quality }) => jpegOf((latest = drawn(latest, latest.width, latest.height, edge)), quality),
      release: () => bitmap.close(),
    };
  },

  async inspectVideo(file) {
    const video = Object.assign(document.createElement('video'), { muted: true, playsInline: true, preload: 'auto' });
    video.src = URL.createObjectURL(file);
    try {
      video.load();
      await once(video, 'loadeddata');
      // No frame is sure to be drawn before a seek.
      video.currentTime = 0.001;
      await once(video, 'seeked');
      const frame = await snapshotOf(video);
      // A browser's own recordings state no duration until their end has been read.
      if (video.duration === Infinity) {
        video.currentTime = Number.MAX_SAFE_INTEGER;
        await once(video, 'seeked');
      }
      return { frame, durationS: video.duration };
    } finally {
      URL.revokeObjectURL(video.src);
    }
  },

  discard: () => undefined,
};
