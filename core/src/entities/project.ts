import { z } from 'zod';
import { idSchema, shortTextSchema, timestampSchema } from './fields';

export const projectSchema = z.object({
  id: idSchema,
  firmId: idSchema,
  name: shortTextSchema.min(1, 'Enter a project name'),
  customerName: shortTextSchema.min(1, 'Enter a customer'),
  waterDistrict: shortTextSchema.default(''),
  /** IANA time zone that defines the project's budget months. */
  timeZone: shortTextSchema,
  createdAt: timestampSchema,
  /** Lets a client resolve `createdBy` to a name while offline. */
  members: z.array(z.object({ id: z.string(), displayName: shortTextSchema })).default([]),
});
export type Project = z.infer<typeof projectSchema>;

export function getAuthorName(project: Pick<Project, 'members'>, userId: string | null): string {
  return project.members.find((member) => member.id === userId)?.displayName ?? 'Former member';
}
