import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { writeOutgoingFile } from './outgoing-file';
import type { MakePdf, Print, Printout } from './print.types';
import type { OutgoingFile } from './share.types';

/** How iOS reports that the user closed its dialog. */
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

/** Android takes whole points only. */
function points(millimetres: number): number {
  return Math.round((millimetres * 72) / 25.4);
}

async function renderPdf({ title, document, page: { width, height, margin = 0 } }: Printout): Promise<OutgoingFile> {
  const edge = points(margin);
  const { uri } = await printToFileAsync({
    // Android takes its margins from the style sheet, and iOS from the option.
    html: document.toString() + (Platform.OS === 'android' ? `<style>@page { margin: ${margin}mm }</style>` : ''),
    margins: { top: edge, right: edge, bottom: edge, left: edge },
    width: points(width),
    height: points(height),
    // Otherwise Android scales the text by the phone's font size setting.
    textZoom: 100,
  });
  return writeOutgoingFile(title, 'pdf', (named) => new File(uri).move(named));
}

export const makePdf: MakePdf = renderPdf;

/** By way of a file, because Android ignores the page size of HTML that it prints directly. */
export const print: Print = async (printout) => {
  const { uri } = await renderPdf(printout);
  const { width, height } = printout.page;
  try {
    await printAsync({ uri, orientation: width > height ? 'landscape' : 'portrait' });
  } catch (error) {
    if ((error as { code?: string }).code !== CANCELLED) throw error;
  }
};
