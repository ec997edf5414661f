import { File, Paths } from 'expo-file-system';
import { cacheFile } from './support/media';
import { openMediaFiles } from '@/services/files.service';

const SOURCE = { url: 'data:,picture', headers: { Authorization: 'Bearer token' } };

const openFiles = (teamId = crypto.randomUUID(), id = 'ada') => openMediaFiles({ teamId, id });
const loose = (content, mimeType) => ({ file: new File(cacheFile('tmp', content)), mimeType });

afterEach(() => jest.restoreAllMocks());

test('a kept file is found by its id alone, and only by the user who kept it', async () => {
  const files = openFiles('north');
  await files.keep('a', loose('photo', 'image/jpeg'));
  await files.keep('b', loose('a clip', 'video/quicktime'));
  await files.keep('c', loose('another', 'video/mp4'));
  await files.remove('c');

  const restarted = openFiles('north');
  expect(await restarted.ids()).toEqual(['a', 'b']);
  expect(await Promise.all(['a', 'b', 'c'].map(restarted.sizeOf))).toEqual([5, 6, undefined]);
  expect(await openFiles('north', 'ben').ids()).toEqual([]);
});

test('a chunk is read by itself, into a buffer of its exact size', async () => {
  const files = openFiles();
  await files.keep('clip', loose('0123456789', 'video/mp4'));
  const wholeReads = jest.spyOn(File.prototype, 'bytesSync');
  expect(Buffer.from(await files.read('clip', 3, 4)).toString()).toBe('3456');
  expect(wholeReads).not.toHaveBeenCalled();
});

test('a download that is cut off, or answered by a Wi-Fi sign-in page, leaves no file', async () => {
  const files = openFiles();
  let half;
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, target) => {
    (half = target).write('pic');
    throw new Error('Connection reset');
  });
  await expect(files.download('a', SOURCE)).rejects.toThrow('Connection reset');
  await expect(files.download('a', { url: 'data:,<!doctype html>' })).rejects.toThrow('other than the server');
  expect([await files.ids(), half.exists]).toEqual([[], false]);

  await files.download('a', SOURCE);
  expect(await files.inline('a')).toBe(`data:image/jpeg;base64,${btoa('picture')}`);
});

test("a teammate's photo is fetched once, into the cache, and their video is streamed with the session", async () => {
  const files = openFiles();
  const downloads = jest.spyOn(File, 'downloadFileAsync');
  const { uri } = await files.borrow({ id: 'a', kind: 'photo' }, SOURCE);
  await files.borrow({ id: 'a', kind: 'photo' }, SOURCE);
  expect([uri.startsWith(Paths.cache.uri), await files.ids()]).toEqual([true, []]);
  expect(await files.borrow({ id: 'b', kind: 'video' }, SOURCE)).toEqual({ uri: SOURCE.url, headers: SOURCE.headers });
  expect(downloads).toHaveBeenCalledTimes(1);

  new File(uri).parentDirectory.delete();
  await files.borrow({ id: 'a', kind: 'photo' }, SOURCE);
  expect(await new File(uri).text()).toBe('picture');
});
