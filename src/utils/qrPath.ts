import {encode} from 'uqr';

/** Scanners need this much blank space around a code, in modules. */
const QUIET_ZONE = 4;

/** A QR code as an SVG path, on a square of `size` units. */
export function qrPath(text: string): {path: string; size: number} {
  const {data, size} = encode(text, {ecc: 'M', border: QUIET_ZONE});
  const squares = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return {path: squares.join(''), size};
}
