import type { Printer } from '@runut/mobile/services/device/printer';
import { readConditions } from '../conditions';

/** Takes the same HTML as expo-print. The dev server makes the PDF, and a new tab shows it for printing. */
export const browserPrinter: Printer = {
  async toPdf(job) {
    const response = await fetch(`${readConditions().serverUrl}/dev/pdf`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(job),
    });
    if (!response.ok) throw new Error(`No PDF: ${await response.text()}`);
    return URL.createObjectURL(await response.blob());
  },
  print(pdfUri) {
    window.open(pdfUri);
    return Promise.resolve();
  },
};
