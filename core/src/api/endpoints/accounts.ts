import { userSchema } from '../../entities';
import { passwordLinkSchema, type SetPasswordRequest } from '../schemas/auth';
import { firmUserSchema, userListSchema, type InviteRequest } from '../schemas/users';
import { expectJson, expectNoContent, type SendRequest } from '../transport';

export function createAccountEndpoints(send: SendRequest, sendPublic: SendRequest) {
  return {
    requestPasswordReset: (email: string) =>
      sendPublic({
        method: 'POST',
        path: '/auth/forgot-password',
        body: { email },
        parse: expectNoContent,
      }),

    /** Describes an invite or reset token without using it. Throws `link_expired`. */
    checkPasswordLink: (token: string) =>
      sendPublic({
        method: 'POST',
        path: '/auth/check-password-link',
        body: { token },
        parse: expectJson(passwordLinkSchema),
      }),

    /** Accepts an invite or completes a reset. It does not sign in. */
    setPassword: (body: SetPasswordRequest) =>
      sendPublic({
        method: 'POST',
        path: '/auth/set-password',
        body,
        parse: expectJson(userSchema),
      }),

    listUsers: () =>
      send({ method: 'GET', path: '/users', parse: expectJson(userListSchema) }).then(
        ({ users }) => users,
      ),

    inviteUser: (body: InviteRequest) =>
      send({ method: 'POST', path: '/users', body, parse: expectJson(firmUserSchema) }),

    resendInvite: (userId: string) =>
      send({ method: 'POST', path: `/users/${userId}/resend-invite`, parse: expectNoContent }),

    setUserActive: (userId: string, active: boolean) =>
      send({
        method: 'PATCH',
        path: `/users/${userId}`,
        body: { active },
        parse: expectJson(firmUserSchema),
      }),
  };
}
