import { z } from 'zod';

/** The destination of new photos. */
export const photoTargetSchema = z.object({
  parentId: z.string(),
  /**
   * `asset` attaches each photo to a saved asset at once. `draft` holds photos until their form is
   * saved, and `singleDraft` holds at most one.
   */
  mode: z.enum(['asset', 'draft', 'singleDraft']),
});
export type PhotoTarget = z.infer<typeof photoTargetSchema>;
