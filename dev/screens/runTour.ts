import path from 'node:path';
import type {Browser, Page, ViewportSize} from 'playwright-core';
import {Phone, SCREENSHOTS} from './phone';

const STEP_TIMEOUT_MS = 30_000;
// The first visit waits for Vite to bundle every dependency.
const LOAD_TIMEOUT_MS = 180_000;

interface Stage {
  browser: Browser;
  previewUrl: string;
  viewport: ViewportSize;
}

async function walk(name: string, page: Page, previewUrl: string) {
  const {default: tour} = await import(`./tours/${name}.ts`);
  await page.goto(previewUrl, {timeout: LOAD_TIMEOUT_MS});
  await tour(new Phone(page));
}

function failOnPageError(page: Page): Promise<never> {
  return new Promise((_resolve, reject) => page.on('pageerror', reject));
}

/** Runs a tour on a fresh phone, reports it, and returns whether it passed. */
export async function runTour(
  name: string,
  {browser, previewUrl, viewport}: Stage,
): Promise<boolean> {
  const context = await browser.newContext({
    viewport,
    timezoneId: 'Europe/Paris',
  });
  const page = await context.newPage();
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  try {
    await Promise.race([failOnPageError(page), walk(name, page, previewUrl)]);
    console.log(`✓ ${name}`);
    return true;
  } catch (error) {
    const picture = path.join(SCREENSHOTS, `failed-${name}.png`);
    console.error(`✗ ${name}, see ${picture}\n`, error);
    await page.screenshot({path: picture}).catch(console.error);
    return false;
  } finally {
    await context.close();
  }
}
