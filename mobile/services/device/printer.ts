import { printAsync, printToFileAsync } from 'expo-print';

export interface PrintJob {
  html: string;
  /** The page, in points. */
  width: number;
  height: number;
}

export interface Printer {
  /** Returns the URI of a temporary PDF. */
  toPdf(job: PrintJob): Promise<string>;
  /** Opens the system's print dialog. */
  print(job: PrintJob): Promise<void>;
}

export const expoPrinter: Printer = {
  toPdf: async (job) => (await printToFileAsync(job)).uri,
  print: printAsync,
};
