import { zodResolver } from '@hookform/resolvers/zod';
import {
  canUseOffice,
  hasApiErrorCode,
  MIN_PASSWORD_LENGTH,
  setPasswordRequestSchema,
  type PasswordLink,
  type SetPasswordRequest,
} from '@swardline/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Link, useLocation, useNavigate } from 'react-router';
import { TextField } from '../../components/Field';
import { Form } from '../../components/Form';
import { QueryResult } from '../../components/QueryResult';
import { useToast } from '../../components/ToastProvider';
import { api } from '../../data/api';
import { AccountHeading } from './AccountLayout';

function SetPasswordForm({ token, link }: { token: string; link: PasswordLink }) {
  const { user, purpose } = link;
  const navigate = useNavigate();
  const showToast = useToast();
  const [isPhoneReady, setIsPhoneReady] = useState(false);
  const form = useForm({
    resolver: zodResolver(setPasswordRequestSchema),
    defaultValues: { token, password: '' },
  });

  async function savePassword(request: SetPasswordRequest) {
    await api.setPassword(request);
    if (!canUseOffice(user)) return setIsPhoneReady(true);
    showToast('Password saved');
    // The link is spent, so a failed login continues to the sign-in page instead of this form.
    await api.login({ email: user.email, password: request.password }).catch(api.logout);
    await navigate('/projects', { replace: true });
  }

  if (isPhoneReady) {
    return (
      <AccountHeading
        title="Password saved"
        description={`Open the Swardline phone app and sign in as ${user.email}.`}
      />
    );
  }

  return (
    <>
      <AccountHeading
        title={purpose === 'invite' ? `Welcome, ${user.displayName}` : 'Choose a new password'}
        description="Choose the password that you will sign in with."
      />
      <Form form={form} submitLabel="Save password" onSubmit={savePassword}>
        <TextField label="Email" autoComplete="username" readOnly value={user.email} />
        <TextField
          label="New password"
          type="password"
          autoComplete="new-password"
          autoFocus
          hint={`${MIN_PASSWORD_LENGTH} characters or more`}
          error={form.formState.errors.password?.message}
          {...form.register('password')}
        />
      </Form>
    </>
  );
}

export function SetPasswordPage() {
  // The token is in the URL fragment, which browsers never send to a server or its logs.
  const token = new URLSearchParams(useLocation().hash.slice(1)).get('token');
  const linkQuery = useQuery({
    queryKey: ['passwordLink', token],
    queryFn: token ? () => api.checkPasswordLink(token) : skipToken,
    staleTime: Infinity,
  });

  if (!token || hasApiErrorCode(linkQuery.error, 'link_expired')) {
    return (
      <>
        <AccountHeading
          title="This link no longer works"
          description="It has expired or was already used. Request a new one, or ask your office to resend your invite."
        />
        <Link to="/forgot-password">Request a new link</Link>
      </>
    );
  }

  return (
    <QueryResult query={linkQuery} subject="your account">
      {(link) => <SetPasswordForm key={token} token={token} link={link} />}
    </QueryResult>
  );
}
