import { colors, tones } from '../../theme';

export const METER_ICON = 'speedometer-outline';
export const WATER_COLOR = tones.info.foreground;
export const BUDGET_COLOR = colors.text;
