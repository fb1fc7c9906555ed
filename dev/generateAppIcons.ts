// Renders mobile/icons/ from `brandMark`. Run: npx tsx dev/generateAppIcons.ts
import { brandMark, colors, gradients } from '@swardline/core';
import path from 'node:path';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../mobile/icons');
/** Android masks an adaptive icon to the central 72 of its 108 dp. */
const ADAPTIVE_MARK_SCALE = 0.6;

const { size } = brandMark;

function createMarkSvg(scale = 1): string {
  const offset = (size * (1 - scale)) / 2;
  return `<path d="${brandMark.path}" fill="${colors.onPrimary}" transform="translate(${offset} ${offset}) scale(${scale})"/>`;
}

function createTileSvg(cornerRadius: number): string {
  const [topColor, bottomColor] = gradients.primary;
  return `
    <linearGradient id="tile" x2="0" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <rect width="${size}" height="${size}" rx="${cornerRadius}" fill="url(#tile)"/>
    ${createMarkSvg()}`;
}

async function writeIcon(fileName: string, sizePx: number, content: string) {
  const svg = `<svg width="${sizePx}" height="${sizePx}" viewBox="0 0 ${size} ${size}">${content}</svg>`;
  await sharp(Buffer.from(svg)).toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

await writeIcon('icon.png', 1024, createTileSvg(0));
await writeIcon('adaptive-icon.png', 1024, createMarkSvg(ADAPTIVE_MARK_SCALE));
await writeIcon('splash-icon.png', 512, createTileSvg(size / 4));
await writeIcon('notification-icon.png', 96, createMarkSvg(1.3));
