/** A host name, then any port, then a path of printable ASCII. */
const HTTPS_LINK =
  /^https:\/\/((?:[a-z0-9-]+\.)+[a-z][a-z0-9-]+)(?::\d{1,5})?(?:[/?#][!-~]*)?$/i;

const VIDEO_SITES = [
  {name: 'YouTube', host: /(^|\.)(youtube(-nocookie)?\.com|youtu\.be)$/i},
  {name: 'Vimeo', host: /(^|\.)vimeo\.com$/i},
];

/** Vimeo also hands out links to the files themselves. */
const VIDEO_FILE = /^[^?#]+\.(mp4|m3u8)([?#]|$)/i;

export function isHttpsLink(text: string): boolean {
  return HTTPS_LINK.test(text);
}

/** The site whose page this is, or null for a video that the app plays itself. */
export function videoSiteOf(url: string): string | null {
  const host = HTTPS_LINK.exec(url)?.[1];
  if (!host || VIDEO_FILE.test(url)) {
    return null;
  }
  return VIDEO_SITES.find(site => site.host.test(host))?.name ?? null;
}
