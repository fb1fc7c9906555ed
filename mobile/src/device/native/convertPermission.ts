import type { PermissionResponse } from 'expo';
import type { PermissionStatus } from '../ports';

/** Android reports `denied` after one refusal but still shows the prompt, so `status` is ignored. */
export function convertPermission({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
