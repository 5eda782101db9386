import type {Page} from 'playwright-core';

const PAUSE_MS = 120;
const MAX_FRAMES = 20;

/**
 * A picture taken once two in a row match. React Native animates from
 * JavaScript, so the browser cannot say when an animation ends. What never
 * rests, such as a video, is taken as it is after a few seconds.
 */
export async function stillPicture(
  page: Page,
  maxFrames = MAX_FRAMES,
): Promise<Buffer> {
  let picture = await page.screenshot();
  for (let frame = 1; frame < maxFrames; frame++) {
    const previous = picture;
    await page.waitForTimeout(PAUSE_MS);
    picture = await page.screenshot();
    if (picture.equals(previous)) {
      break;
    }
  }
  return picture;
}
