import type { PrintJob } from '@runut/mobile/services/device/printer';
import express, { type RequestHandler } from 'express';
import { chromium, type Browser } from 'playwright-core';
import { chromiumOptions } from '../chromium';

export type Render = (job: PrintJob) => Promise<Buffer>;

/** Lends `work` what expo-print is on a phone: a web view, here with no scripts and no network. */
export async function withWebView<Result>(
  browser: Browser,
  work: (render: Render) => Promise<Result>,
): Promise<Result> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    return await work(async ({ html, width, height }) => {
      await page.setContent(html, { timeout: 0 });
      return page.pdf({
        width: `${width / 72}in`,
        height: `${height / 72}in`,
        preferCSSPageSize: true,
      });
    });
  } finally {
    await page.close();
  }
}

export const renderPdf = (browser: Browser, job: PrintJob) =>
  withWebView(browser, (render) => render(job));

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
