import { fileNameOf } from '@/utils/file-name';
import type { MakePdf, Print } from './print.types';

const APP_TITLE = document.title;

/** Laying a long job out for a screen that never shows it would take longer than making it. */
const UNSEEN = '<style>@media screen { body > * { content-visibility: auto } }</style>';

/** Some browsers return from `print()` with their dialog still open, so a frame stays until the next one. */
let lastFrame: HTMLIFrameElement | undefined;

/** A frame's load event waits for its images. */
function loadFrame(source: string): Promise<Window> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: source, inert: true, ariaHidden: 'true' });
  // Firefox prints nothing of a frame that is `display: none`.
  frame.style.cssText = 'position: fixed; top: -500vh; width: 0; height: 0; border: 0';
  lastFrame?.remove();
  lastFrame = frame;
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame.contentWindow as Window);
    document.body.append(frame);
  });
}

export const makePdf: MakePdf = undefined;

export const print: Print = async ({ title, document: markup, page: { width, height, margin = 0 } }) => {
  const pageRule = `<style>@page { size: ${width}mm ${height}mm; margin: ${margin}mm }</style>`;
  // At the top, because a browser lays a document out as it reads it.
  const view = await loadFrame(markup.toString().replace(/^(\s*<!doctype html>)?/i, `$1${pageRule}${UNSEEN}`));
  // Browsers differ on which of the two titles names a saved PDF.
  document.title = view.document.title = fileNameOf(title);
  view.addEventListener('afterprint', () => (document.title = APP_TITLE));
  view.print();
};
