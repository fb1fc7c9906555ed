import { z } from 'zod';
import { idSchema, shortTextSchema } from './fields';

export const ROLES = ['field', 'manager'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_LABELS: Record<Role, string> = { field: 'Field worker', manager: 'Manager' };

const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, INVALID_EMAIL_MESSAGE)
  .check(z.email(INVALID_EMAIL_MESSAGE));

export const userSchema = z.object({
  id: z.string(),
  firmId: idSchema,
  email: emailSchema,
  displayName: shortTextSchema,
  role: z.enum(ROLES),
});
export type User = z.infer<typeof userSchema>;

/** Returns the first letters of the first and last word of `displayName`. */
export function getInitials(displayName: string): string {
  const initials = displayName
    .trim()
    .split(/\s+/)
    .map(([firstLetter = '']) => firstLetter.toUpperCase());
  return initials
    .filter((_initial, index) => index === 0 || index === initials.length - 1)
    .join('');
}
