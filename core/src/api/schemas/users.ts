import { z } from 'zod';
import {
  createListSchema,
  emailSchema,
  idSchema,
  ROLES,
  shortTextSchema,
  userSchema,
} from '../../entities';
import { LIMITS } from '../../limits';

export const firmUserSchema = userSchema.extend({
  status: z.enum(['invited', 'active', 'deactivated']),
});
export type FirmUser = z.infer<typeof firmUserSchema>;

export const userListSchema = z.object({ users: z.array(firmUserSchema) });
export const memberListSchema = z.object({ members: z.array(firmUserSchema) });

export const inviteRequestSchema = z.object({
  email: emailSchema,
  displayName: shortTextSchema.min(1, 'Enter a name'),
  role: z.enum(ROLES),
  projectIds: createListSchema(idSchema, LIMITS.inviteProjectCount).default([]),
});
export type InviteRequest = z.infer<typeof inviteRequestSchema>;

export const userUpdateSchema = z.object({ active: z.boolean() });
