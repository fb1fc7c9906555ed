import { zodResolver } from '@hookform/resolvers/zod';
import { loginRequestSchema } from '@swardline/core';
import { useForm } from 'react-hook-form';
import { Link, Navigate, useLocation } from 'react-router';
import { TextField } from '../../components/Field';
import { Form } from '../../components/Form';
import { AccountHeading } from './AccountLayout';
import { signInManager, useSignedInManager } from './session';

export function SignInPage() {
  const manager = useSignedInManager();
  const { state } = useLocation();
  const form = useForm({ resolver: zodResolver(loginRequestSchema) });
  const { errors } = form.formState;

  if (manager) return <Navigate to={state?.returnPath ?? '/projects'} replace />;

  return (
    <>
      <AccountHeading
        title="Sign in"
        description="Your firm’s maps, meters and crews, from the office."
      />
      <Form form={form} submitLabel="Sign in" onSubmit={signInManager}>
        <TextField
          label="Email"
          type="email"
          autoComplete="username"
          autoFocus
          error={errors.email?.message}
          {...form.register('email')}
        />
        <TextField
          label="Password"
          type="password"
          autoComplete="current-password"
          error={errors.password?.message}
          {...form.register('password')}
        />
      </Form>
      <Link to="/forgot-password">Forgot your password?</Link>
    </>
  );
}
