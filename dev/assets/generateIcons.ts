import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

const ARENA_COLORS = {
  ring: '#FF7A45',
  track: '#223450',
  crown: '#5AA5FA',
  puckTop: '#F2F6FC',
  puckSide: '#97A8C2',
};

/** Android tints a monochrome icon by its alpha channel. */
const MONOCHROME_COLORS = {
  ring: '#FFFFFF',
  track: '#FFFFFF40',
  crown: '#FFFFFF',
  puckTop: '#FFFFFF',
  puckSide: '#FFFFFF99',
};

const BACKGROUND = `
  <radialGradient id="glow" cx="0.5" cy="0" r="1.1">
    <stop offset="0" stop-color="#1B365D"/><stop offset="1" stop-color="#060B15"/>
  </radialGradient>
  <rect x="-50" y="-50" width="100" height="100" fill="url(#glow)"/>`;

/** Draws the stopwatch and puck. At `scale` 1 it fits a circle as wide as the image. */
function drawLogo(scale: number, colors = ARENA_COLORS): string {
  return `
    <g transform="scale(${scale}) translate(0 7)">
      <rect x="-11" y="-55" width="22" height="8" rx="4" fill="${colors.crown}"/>
      <circle r="37" fill="none" stroke="${colors.track}" stroke-width="9"/>
      <path d="M0 -37 A37 37 0 1 1 -37 0" fill="none" stroke="${colors.ring}" stroke-width="9" stroke-linecap="round"/>
      <path d="M-19 -5 v10 a19 9 0 0 0 38 0 v-10 z" fill="${colors.puckSide}"/>
      <ellipse cy="-5" rx="19" ry="9" fill="${colors.puckTop}"/>
    </g>`;
}

function renderPng(content: string, sizePx: number): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">${content}</svg>`;
  return new Resvg(svg, { fitTo: { mode: 'width', value: sizePx } }).render().asPng();
}

// Android masks an adaptive icon to the central 61% and a splash icon to the central 66%.
const PNG_BY_PATH = {
  'assets/icon.png': renderPng(BACKGROUND + drawLogo(0.74), 1024),
  'assets/adaptive-icon-background.png': renderPng(BACKGROUND, 432),
  'assets/adaptive-icon-foreground.png': renderPng(drawLogo(0.5), 1024),
  'assets/adaptive-icon-monochrome.png': renderPng(drawLogo(0.5, MONOCHROME_COLORS), 1024),
  'assets/splash-icon.png': renderPng(drawLogo(0.64), 1024),
};

for (const [relativePath, png] of Object.entries(PNG_BY_PATH)) {
  writeFileSync(path.resolve(__dirname, '../..', relativePath), png);
}
