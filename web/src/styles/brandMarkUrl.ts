import { brandMark, colors, gradients } from '@swardline/core';

const { size, path } = brandMark;
const [startColor, endColor] = gradients.primary;

const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}" fill="${colors.onPrimary}">
  <linearGradient id="tile" x2="0" y2="1">
    <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
  </linearGradient>
  <rect width="${size}" height="${size}" rx="${size / 4}" fill="url(#tile)"/>
  <path d="${path}"/>
</svg>`;

export const BRAND_MARK_URL = `data:image/svg+xml,${encodeURIComponent(svg)}`;
