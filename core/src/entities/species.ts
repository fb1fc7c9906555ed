import { z } from 'zod';

export const speciesSchema = z.object({
  id: z.string(),
  scientificName: z.string(),
  commonName: z.string(),
});
export type Species = z.infer<typeof speciesSchema>;
