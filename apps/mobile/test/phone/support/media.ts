import { File, Paths } from 'expo-file-system';

/**
 * Stand-ins for the gallery, the image manipulator and the video thumbnailer, as their Swift and Kotlin behave.
 * Import this before the app. A "picture" here is a file that holds its own size as JSON.
 */
export const media = {
  /** What the user picks next, and the options that the picker was opened with. */
  picks: [],
  pickerOptions: undefined,
  /** Native images that have not been released. */
  held: new Set(),
  hasFrames: true,
};

beforeEach(() => Object.assign(media, { picks: [], held: new Set(), hasFrames: true }));

export function cacheFile(extension, content) {
  const file = new File(Paths.cache, `${crypto.randomUUID()}.${extension}`);
  file.write(content);
  return file.uri;
}

export function pictureFile(picture, extension = 'jpg') {
  return cacheFile(extension, JSON.stringify(picture));
}

function held(members) {
  const native = { ...members, release: () => media.held.delete(native) };
  media.held.add(native);
  return native;
}

function mockManipulate(uri) {
  let target;
  const context = held({
    resize(size) {
      target = size;
      return context;
    },
    async renderAsync() {
      const source = JSON.parse(await new File(uri).text());
      // It enlarges as readily as it shrinks, and stretches if given both edges.
      const scale = target ? (target.width ?? target.height) / (target.width ? source.width : source.height) : 1;
      const size = { width: Math.round(source.width * scale), height: Math.round(source.height * scale), ...target };
      return held({ ...size, saveAsync: async (options) => ({ ...size, uri: pictureFile({ ...size, ...options }) }) });
    },
  });
  return context;
}

async function mockThumbnail(uri) {
  if (!media.hasFrames || !new File(uri).exists) throw new Error('Could not generate thumbnail');
  const size = { width: 1280, height: 720 };
  return { ...size, uri: pictureFile(size) };
}

async function mockPick(options) {
  media.pickerOptions = options;
  return media.picks.length > 0 ? { canceled: false, assets: media.picks } : { canceled: true, assets: null };
}

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: mockManipulate },
}));
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: mockThumbnail }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: mockPick,
}));
jest.mock('expo-file-system/legacy', () => ({
  readDirectoryAsync: async (uri) =>
    new (jest.requireActual('expo-file-system').Directory)(uri).list().map(({ name }) => name),
}));

// The library's own stand-in makes up a download's content.
File.downloadFileAsync = async (url, { uri }, { headers }) => {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`response has status: ${response.status}`);
  const file = new File(uri);
  file.write(new Uint8Array(await response.arrayBuffer()));
  return file;
};
