import {isHttpsLink, videoSiteOf} from './videoLink';

test.each([
  ['https://www.youtube.com/watch?v=abc', 'YouTube'],
  ['https://m.youtube.com/shorts/abc', 'YouTube'],
  ['https://youtu.be/abc?t=10', 'YouTube'],
  ['https://vimeo.com/123', 'Vimeo'],
  ['https://player.vimeo.com/video/123', 'Vimeo'],
])('%s is a page of %s', (url, site) => {
  expect(videoSiteOf(url)).toBe(site);
});

test.each([
  'https://videos.example.com/rower.mp4',
  'https://videos.example.com/youtube.com/rower',
  'https://notyoutube.com/rower',
  'https://player.vimeo.com/external/123.m3u8?s=abc',
])('%s plays in the app', url => {
  expect(videoSiteOf(url)).toBeNull();
});

test.each([
  'http://example.com/rower.mp4',
  'example.com/rower.mp4',
  'https://',
  'https://example.com/a video.mp4',
  'https://youtube.com@example.com/rower',
  'file:///rower.mp4',
])('%s is not an HTTPS link', text => {
  expect(isHttpsLink(text)).toBe(false);
});
