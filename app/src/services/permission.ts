import type { PermissionResponse } from 'expo';
import type { Permission } from '@/ports';

/** Android also says "denied" before its first question about alerts, and once an "only this time" has lapsed. */
export function permissionOf({ status, canAskAgain }: PermissionResponse): Permission {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
