import { createSandboxBilling, NEW_ACCOUNT } from '../stand-ins/sandbox-billing';
import { lasting, now } from './world';

export const storeAccount = lasting('storeAccount', NEW_ACCOUNT);
/** Whether the app is handed the sandbox at its next launch. */
export const build = lasting('build', { hasBilling: true });
export const billing = createSandboxBilling(storeAccount, now);
