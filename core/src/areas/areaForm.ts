import type { z } from 'zod';
import {
  areaSchema,
  LANDSCAPE_TYPE_LABELS,
  LANDSCAPE_TYPES,
  shortTextSchema,
  type Area,
  type LandscapeType,
} from '../entities';
import { landscapeTypeColors } from '../theme';

export const areaFormSchema = areaSchema
  .pick({ landscapeType: true, colorHex: true })
  .extend({ name: shortTextSchema.min(1, 'Enter a name') });
export type AreaFormValues = z.infer<typeof areaFormSchema>;

export const LANDSCAPE_TYPE_OPTIONS = LANDSCAPE_TYPES.map((value) => ({
  value,
  label: LANDSCAPE_TYPE_LABELS[value],
}));

/** Returns the values for a new area, with a name that none of `existingAreas` has. */
export function getDefaultAreaValues(existingAreas: readonly Pick<Area, 'name'>[]): AreaFormValues {
  const names = new Set(existingAreas.map((area) => area.name));
  let areaNumber = existingAreas.length + 1;
  while (names.has(`Area ${areaNumber}`)) areaNumber += 1;
  return { name: `Area ${areaNumber}`, landscapeType: 'turf', colorHex: landscapeTypeColors.turf };
}

/** Returns the color after a change to `nextType`. A color that the user chose is preserved. */
export function getColorForLandscapeType(values: AreaFormValues, nextType: LandscapeType): string {
  const isDefaultColor = values.colorHex === landscapeTypeColors[values.landscapeType];
  return isDefaultColor ? landscapeTypeColors[nextType] : values.colorHex;
}
