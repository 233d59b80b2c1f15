import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import type { ViewScope } from '../../src/screens/common/routes';

export function exportPath(format: 'csv' | 'pdf', scope: ViewScope = {}) {
  return `/export?${new URLSearchParams({ format, scope: JSON.stringify(scope) })}`;
}

export async function downloadExport(page: Page, testId = 'export-save') {
  const started = page.waitForEvent('download');
  await page.getByTestId(testId).click();
  const download = await started;
  return {
    name: download.suggestedFilename(),
    text: readFileSync(await download.path(), 'utf8'),
  };
}

/** Has Chromium print the page that the app hands to the print dialog. */
export async function printExport(page: Page) {
  const frame = page.locator('#print-frame');
  await frame.evaluateAll(frames => frames.forEach(old => old.remove()));
  await page.getByTestId('export-save').click();
  const html = await frame.getAttribute('srcdoc');
  const paper = await page.context().newPage();
  await paper.setContent(html ?? '');
  const pdf = await paper.pdf({ preferCSSPageSize: true });
  await paper.close();
  return pdf;
}

/** Each page's text with single spaces, and the paper's size in points. */
export async function readPdf(pdf: Buffer) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const document = await getDocument({ data: new Uint8Array(pdf) }).promise;
  const pages = [];
  for (let number = 1; number <= document.numPages; number += 1) {
    const { items } = await (await document.getPage(number)).getTextContent();
    const pieces = items.map(item =>
      'str' in item ? item.str + (item.hasEOL ? ' ' : '') : '',
    );
    pages.push(pieces.join('').replace(/\s+/g, ' '));
  }
  const { width, height } = (await document.getPage(1)).getViewport({
    scale: 1,
  });
  await document.destroy();
  return { pages, text: pages.join(' '), width, height };
}
