import { zodResolver } from '@hookform/resolvers/zod';
import { forgotPasswordRequestSchema } from '@swardline/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Link } from 'react-router';
import { TextField } from '../../components/Field';
import { Form } from '../../components/Form';
import { api } from '../../data/api';
import { AccountHeading } from './AccountLayout';

export function ForgotPasswordPage() {
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useForm({ resolver: zodResolver(forgotPasswordRequestSchema) });

  async function requestReset({ email }: { email: string }) {
    await api.requestPasswordReset(email);
    setRecipient(email);
  }

  return (
    <>
      {recipient ? (
        <AccountHeading
          title="Check your email"
          description={`If ${recipient} has an account, a link to choose a new password is on its way.`}
        />
      ) : (
        <>
          <AccountHeading
            title="Reset your password"
            description="We will email you a link to choose a new one."
          />
          <Form form={form} submitLabel="Send reset link" onSubmit={requestReset}>
            <TextField
              label="Email"
              type="email"
              autoComplete="username"
              autoFocus
              error={form.formState.errors.email?.message}
              {...form.register('email')}
            />
          </Form>
        </>
      )}
      <Link to="/projects">Back to sign in</Link>
    </>
  );
}
