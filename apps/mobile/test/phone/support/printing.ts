import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/**
 * The native sides of expo-print and expo-sharing, as their Swift and Kotlin behave. The libraries' own
 * JavaScript runs on top. Import this before the app. A "PDF" here holds the HTML that it was made from.
 */
export const printing = {
  /** The options of each `printToFileAsync`. */
  pdfs: [],
  /** The options of each print dialog, and of each share sheet, with the `file` that it was given. */
  dialogs: [],
  shared: [],
  /** How the print dialog ends: 'printed', 'cancelled' or 'failed'. */
  outcome: 'printed',
};

beforeEach(() => Object.assign(printing, { pdfs: [], dialogs: [], shared: [], outcome: 'printed' }));

function existing(uri) {
  const file = new File(uri);
  if (!uri.startsWith('file://') || !file.exists) throw new Error(`No such file: ${uri}`);
  return file;
}

const mockPrintModule = {
  async printToFileAsync(options) {
    printing.pdfs.push(options);
    const file = new File(Paths.cache, 'Print', `${crypto.randomUUID()}.pdf`);
    file.create({ intermediates: true });
    file.write(options.html);
    return { uri: file.uri, numberOfPages: 1 };
  },
  async print(options) {
    printing.dialogs.push({ ...options, file: existing(options.uri) });
    if (printing.outcome === 'failed') {
      throw Object.assign(new Error('Printing job encountered an error'), { code: 'ERR_PRINTING_JOB_FAILED' });
    }
    if (printing.outcome === 'cancelled' && Platform.OS === 'ios') {
      throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
    }
  },
};

const mockSharingModule = {
  shareAsync: async (uri, options) => void printing.shared.push({ ...options, file: existing(uri) }),
};

jest.mock('expo-print/build/ExponentPrint', () => mockPrintModule);
jest.mock('expo-sharing/build/SharingNativeModule', () => mockSharingModule);
