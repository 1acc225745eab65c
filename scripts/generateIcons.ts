// Renders every icon and splash image in assets/generated from the vector mark. Usage: npm run icons
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg, type RenderedImage } from '@resvg/resvg-js';

import { encodeOpaquePng } from './encodeOpaquePng';
import { APP_ICON_NAMES } from '../src/domain/appearance';
import { APP_ICONS, getDarkIconColors, MONOCHROME_ICON, SPLASH, type IconColors } from '../src/theme/appIcons';
import { MARK } from '../src/theme/mark';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/generated');
const IOS_ICON_SIZE = 1024;

/** An adaptive icon is 108 dp, here at xxxhdpi, of which a launcher shows the central 72 dp. */
const ADAPTIVE_ICON_SIZE = 432;
const ADAPTIVE_MARK_SCALE = 0.6;

type MarkColors = Omit<IconColors, 'background'>;

function drawBackground({ background: [top, bottom] }: IconColors): string {
  return `<linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/>
    </linearGradient>
    <rect width="${MARK.size}" height="${MARK.size}" fill="url(#background)"/>`;
}

function drawMark({ ring, check, dot }: MarkColors, scale = 1): string {
  const offset = (MARK.size * (1 - scale)) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})"
      fill="none" stroke-width="${MARK.strokeWidth}" stroke-linecap="round" stroke-linejoin="round">
    <path d="${MARK.ringPath}" stroke="${ring}"/>
    <path d="${MARK.checkPath}" stroke="${check}"/>
    <circle cx="${MARK.dot.cx}" cy="${MARK.dot.cy}" r="${MARK.dot.r}" fill="${dot}"/>
  </g>`;
}

function renderImage(content: string, size: number): RenderedImage {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MARK.size} ${MARK.size}">${content}</svg>`;
  return new Resvg(svg, { fitTo: { mode: 'width', value: size }, font: { loadSystemFonts: false } }).render();
}

function writeImage(fileName: string, png: Buffer): void {
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, png);
}

function writeIosIcon(fileName: string, colors: IconColors): void {
  writeImage(`ios/${fileName}`, encodeOpaquePng(renderImage(drawBackground(colors) + drawMark(colors), IOS_ICON_SIZE)));
}

function writeAdaptiveLayer(fileName: string, content: string): void {
  writeImage(`android/${fileName}`, renderImage(content, ADAPTIVE_ICON_SIZE).asPng());
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

for (const name of APP_ICON_NAMES) {
  writeIosIcon(`${name}-light.png`, APP_ICONS[name]);
  writeIosIcon(`${name}-dark.png`, getDarkIconColors(name));
  writeAdaptiveLayer(`${name}-background.png`, drawBackground(APP_ICONS[name]));
  writeAdaptiveLayer(`${name}-foreground.png`, drawMark(APP_ICONS[name], ADAPTIVE_MARK_SCALE));
  // Android 7 has no adaptive icons.
  const legacyIcon = drawBackground(APP_ICONS[name]) + drawMark(APP_ICONS[name]);
  writeImage(`android/${name}-legacy.png`, renderImage(legacyIcon, 192).asPng());
}
writeIosIcon('tinted.png', MONOCHROME_ICON);
writeAdaptiveLayer('monochrome.png', drawMark(MONOCHROME_ICON, ADAPTIVE_MARK_SCALE));
writeImage('notification-icon.png', renderImage(drawMark(MONOCHROME_ICON, 1.3), 96).asPng());

for (const [colorScheme, { mark }] of Object.entries(SPLASH)) {
  writeImage(`splash-${colorScheme}.png`, renderImage(drawMark({ ring: mark, check: mark, dot: mark }), 640).asPng());
}
console.log('Icons are in assets/generated');
