import {
  colors,
  fontSizes,
  gradients,
  mapColors,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  tones,
} from '@swardline/core';
import { BRAND_MARK_URL } from './brandMarkUrl';

const PX_PER_REM = 16;

function setVariables<Value>(
  prefix: string,
  tokens: Record<string, Value>,
  formatValue: (value: Value) => string = String,
): void {
  for (const [name, value] of Object.entries(tokens)) {
    const kebabName = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
    document.documentElement.style.setProperty(`--${prefix}-${kebabName}`, formatValue(value));
  }
}

/** Sets the favicon, and a CSS variable for each token: `colors.textMuted` is `--color-text-muted`. */
export function applyTheme(): void {
  setVariables('color', colors);
  setVariables('map', mapColors);
  setVariables('foreground', tones, (tone) => tone.foreground);
  setVariables('background', tones, (tone) => tone.background);
  setVariables('gradient', gradients, (stops) => `linear-gradient(${stops.join()})`);
  setVariables('space', spacing, (sizePx) => `${sizePx}px`);
  setVariables('radius', radii, (sizePx) => `${sizePx}px`);
  setVariables('size', { touchTarget: MIN_TOUCH_TARGET }, (sizePx) => `${sizePx}px`);
  setVariables('font', fontSizes, (sizePx) => `${sizePx / PX_PER_REM}rem`);

  const favicon = document.createElement('link');
  favicon.rel = 'icon';
  favicon.href = BRAND_MARK_URL;
  document.head.append(favicon);
}
