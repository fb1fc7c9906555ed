import { z } from 'zod';
import { LIMITS } from '../limits';
import { createListSchema, latLngSchema, recordFields, shortTextSchema } from './fields';

export const LANDSCAPE_TYPES = ['turf', 'shrub', 'native', 'hardscape', 'other'] as const;
export type LandscapeType = (typeof LANDSCAPE_TYPES)[number];

export const LANDSCAPE_TYPE_LABELS: Record<LandscapeType, string> = {
  turf: 'Turf',
  shrub: 'Shrub',
  native: 'Native',
  hardscape: 'Hardscape',
  other: 'Other',
};

export const areaSchema = z.object({
  ...recordFields,
  name: shortTextSchema,
  landscapeType: z.enum(LANDSCAPE_TYPES),
  colorHex: z.string().regex(/^#[0-9a-fA-F]{6}$/, 'Use a colour in #RRGGBB form'),
  method: z.enum(['tap', 'walk']),
  vertices: createListSchema(latLngSchema, LIMITS.areaVertexCount, 3),
  areaM2: z.number().nonnegative(),
  perimeterM: z.number().nonnegative(),
  /** Mean GPS accuracy of the vertices, where a tapped vertex counts as 0. Null when none was walked. */
  accuracyM: z.number().nonnegative().nullable().default(null),
});
export type Area = z.infer<typeof areaSchema>;
