import { applyOpacity } from '@swardline/core';
import { colors, tones, type Tone } from '../../theme';

export const METER_ICON = 'speedometer-outline';
export const WATER_COLOR = tones.info.foreground;
export const BUDGET_COLOR = colors.text;

export function getProjectedFill(tone: Tone): string {
  return applyOpacity(tones[tone].foreground, 0.55);
}
