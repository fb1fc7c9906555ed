import { z } from 'zod';
import { emailSchema, userSchema } from '../../entities';
import { LIMITS } from '../../limits';

export const MIN_PASSWORD_LENGTH = 10;

const tokenSchema = z.string().min(1).max(LIMITS.nameLength);
const passwordSchema = z
  .string()
  .max(LIMITS.passwordLength, `Use ${LIMITS.passwordLength} characters or fewer`);

export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use ${MIN_PASSWORD_LENGTH} characters or more`,
);

export const loginRequestSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password'),
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const sessionSchema = z.object({
  accessToken: tokenSchema,
  refreshToken: tokenSchema,
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const refreshRequestSchema = z.object({ refreshToken: tokenSchema });

export const forgotPasswordRequestSchema = z.object({ email: emailSchema });

export const passwordLinkRequestSchema = z.object({ token: tokenSchema });

export const passwordLinkSchema = z.object({
  purpose: z.enum(['invite', 'reset']),
  user: userSchema,
});
export type PasswordLink = z.infer<typeof passwordLinkSchema>;

export const setPasswordRequestSchema = z.object({
  token: tokenSchema,
  password: newPasswordSchema,
});
export type SetPasswordRequest = z.infer<typeof setPasswordRequestSchema>;
