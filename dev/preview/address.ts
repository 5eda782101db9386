// The phone and the preview import this file, so it must stay free of Node.

/** The preview's port under `npm run dev`. */
export const PREVIEW_PORT = 5173;

/** Where the seed says its videos are. The preview serves them from dev/media. */
export const VIDEO_HOST = 'https://videos.spotwell.test';
