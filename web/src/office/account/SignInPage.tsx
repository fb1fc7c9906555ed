import { zodResolver } from '@hookform/resolvers/zod';
import { loginRequestSchema } from '@swardline/core';
import { useForm } from 'react-hook-form';
import { Link } from 'react-router';
import { TextField } from '../../components/Field';
import { Form } from '../../components/Form';
import { AccountHeading, AccountLayout } from './AccountLayout';
import { signInManager } from './session';

/** `previousEmail` is that of the user whose session ended while the office was open. */
export function SignInPage({ previousEmail = '' }: { previousEmail?: string }) {
  const form = useForm({
    resolver: zodResolver(loginRequestSchema),
    defaultValues: { email: previousEmail, password: '' },
  });
  const { errors } = form.formState;

  return (
    <AccountLayout>
      <AccountHeading
        title="Sign in"
        description={
          previousEmail
            ? 'You were signed out. Sign in to continue where you left off.'
            : 'Your firm’s maps, meters and crews, from the office.'
        }
      />
      <Form form={form} submitLabel="Sign in" onSubmit={signInManager}>
        <TextField
          label="Email"
          type="email"
          autoComplete="username"
          autoFocus={!previousEmail}
          error={errors.email?.message}
          {...form.register('email')}
        />
        <TextField
          label="Password"
          type="password"
          autoComplete="current-password"
          autoFocus={Boolean(previousEmail)}
          error={errors.password?.message}
          {...form.register('password')}
        />
      </Form>
      <Link to="/forgot-password">Forgot your password?</Link>
    </AccountLayout>
  );
}
