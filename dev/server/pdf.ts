import type { PrintJob } from '@runut/mobile/services/device/printer';
import express, { type RequestHandler } from 'express';
import { chromium, type Browser } from 'playwright-core';
import { chromiumOptions } from '../chromium';

/** What expo-print does on a phone: a new web view, with no scripts and no network, prints once. */
export async function renderPdf(browser: Browser, { html, width, height }: PrintJob) {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html, { timeout: 0 });
    return await page.pdf({
      width: `${width / 72}in`,
      height: `${height / 72}in`,
      preferCSSPageSize: true,
    });
  } finally {
    await page.close();
  }
}

export const answerWithPdf: RequestHandler[] = [
  express.json({ limit: '30mb' }),
  async (request, response) => {
    const browser = await chromium.launch(chromiumOptions());
    try {
      response.type('pdf').send(await renderPdf(browser, request.body as PrintJob));
    } finally {
      await browser.close();
    }
  },
];
