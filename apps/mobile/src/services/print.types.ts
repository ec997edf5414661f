import type { Markup } from '@fleetlog/shared';
import type { OutgoingFile } from './share.types';

export interface Printout {
  /** Any text. It names the print job and the PDF. */
  title: string;
  /** A whole HTML document with its images inline, and no `@page` size or margin of its own. */
  document: Markup;
  /** In millimetres. The margin runs all round. */
  page: { width: number; height: number; margin?: number };
}

/** Opens the system's print dialog. Cancelling it is no error. */
export type Print = (printout: Printout) => Promise<void>;

/** Undefined in a browser, which makes PDFs only through its print dialog. */
export type MakePdf = ((printout: Printout) => Promise<OutgoingFile>) | undefined;
