import type {Club} from '../../domain/clubs/club';
import type {Machine} from '../../domain/machines/machine';
import type {SharedFile} from '../../services/device/types';
import {palettes} from '../../utils/palette';
import {qrPath} from '../../utils/qrPath';

const {text: ink, muted, outline, primary} = palettes.light;

/** Nine labels fit a page of A4 or Letter. Being inline, none is split over two. */
const STYLE = `
@page { margin: 12mm }
body { margin: 0; color: ${ink}; font-family: Helvetica, Arial, sans-serif }
section { display: inline-flex; flex-direction: column; align-items: center; vertical-align: top;
  box-sizing: border-box; width: 60mm; min-height: 84mm; padding: 3mm;
  border: 0.2mm dashed ${outline}; text-align: center; overflow-wrap: anywhere }
h2 { margin: auto 0; font-size: 11.5pt }
svg { width: 44mm; height: 44mm }
p { margin: 0.5mm 0; font-size: 8pt; color: ${muted} }
.club { font-weight: 600; color: ${primary} }
.code { font-size: 13pt; font-weight: 600; letter-spacing: 0.3mm; color: ${ink} }`;

function escapeHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}

function label(club: Club, {name, qrCode}: Machine): string {
  const {path, size} = qrPath(qrCode);
  return `
<section>
  <p class="club">Spotwell ${escapeHtml(club.name)}</p>
  <h2>${escapeHtml(name)}</h2>
  <svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><path d="${path}"/></svg>
  <p class="code">${escapeHtml(qrCode)}</p>
  <p>Scan in the Spotwell app to see how to use this machine.</p>
</section>`;
}

/** A page to print and cut, with one QR label for each machine. */
export function labelSheet(club: Club, machines: Machine[]): SharedFile {
  const only = machines.length === 1 ? machines[0] : undefined;
  const title = only ? `label-${only.qrCode}` : `labels-${club.shortCode}`;
  return {
    name: `${title}.html`,
    mimeType: 'text/html',
    content: `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>${escapeHtml(club.name)} machine labels</title>
<style>${STYLE}</style>
</head>
<body><main>${machines.map(machine => label(club, machine)).join('')}</main></body>
</html>`,
  };
}
