import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const MM_PER_POINT = 25.4 / 72;

const decoder = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(decoder) } });

/** Runs in the page. It stands in for the print dialog of the next frame, and keeps what that was asked to print. */
function catchNextPrint() {
  window.printed = undefined;
  const listen = ({ target }) => {
    if (!(target instanceof HTMLIFrameElement)) return;
    document.removeEventListener('load', listen, true);
    const view = target.contentWindow;
    view.print = () => {
      const { title, images, compatMode, documentElement } = view.document;
      window.printed = {
        at: performance.now(),
        title,
        unloadedImages: [...images].filter(({ complete }) => !complete).length,
        source: (compatMode === 'CSS1Compat' ? '<!doctype html>' : '') + documentElement.outerHTML,
      };
      view.dispatchEvent(new Event('afterprint'));
    };
  };
  document.addEventListener('load', listen, true);
}

/** The `{title, source, at}` of the document that `action` makes the page print. */
export async function printedDocument(page, action) {
  await page.evaluate(catchNextPrint);
  await action();
  const printed = await (await page.waitForFunction(() => window.printed, null, { timeout: 60_000 })).jsonValue();
  if (printed.unloadedImages > 0) throw new Error('The page printed before its images had loaded.');
  return printed;
}

/** What Chromium's "Save as PDF" makes of the document that `action` prints. `name` is the file name it suggests. */
export async function printedPdf(page, action) {
  const { title, source } = await printedDocument(page, action);
  const printer = await page.context().browser().newPage({ offline: true, javaScriptEnabled: false });
  await printer.setContent(source);
  const bytes = await printer.pdf({ preferCSSPageSize: true });
  await printer.close();
  return { name: title, bytes, ...(await readPdf(bytes)) };
}

async function readPdf(bytes) {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = await Promise.all(Array.from({ length: pdf.numPages }, (_, n) => pdf.getPage(n + 1).then(readPage)));
  return { pages, text: pages.map(({ text }) => text).join('\n'), images: pages.flatMap(({ images }) => images) };
}

/** The page's size is in millimetres, and its images' in pixels. */
async function readPage(page) {
  const { width, height } = page.getViewport({ scale: MM_PER_POINT });
  const [{ items }, { fnArray, argsArray }] = await Promise.all([page.getTextContent(), page.getOperatorList()]);
  return {
    width,
    height,
    text: items.map(({ str, hasEOL }) => str + (hasEOL ? '\n' : '')).join(''),
    images: argsArray
      .filter((_, index) => fnArray[index] === OPS.paintImageXObject)
      .map(([, across, down]) => ({ width: across, height: down })),
    async raster(dpi) {
      const viewport = page.getViewport({ scale: dpi / 72 });
      const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
      await page.render({ canvas, viewport }).promise;
      return canvas;
    },
  };
}

export async function canvasOf(png) {
  const image = await loadImage(png);
  const canvas = createCanvas(image.width, image.height);
  canvas.getContext('2d').drawImage(image, 0, 0);
  return canvas;
}

export function pixelsOf(canvas, { x = 0, y = 0, width = canvas.width, height = canvas.height } = {}) {
  return canvas.getContext('2d').getImageData(...[x, y, width, height].map(Math.round));
}

/** zxing's results, each with its `text`, `ecLevel` and `position`. */
export function codesIn(pixels) {
  return readBarcodes(pixels, { formats: ['QRCode'], textMode: 'Plain', tryHarder: true });
}
