import { useEffect } from 'react';
import { Navigate } from 'react-router';
import { api } from '../../data/api';
import { useSignedInManager } from './session';

/** Signing out is a navigation, so that a changed form asks first and OfficeLayout unmounts. */
export function SignOutPage() {
  const manager = useSignedInManager();
  useEffect(() => void api.logout(), []);
  return !manager && <Navigate to="/projects" replace />;
}
