import { z } from 'zod';
import { shortTextSchema, speciesSchema } from '../../entities';

export const speciesQuerySchema = z.object({ q: shortTextSchema.optional() });
export const speciesListSchema = z.object({ species: z.array(speciesSchema) });
