import type { Printer } from '@runut/mobile/services/device/printer';
import { readConditions } from '../conditions';

const FRAME_ID = 'print-job';

/** Takes the same HTML as expo-print. The dev server makes the PDF, and the browser prints it. */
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
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: FRAME_ID,
      src: pdfUri,
      hidden: true,
    });
    frame.onload = () => frame.contentWindow?.print();
    document.body.append(frame);
    return Promise.resolve();
  },
};
