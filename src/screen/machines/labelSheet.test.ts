import jsQR from 'jsqr';
import {labelSheet} from './labelSheet';

const PIXELS_A_MODULE = 4;
const BLACK = [0, 0, 0, 255];
const WHITE = [255, 255, 255, 255];

const riverside = {name: 'Riverside', shortCode: 'LYO'};
const legPress = {name: 'Leg press', qrCode: 'M-LYO-12'};
const rower = {name: 'Rower', qrCode: 'M-LYO-13'};

/** Paints a label's squares, and reads them as a camera would. */
function decode(svg) {
  const width = Number(svg.match(/viewBox="0 0 (\d+)/)[1]) * PIXELS_A_MODULE;
  const modules = Array.from({length: width}, (_, pixel) =>
    Math.floor(pixel / PIXELS_A_MODULE),
  );
  const pixels = modules.flatMap(y =>
    modules.flatMap(x => (svg.includes(`M${x} ${y}h1v1h-1z`) ? BLACK : WHITE)),
  );
  return jsQR(Uint8ClampedArray.from(pixels), width, width)?.data;
}

test("an independent decoder reads each label back to its machine's code", () => {
  const {content} = labelSheet(riverside, [legPress, rower]);

  expect(content.match(/<svg.*<\/svg>/g).map(decode)).toEqual([
    'M-LYO-12',
    'M-LYO-13',
  ]);
});

test('a machine named <b>Row & Pull</b> prints as that text', () => {
  const machine = {...rower, name: '<b>Row & Pull</b>'};

  const {content} = labelSheet(riverside, [machine]);

  expect(content).toContain('<h2>&lt;b&gt;Row &amp; Pull&lt;/b&gt;</h2>');
});

test("a club's name adds no markup", () => {
  const club = {...riverside, name: '<i>Riverside</i>'};

  expect(labelSheet(club, [rower]).content).not.toContain('<i>');
});

test.each([
  ['label-M-LYO-13.html', [rower]],
  ['labels-LYO.html', [legPress, rower]],
])('the file is named for what it holds: %s', (name, machines) => {
  expect(labelSheet(riverside, machines).name).toBe(name);
});
