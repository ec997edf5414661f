import { isWithinVideoLimit, LIMITS, MEDIA_TYPES, type Media, type MediaKind } from '@fleetlog/shared';
import { durationText } from '@fleetlog/shared/document';
import type { NewCapture } from '@fleetlog/sync';
import { randomUUID } from 'expo-crypto';
import type { LooseFile } from './files.types';
import { imaging } from './imaging.service';
import type { JpegSize, Shot } from './media.types';
import type { Workspace } from './workspace.service';

const JPEG = 'image/jpeg';
const PHOTO: JpegSize = { edge: LIMITS.photoEdge, quality: 0.8 };
/** About 15 KB, since every device keeps one for each photo and video of the whole fleet. */
const SMALL_PICTURE: JpegSize = { edge: 360, quality: 0.6 };

interface Prepared extends Pick<Media, 'width' | 'height' | 'durationS'> {
  full: LooseFile;
  small: Blob | undefined;
}

function unreadable(): never {
  throw new Error('It cannot be read as a photo or video.');
}

function megabytes(bytes: number): string {
  return `${Math.ceil(bytes / 2 ** 20)} MB`;
}

async function preparePhoto(shot: Shot): Promise<Prepared> {
  const picture = await imaging.decode(shot.file).catch(unreadable);
  try {
    const { file, width, height } = await picture.shrink(PHOTO);
    const small = await picture.shrink(SMALL_PICTURE);
    imaging.discard(shot.file);
    return { full: { file, mimeType: JPEG }, small: small.file, width, height, durationS: null };
  } finally {
    picture.release();
  }
}

async function shrinkFrame(frame: Blob): Promise<Blob> {
  const picture = await imaging.decode(frame);
  const { file } = await picture.shrink(SMALL_PICTURE).finally(() => picture.release());
  imaging.discard(frame);
  return file;
}

async function prepareVideo(shot: Shot): Promise<Prepared> {
  const { size } = shot.file;
  if (size > LIMITS.mediaBytes) {
    throw new Error(`It is ${megabytes(size)}, and a video can be at most ${megabytes(LIMITS.mediaBytes)}.`);
  }
  if (!MEDIA_TYPES.video.includes(shot.mimeType)) throw new Error('Its format is not supported. Use MP4, MOV or WebM.');

  // A clip that was just recorded cannot be made again, so it is kept even if it yields no frame.
  const inspected = await imaging.inspectVideo(shot.file).catch(() => undefined);
  const durationS = shot.durationS ?? inspected?.durationS ?? unreadable();
  if (!isWithinVideoLimit(durationS)) {
    throw new Error(
      `It runs for ${durationText(durationS)}, and a video can be at most ${LIMITS.videoSeconds} seconds.`,
    );
  }
  if (!inspected) return { full: shot, small: undefined, width: 0, height: 0, durationS };

  const { file: frame, width, height } = inspected.frame;
  return { full: shot, small: await shrinkFrame(frame).catch(() => undefined), width, height, durationS };
}

/** Brings a shot within the limits and into permanent storage, ready for a record to name. An error says why not. */
export async function keepShot({ files, engine }: Workspace, shot: Shot): Promise<Media> {
  async function keep(loose: LooseFile, kind: MediaKind, isSmallPicture: boolean): Promise<NewCapture> {
    const capture = { id: randomUUID(), kind, mimeType: loose.mimeType, sizeBytes: loose.file.size, isSmallPicture };
    await files.keep(capture.id, loose).catch((cause: unknown) => {
      throw new Error('It could not be stored. Free some space on this device.', { cause });
    });
    return capture;
  }

  const { kind } = shot;
  const capturedAt = new Date().toISOString();
  if (!shot.file.size) throw new Error('The file is empty or missing.');
  const { full, small, ...measures } = await (kind === 'photo' ? preparePhoto(shot) : prepareVideo(shot));
  const [original, thumbnail] = await Promise.all([
    keep(full, kind, false),
    small && keep({ file: small, mimeType: JPEG }, 'photo', true),
  ]);
  await engine.addCaptures(thumbnail ? [thumbnail, original] : [original]);
  return { id: original.id, kind, ...measures, sizeBytes: original.sizeBytes, capturedAt, thumbnailId: thumbnail?.id };
}
