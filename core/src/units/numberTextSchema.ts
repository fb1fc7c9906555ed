import { z } from 'zod';
import { parseNumber } from './parseNumber';

/** Form field schema: typed text in, a number out, or null when the text is blank. */
export const numberTextSchema = z.string().transform((text, context) => {
  const result = parseNumber(text);
  if (result.ok) return result.value;
  context.addIssue({ code: 'custom', message: result.message });
  return z.NEVER;
});
