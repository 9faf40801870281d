import { printAsync, printToFileAsync } from 'expo-print';

export interface PrintJob {
  html: string;
  /** The page, in whole points. */
  width: number;
  height: number;
}

export interface Printer {
  /** Returns the URI of a temporary PDF. */
  toPdf(job: PrintJob): Promise<string>;
  /** Opens the system's print dialog. Android returns at once, and reads the file later. */
  print(pdfUri: string): Promise<void>;
}

const CLOSED_ON_IOS = 'ERR_PRINT_INCOMPLETE';

export const expoPrinter: Printer = {
  // Android would otherwise enlarge the text by the phone's font size setting.
  toPdf: async (job) => (await printToFileAsync({ ...job, textZoom: 100 })).uri,
  print: (uri) =>
    printAsync({ uri, orientation: 'landscape' }).catch((error: unknown) => {
      if ((error as { code?: string }).code !== CLOSED_ON_IOS) throw error;
    }),
};
