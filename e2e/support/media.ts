import { createCipheriv } from 'node:crypto';
import { createCanvas } from '@napi-rs/canvas';

export const RED = [200, 30, 30];
export const GREEN = [30, 180, 60];
export const BLUE = [30, 60, 210];

/** A photo of one colour, by which it can be found again in a PDF. */
export function photo(name, colour = RED, { width = 640, height = 480 } = {}) {
  const canvas = createCanvas(width, height);
  Object.assign(canvas.getContext('2d'), { fillStyle: `rgb(${colour})` }).fillRect(0, 0, width, height);
  return { name, mimeType: 'image/jpeg', buffer: canvas.toBuffer('image/jpeg') };
}

/** As a phone held upright stores it: the pixels lie on their side, and an Exif tag says to turn them. */
export function heldUpright({ buffer, ...file }) {
  const exif = Buffer.from('ffe100224578696600004d4d002a00000008000101120003000000010006000000000000', 'hex');
  return { ...file, buffer: Buffer.concat([buffer.subarray(0, 2), exif, buffer.subarray(2)]) };
}

async function recordInPage(colour) {
  const canvas = Object.assign(document.createElement('canvas'), { width: 320, height: 240 });
  const context = Object.assign(canvas.getContext('2d'), { fillStyle: `rgb(${colour})` });
  const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm;codecs=vp8' });
  const recorded = new Promise((resolve) => (recorder.ondataavailable = resolve));
  let hasStarted = false;
  recorder.onstart = () => (hasStarted = true);
  recorder.start();
  for (let frames = 0; frames < 15; frames += Number(hasStarted)) {
    context.fillRect(0, 0, 320, 240);
    await new Promise((resolve) => setTimeout(resolve, 50));
  }
  recorder.stop();
  return [...new Uint8Array(await (await recorded).data.arrayBuffer())];
}

let recording;

/** A short blue recording whose header states this length. */
export async function clip(page, name, seconds) {
  recording ??= await page.evaluate(recordInPage, BLUE);
  const buffer = Buffer.from(recording);
  const durationTag = buffer.indexOf(Buffer.from('448984', 'hex'));
  if (durationTag < 0) throw new Error('The recording states no duration.');
  buffer.writeFloatBE(seconds * 1000, durationTag + 3);
  return { name, mimeType: 'video/webm', buffer };
}

/** Grows a WebM file by a void element of bytes that never repeat, so that a misplaced chunk shows. */
export function padded({ buffer, ...file }, bytes) {
  const header = Buffer.from('ec0100000000000000', 'hex');
  header.writeUInt32BE(bytes, 5);
  const noise = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16)).update(Buffer.alloc(bytes));
  return { ...file, buffer: Buffer.concat([buffer, header, noise]) };
}

export function countPixels({ data }, colour) {
  let count = 0;
  for (let at = 0; at < data.length; at += 4)
    count += Number(colour.every((part, n) => Math.abs(data[at + n] - part) < 24));
  return count;
}

export async function fileOnServer({ address, token }, id) {
  const response = await fetch(`${address}/media/${id}`, { headers: { Authorization: `Bearer ${token}` } });
  return Buffer.from(await response.arrayBuffer());
}
